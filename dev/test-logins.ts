import { createSampleGym } from './sample-gym/create-sample-gym';
import { OPEN_MAT_TIMETABLE } from './sample-gym/timetables';
import { queryDatabase } from './server/database';
import { STAFF_PIN } from './server/gym-client';
import type { ServerProcess } from './server/start-server';

const TEST_PASSWORD = 'bowin-test-login';
const NEW_OWNER_EMAIL = 'new@example.com';
const SAMPLE_OWNER_EMAIL = 'sample@example.com';
const SAMPLE_INSTRUCTOR_EMAIL = 'instructor@example.com';

async function listEmails(server: ServerProcess): Promise<string[]> {
  const users = await queryDatabase<{ email: string }>(
    server.databaseUrl,
    'select email from users',
  );
  return users.map(user => user.email);
}

/** Changes nothing in a database that already has an account. */
export async function addTestLogins(server: ServerProcess): Promise<void> {
  if ((await listEmails(server)).length > 0) {
    return;
  }
  await server.createOwner({
    email: NEW_OWNER_EMAIL,
    password: TEST_PASSWORD,
    displayName: 'Alex Morgan',
  });
  const sampleOwner = await server.createOwner({
    email: SAMPLE_OWNER_EMAIL,
    password: TEST_PASSWORD,
  });
  await createSampleGym(server, sampleOwner, {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    extraSlots: OPEN_MAT_TIMETABLE,
    instructor: { email: SAMPLE_INSTRUCTOR_EMAIL, password: TEST_PASSWORD },
  });
}

/** No lines when the database does not hold the test logins. */
export async function describeTestLogins(
  server: ServerProcess,
): Promise<string[]> {
  const emails = await listEmails(server);
  if (!emails.includes(SAMPLE_OWNER_EMAIL)) {
    return [];
  }
  return [
    `Test logins, with the password ${TEST_PASSWORD}`,
    `  ${SAMPLE_OWNER_EMAIL}  a sample gym (staff area: hold the top left corner for 3 s, PIN ${STAFF_PIN})`,
    `  ${NEW_OWNER_EMAIL}     a new owner with an empty gym`,
  ];
}
