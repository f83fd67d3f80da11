import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createTestGym,
  signIn,
  TODAY,
  type TestGym,
} from './support/test-gym.js';
import { START_TIME, startTestServer } from './support/test-server.js';

const server = await startTestServer();

async function listSessions(gym: TestGym, query = '') {
  return (await gym.api.get(`${gym.path}/sessions?${query}`).expect(200)).body;
}

async function listCheckIns(gym: TestGym) {
  return (
    await gym.api
      .get(`${gym.path}/sessions/${gym.sessionId}/checkins`)
      .expect(200)
  ).body.checkIns;
}

function addManually(gym: TestGym, studentIds: string[]) {
  const checkIns = studentIds.map(studentId => ({
    id: randomUUID(),
    studentId,
  }));
  return gym.api.post(`${gym.path}/sessions/${gym.sessionId}/checkins/batch`, {
    checkIns,
  });
}

describe('the session list', () => {
  it('includes scheduled sessions that nobody checked in to', async () => {
    const gym = await createTestGym(server);
    await gym.checkIn((await gym.addStudent()).id);
    expect((await listSessions(gym, 'from=2026-12-27')).sessions).toMatchObject(
      [
        { date: TODAY, checkInCount: 1 },
        { date: '2026-12-28', checkInCount: 0 },
      ],
    );
  });

  it("defaults to the gym's date, not UTC's", async () => {
    server.clock.set('2027-01-05T02:05:00Z');
    const gym = await createTestGym(server, {
      timeZone: 'America/Los_Angeles',
    });
    expect((await listSessions(gym)).sessions).toMatchObject([{ date: TODAY }]);
  });

  it('keeps the title and times that a session had', async () => {
    const gym = await createTestGym(server);
    await gym.checkIn((await gym.addStudent()).id);
    await gym.api.patch(`${gym.path}/slots/${gym.slot.id}`, {
      title: 'No-Gi',
      startTime: '17:30',
    });
    expect((await listSessions(gym)).sessions).toMatchObject([
      { title: 'Adults BJJ', startTime: '18:00' },
    ]);
  });

  it('lists a class that moved to another weekday like a newly added one', async () => {
    server.clock.set('2026-06-01T12:00:00Z');
    const gym = await createTestGym(server);
    server.clock.set(START_TIME);
    const { api } = await signIn(server, gym.email, gym.gymId);
    await api.patch(`${gym.path}/slots/${gym.slot.id}`, { weekday: 2 });
    expect(
      (await listSessions({ ...gym, api }, 'from=2026-06-01')).sessions,
    ).toMatchObject([{ date: '2026-12-29' }, { date: '2026-12-22' }]);
  });

  it('gains no session from a refused check-in', async () => {
    const gym = await createTestGym(server);
    const { id, studentId } = await gym.checkIn((await gym.addStudent()).id);
    await gym.checkIn(
      studentId,
      { id, sessionId: `${gym.slot.id}_2027-01-03` },
      409,
    );
    expect((await listSessions(gym, 'from=2027-01-03')).sessions).toMatchObject(
      [{ date: TODAY }],
    );
  });

  it('keeps the total when a student is deleted', async () => {
    const gym = await createTestGym(server);
    const { studentId } = await gym.checkIn((await gym.addStudent()).id);
    await gym.api.delete(`${gym.path}/students/${studentId}`);
    expect((await listSessions(gym)).sessions).toMatchObject([
      { checkInCount: 1 },
    ]);
  });

  it.each([
    [TODAY, '2026-12-28'],
    ['2026-12-01', '2025-03-03'],
    ['2025-03-03', null],
  ])('gives the previous date before %s as %s', async (date, expectedDate) => {
    const gym = await createTestGym(server);
    await gym.checkIn((await gym.addStudent()).id, {
      sessionId: `${gym.slot.id}_2025-03-03`,
    });
    expect((await listSessions(gym, `to=${date}`)).previousDate).toBe(
      expectedDate,
    );
  });

  it('names the limit for a range of more than 366 days', async () => {
    const gym = await createTestGym(server);
    const { body } = await gym.api
      .get(`${gym.path}/sessions?from=2026-01-03`)
      .expect(400);
    expect(body.fieldErrors.from).toContain('366');
  });
});

describe("a session's check-ins", () => {
  it('gives the student, the source and the device', async () => {
    const gym = await createTestGym(server);
    await gym.checkIn((await gym.addStudent()).id);
    expect(await listCheckIns(gym)).toMatchObject([
      { studentName: 'Erin Walsh', source: 'kiosk', deviceName: 'Front door' },
    ]);
  });

  it('leaves out duplicates', async () => {
    const gym = await createTestGym(server);
    const { id, studentId } = await gym.checkIn((await gym.addStudent()).id);
    await gym.checkIn(studentId, {}, 409);
    expect(await listCheckIns(gym)).toMatchObject([{ id }]);
  });

  it('gives no name for a deleted student', async () => {
    const gym = await createTestGym(server);
    const { studentId } = await gym.checkIn((await gym.addStudent()).id);
    await gym.api.delete(`${gym.path}/students/${studentId}`);
    expect(await listCheckIns(gym)).toMatchObject([
      { studentId, studentName: null, status: 'active' },
    ]);
  });

  it('says who removed a check-in and why', async () => {
    const gym = await createTestGym(server);
    const { id } = await gym.checkIn((await gym.addStudent()).id);
    await gym.api.post(`/checkins/${id}/remove`, { reason: 'Only watched' });
    expect(await listCheckIns(gym)).toMatchObject([
      {
        status: 'removed',
        removedByName: 'Dana Reyes',
        reason: 'Only watched',
      },
    ]);
  });
});

describe('manual check-ins', () => {
  it.each([
    [
      'the start of a session that has begun',
      START_TIME,
      '2027-01-04T23:00:00.000Z',
    ],
    [
      'the current time before the session',
      '2027-01-04T22:50:00.000Z',
      '2027-01-04T22:50:00.000Z',
    ],
  ])('are dated at %s', async (_title, time, expectedCreatedAt) => {
    server.clock.set(time);
    const gym = await createTestGym(server);
    await addManually(gym, [(await gym.addStudent()).id]).expect(201);
    expect(await listCheckIns(gym)).toMatchObject([
      { source: 'manual', createdAt: expectedCreatedAt },
    ]);
  });

  it('follow the local time on the day that the clocks change', async () => {
    server.clock.set('2027-03-14T20:00:00Z');
    const gym = await createTestGym(server, { timeZone: 'America/Chicago' });
    const slot = await gym.addSlot({
      weekday: 7,
      startTime: '10:00',
      endTime: '11:00',
    });
    const request = {
      id: randomUUID(),
      studentId: (await gym.addStudent()).id,
    };
    const { body } = await gym.api.post(
      `${gym.path}/sessions/${slot.id}_2027-03-14/checkins`,
      request,
    );
    expect(body.checkIn.createdAt).toBe('2027-03-14T15:00:00.000Z');
  });

  it('add the other students when one is already checked in', async () => {
    const gym = await createTestGym(server);
    const { studentId } = await gym.checkIn((await gym.addStudent()).id);
    const { body } = await addManually(gym, [
      studentId,
      (await gym.addStudent()).id,
    ]);
    expect(body.checkIns).toMatchObject([
      { status: 'duplicate' },
      { status: 'active' },
    ]);
  });

  it('add nobody when one student is unknown', async () => {
    const gym = await createTestGym(server);
    await addManually(gym, [(await gym.addStudent()).id, randomUUID()]).expect(
      404,
    );
    expect(await listCheckIns(gym)).toEqual([]);
  });
});
