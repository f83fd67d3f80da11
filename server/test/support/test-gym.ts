import { randomUUID } from 'node:crypto';
import type { Belt } from '../../src/belts/belt-schemas.js';
import type { Snapshot } from '../../src/gyms/gym-schemas.js';
import type { ClassSlot } from '../../src/slots/slot-schemas.js';
import { createOwner } from '../../src/staff/operator-accounts.js';
import type { Student } from '../../src/students/student-schemas.js';
import { createApiClient } from './http-client.js';
import type { TestServer } from './test-server.js';

export const PASSWORD = 'correct horse battery';
export const STAFF_PIN = '482915';
/** The gym's date at START_TIME. */
export const TODAY = '2027-01-04';

export type TestGym = Awaited<ReturnType<typeof createTestGym>>;

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function buildBelt(overrides: object = {}) {
  return {
    name: 'White',
    colorHex: '#FFFFFF',
    order: 0,
    maxStripes: 4,
    classesPerStripe: null,
    ...overrides,
  };
}

export function buildSetup(overrides: object = {}) {
  return {
    name: 'Harbor BJJ',
    timeZone: 'America/New_York',
    staffPin: STAFF_PIN,
    defaultClassesPerStripe: 10,
    belts: [
      buildBelt(),
      buildBelt({ name: 'Blue', colorHex: '#1F4FBF', order: 1 }),
    ],
    ...overrides,
  };
}

export function buildSlot(overrides: object = {}) {
  return {
    title: 'Adults BJJ',
    weekday: 1,
    startTime: '18:00',
    endTime: '19:00',
    ...overrides,
  };
}

export function login(
  server: Pick<TestServer, 'url'>,
  email: string,
  password = PASSWORD,
) {
  return createApiClient(server.url).post('/auth/login', { email, password });
}

export function refreshTokens(
  server: Pick<TestServer, 'url'>,
  refreshToken: string,
) {
  return createApiClient(server.url).post('/auth/refresh', { refreshToken });
}

/** Signs in on a new device and selects the gym. */
export async function signIn(
  server: Pick<TestServer, 'url'>,
  email: string,
  gymId: string,
  deviceId: string = randomUUID(),
) {
  const { body } = await login(server, email).expect(200);
  const {
    accessToken,
    refreshToken,
  }: { accessToken: string; refreshToken: string } = body;
  const userId: string = body.user.id;
  const api = createApiClient(server.url, accessToken);
  await api
    .post('/auth/select-gym', { gymId, deviceId, deviceName: 'Front door' })
    .expect(200);
  return { api, email, userId, deviceId, accessToken, refreshToken };
}

export async function createUnconfiguredGym(server: TestServer) {
  const email = createEmail();
  const { gymId } = await createOwner(server.context, {
    email,
    displayName: 'Dana Reyes',
    password: PASSWORD,
  });
  return {
    gymId,
    path: `/gyms/${gymId}`,
    ...(await signIn(server, email, gymId)),
  };
}

/** A gym with White and Blue belts, a class on Monday 18:00-19:00 and no students, signed in as its owner. */
export async function createTestGym(server: TestServer, setup: object = {}) {
  const owner = await createUnconfiguredGym(server);
  const { api, path, gymId, deviceId } = owner;
  const belts: [Belt, Belt, ...Belt[]] = (
    await api.put(`${path}/setup`, buildSetup(setup)).expect(200)
  ).body.belts;
  const slot = await addSlot();
  const sessionId = `${slot.id}_${TODAY}`;

  async function addSlot(overrides: object = {}): Promise<ClassSlot> {
    return (await api.post(`${path}/slots`, buildSlot(overrides)).expect(201))
      .body;
  }

  function buildStudent(overrides: object = {}) {
    return {
      displayName: 'Erin Walsh',
      beltId: belts[0].id,
      stripes: 0,
      active: true,
      ...overrides,
    };
  }

  async function addStudent(overrides: object = {}): Promise<Student> {
    return (
      await api.post(`${path}/students`, buildStudent(overrides)).expect(201)
    ).body;
  }

  function buildCheckIn(studentId: string, overrides: object = {}) {
    const createdAt = server.clock.getNow().toISOString();
    return {
      id: randomUUID(),
      gymId,
      sessionId,
      studentId,
      deviceId,
      createdAt,
      ...overrides,
    };
  }

  /** Returns the body that it sent. */
  async function checkIn(
    studentId: string,
    overrides: object = {},
    expectedStatus = 201,
  ) {
    const body = buildCheckIn(studentId, overrides);
    await api.post('/checkins', body).expect(expectedStatus);
    return body;
  }

  async function getSnapshot(): Promise<Snapshot> {
    return (await api.get(`${path}/snapshot`).expect(200)).body;
  }

  async function getStudent(studentId: string) {
    return (await getSnapshot()).students.find(
      student => student.id === studentId,
    );
  }

  async function getClassCount(studentId: string) {
    return (await getStudent(studentId))?.classesSinceLastAward;
  }

  async function listActiveCheckInIds() {
    return (await getSnapshot()).sessions.flatMap(session =>
      session.checkIns.map(activeCheckIn => activeCheckIn.id),
    );
  }

  function buildStaffMember(overrides: object = {}) {
    return {
      email: createEmail(),
      displayName: 'Sam Okafor',
      accountPassword: PASSWORD,
      password: PASSWORD,
      ...overrides,
    };
  }

  async function addInstructor() {
    const { body } = await api
      .post(`${path}/staff`, buildStaffMember())
      .expect(201);
    return signIn(server, body.email, gymId);
  }

  return {
    ...owner,
    belts,
    slot,
    sessionId,
    addSlot,
    buildStudent,
    addStudent,
    buildCheckIn,
    checkIn,
    getSnapshot,
    getStudent,
    getClassCount,
    listActiveCheckInIds,
    buildStaffMember,
    addInstructor,
  };
}
