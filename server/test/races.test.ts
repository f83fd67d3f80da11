import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runConcurrently, runInLockOrder } from './support/concurrency.js';
import {
  buildSlot,
  createEmail,
  createTestGym,
  login,
  PASSWORD,
  refreshTokens,
  signIn,
} from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

function countStatuses(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

describe('concurrent requests', () => {
  it('never answers a retry of one check-in as a duplicate', async () => {
    const gym = await createTestGym(server);
    const students = await runConcurrently(10, () => gym.addStudent());
    const requests = students.map(student => gym.buildCheckIn(student.id));
    const responses = await Promise.all(
      requests.map(request =>
        runConcurrently(8, () => gym.api.post('/checkins', request)),
      ),
    );
    expect(countStatuses(responses.flat())).toEqual({ 201: 10, 200: 70 });
  });

  it('accepts one of many check-ins for one student and session', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    const responses = await runConcurrently(20, () =>
      gym.api.post('/checkins', gym.buildCheckIn(student.id)),
    );
    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 19 });
  });

  it('keeps one active check-in when a tap and a manual add arrive together', async () => {
    const gym = await createTestGym(server);
    const students = await runConcurrently(10, () => gym.addStudent());
    await Promise.all(
      students.flatMap(({ id: studentId }) => [
        gym.api.post('/checkins', gym.buildCheckIn(studentId)),
        gym.api.post(`${gym.path}/sessions/${gym.sessionId}/checkins`, {
          id: randomUUID(),
          studentId,
        }),
      ]),
    );
    expect(
      (await gym.getSnapshot()).students.map(
        student => student.classesSinceLastAward,
      ),
    ).toEqual(Array(10).fill(1));
  });

  it("keeps another device's tap that races an undo", async () => {
    const gym = await createTestGym(server);
    const students = await runConcurrently(10, () => gym.addStudent());
    const checkIns = await Promise.all(
      students.map(student => gym.checkIn(student.id)),
    );
    await Promise.all(
      checkIns.flatMap(({ id, studentId, createdAt }) => [
        gym.api.post('/checkins', gym.buildCheckIn(studentId)),
        gym.api.post(`/checkins/${id}/undo`, { undoneAt: createdAt }),
      ]),
    );
    expect(await gym.listActiveCheckInIds()).toHaveLength(10);
  });

  it('serves snapshots whose counts and check-ins match their revision', async () => {
    const gym = await createTestGym(server);
    const students = await runConcurrently(20, () => gym.addStudent());
    const { revision: initialRevision } = await gym.getSnapshot();
    const snapshots = await Promise.all(
      students.map(student => gym.checkIn(student.id).then(gym.getSnapshot)),
    );
    for (const snapshot of snapshots) {
      const expectedCount = snapshot.revision - initialRevision;
      expect(snapshot.sessions[0]?.checkIns).toHaveLength(expectedCount);
      expect(
        snapshot.students.filter(
          student => student.classesSinceLastAward === 1,
        ),
      ).toHaveLength(expectedCount);
    }
  });

  it('awards once for many retries of one id', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    const award = { id: randomUUID(), kind: 'stripe' };
    await runConcurrently(10, () =>
      gym.api.post(`${gym.path}/students/${student.id}/awards`, award),
    );
    expect((await gym.getStudent(student.id))?.stripes).toBe(1);
  });

  it('accepts one of many overlapping slots', async () => {
    const gym = await createTestGym(server);
    const responses = await runConcurrently(10, () =>
      gym.api.post(`${gym.path}/slots`, buildSlot({ weekday: 3 })),
    );
    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 9 });
  });

  it('either deletes a belt or gives it to a student', async () => {
    const gym = await createTestGym(server);
    const beltId = gym.belts[1].id;
    const responses = await Promise.all([
      gym.api.post(`${gym.path}/students`, gym.buildStudent({ beltId })),
      gym.api.delete(`${gym.path}/belts/${beltId}`),
    ]);
    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it('keeps an owner when two owners remove each other', async () => {
    const gym = await createTestGym(server);
    const { body } = await gym.api.post(
      `${gym.path}/staff`,
      gym.buildStaffMember({ role: 'owner' }),
    );
    const otherOwner = await signIn(server, body.email, gym.gymId);
    const responses = await Promise.all([
      gym.api.post(`${gym.path}/staff/${otherOwner.userId}/remove`, {
        password: PASSWORD,
      }),
      otherOwner.api.post(`${gym.path}/staff/${gym.userId}/remove`, {
        password: PASSWORD,
      }),
    ]);
    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it("keeps a kiosk's newest token when a delayed refresh overlaps its own", async () => {
    const { refreshToken: oldToken } = await createTestGym(server);
    const currentToken = (await refreshTokens(server, oldToken)).body
      .refreshToken;
    const [response] = await runInLockOrder(
      server.database.url,
      'auth_sessions',
      [
        () => refreshTokens(server, currentToken),
        () => refreshTokens(server, oldToken),
      ],
    );
    expect(
      (await refreshTokens(server, response?.body.refreshToken)).status,
    ).toBe(200);
  });

  it('does not count right passwords that arrive together as failures', async () => {
    const { email } = await createTestGym(server);
    await runConcurrently(9, () => login(server, email, 'wrong password'));
    await runConcurrently(10, () => login(server, email));
    expect((await login(server, email)).status).toBe(200);
  });

  it('lets only 10 of many wrong passwords be checked', async () => {
    const email = createEmail();
    expect(
      countStatuses(await runConcurrently(25, () => login(server, email))),
    ).toEqual({ 401: 10, 429: 15 });
  });
});
