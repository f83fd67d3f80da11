import { describe, expect, it } from 'vitest';
import { runQuery } from './support/test-database.js';
import { createTestGym, type TestGym } from './support/test-gym.js';
import { START_TIME, startTestServer } from './support/test-server.js';

const server = await startTestServer();

async function createGymWithStudent(overrides = {}) {
  const gym = await createTestGym(server);
  return { gym, student: await gym.addStudent(overrides) };
}

function undoCheckIn(
  gym: TestGym,
  checkIn: { id: string; createdAt: string },
  delayMs = 1000,
) {
  const undoneAt = new Date(
    Date.parse(checkIn.createdAt) + delayMs,
  ).toISOString();
  return gym.api.post(`/checkins/${checkIn.id}/undo`, { undoneAt });
}

function removeCheckIn(gym: TestGym, checkIn: { id: string }) {
  return gym.api.post(`/checkins/${checkIn.id}/remove`, {
    reason: 'Left before class',
  });
}

describe('creating a check-in', () => {
  it('adds one to the class count', async () => {
    const { gym, student } = await createGymWithStudent({
      classesSinceLastAward: 7,
    });
    await gym.checkIn(student.id);
    expect(await gym.getClassCount(student.id)).toBe(8);
  });

  it('replies with the revision of the first snapshot that holds it', async () => {
    const { gym, student } = await createGymWithStudent();
    const { body } = await gym.api.post(
      '/checkins',
      gym.buildCheckIn(student.id),
    );
    expect(body.revision).toBe((await gym.getSnapshot()).revision);
  });

  it('replies 200 with the same check-in for a repeated id', async () => {
    const { gym, student } = await createGymWithStudent();
    const request = gym.buildCheckIn(student.id);
    const first = await gym.api.post('/checkins', request).expect(201);
    const second = await gym.api.post('/checkins', request).expect(200);
    expect(second.body.checkIn).toEqual(first.body.checkIn);
  });

  it('replies 409 duplicate when another device checked the student in', async () => {
    const { gym, student } = await createGymWithStudent();
    await gym.checkIn(student.id);
    const { body } = await gym.api
      .post(
        '/checkins',
        gym.buildCheckIn(student.id, { deviceId: 'side door' }),
      )
      .expect(409);
    expect(body).toMatchObject({
      code: 'duplicate',
      revision: (await gym.getSnapshot()).revision,
    });
  });

  it('refuses an id that belongs to another student', async () => {
    const { gym, student } = await createGymWithStudent();
    const { id } = await gym.checkIn(student.id);
    const otherStudent = await gym.addStudent();
    const { body } = await gym.api.post(
      '/checkins',
      gym.buildCheckIn(otherStudent.id, { id }),
    );
    expect(body.code).toBe('id_conflict');
  });

  it('counts two students with one name separately', async () => {
    const { gym, student } = await createGymWithStudent({
      displayName: 'Lucas Silva',
    });
    const otherStudent = await gym.addStudent({ displayName: 'Lucas Silva' });
    await gym.checkIn(student.id);
    expect([
      await gym.getClassCount(student.id),
      await gym.getClassCount(otherStudent.id),
    ]).toEqual([1, 0]);
  });

  it('accepts a queued check-in after its student and its slot were deleted', async () => {
    const { gym, student } = await createGymWithStudent();
    await gym.api.delete(`${gym.path}/students/${student.id}`).expect(204);
    await gym.api.delete(`${gym.path}/slots/${gym.slot.id}`).expect(204);
    const { id } = await gym.checkIn(student.id);
    expect(await gym.listActiveCheckInIds()).toEqual([id]);
  });

  it('acknowledges nothing when the commit fails', async () => {
    const { gym, student } = await createGymWithStudent();
    await runQuery(
      server.database.url,
      `create function raise_fault() returns trigger language plpgsql as 'begin raise exception data_exception; end';
       create constraint trigger injected_fault after insert on check_ins initially deferred
       for each row when (new.device_id = 'faulty') execute function raise_fault()`,
    );
    await gym.checkIn(student.id, { deviceId: 'faulty' }, 500);
    expect(await gym.listActiveCheckInIds()).toEqual([]);
  });

  it('names the field of an impossible session date', async () => {
    const { gym, student } = await createGymWithStudent();
    const request = gym.buildCheckIn(student.id, {
      sessionId: `${gym.slot.id}_2027-02-30`,
    });
    const { body } = await gym.api.post('/checkins', request).expect(400);
    expect(Object.keys(body.fieldErrors)).toEqual(['sessionId']);
  });

  it.each([
    [
      'a clock that is years slow',
      '2020-01-01T10:00:00Z',
      '2020-01-01T10:05:00Z',
      '2027-01-04T23:00:00.000Z',
    ],
    [
      'a clock that is a day fast',
      '2027-01-05T23:04:00Z',
      '2027-01-05T23:05:00Z',
      '2027-01-04T23:04:00.000Z',
    ],
    [
      'a UTC offset',
      '2027-01-04T18:01:00-05:00',
      undefined,
      '2027-01-04T23:01:00.000Z',
    ],
    ['a time in the future', '2027-06-01T00:00:00Z', undefined, START_TIME],
  ])(
    "stores the server's time for %s",
    async (_title, createdAt, sentAt, expectedCreatedAt) => {
      const { gym, student } = await createGymWithStudent();
      const { body } = await gym.api.post(
        '/checkins',
        gym.buildCheckIn(student.id, { createdAt, sentAt }),
      );
      expect(body.checkIn.createdAt).toBe(expectedCreatedAt);
    },
  );
});

describe('undoing a check-in', () => {
  it('restores the class count', async () => {
    const { gym, student } = await createGymWithStudent({
      classesSinceLastAward: 7,
    });
    await undoCheckIn(gym, await gym.checkIn(student.id)).expect(200);
    expect(await gym.getClassCount(student.id)).toBe(7);
  });

  it('succeeds hours later when the device undid it within 10 s', async () => {
    const { gym, student } = await createGymWithStudent();
    const checkIn = await gym.checkIn(student.id);
    server.clock.advance(6 * 3_600_000);
    const { body } = await undoCheckIn(gym, checkIn, 10_000);
    expect(body.checkIn.status).toBe('undone');
  });

  it('is refused when the device undid it after 10 s', async () => {
    const { gym, student } = await createGymWithStudent();
    const { body } = await undoCheckIn(
      gym,
      await gym.checkIn(student.id),
      10_001,
    ).expect(409);
    expect(body.code).toBe('undo_expired');
  });

  it('stays undone when the create is replayed', async () => {
    const { gym, student } = await createGymWithStudent();
    const checkIn = await gym.checkIn(student.id);
    await undoCheckIn(gym, checkIn);
    await gym.api.post('/checkins', checkIn).expect(200);
    expect(await gym.listActiveCheckInIds()).toEqual([]);
  });

  it('leaves a later check-in active when the undo is replayed', async () => {
    const { gym, student } = await createGymWithStudent();
    const checkIn = await gym.checkIn(student.id);
    await undoCheckIn(gym, checkIn);
    const laterCheckIn = await gym.checkIn(student.id);
    await undoCheckIn(gym, checkIn).expect(200);
    expect(await gym.listActiveCheckInIds()).toEqual([laterCheckIn.id]);
  });

  it('makes the earliest duplicate active', async () => {
    const { gym, student } = await createGymWithStudent();
    const checkIn = await gym.checkIn(student.id);
    await gym.checkIn(student.id, { createdAt: '2027-01-04T23:02:00Z' }, 409);
    const earliestDuplicate = await gym.checkIn(
      student.id,
      { createdAt: '2027-01-04T23:01:00Z' },
      409,
    );
    await undoCheckIn(gym, checkIn);
    expect(await gym.listActiveCheckInIds()).toEqual([earliestDuplicate.id]);
  });

  it('leaves the active check-in alone when a duplicate is undone', async () => {
    const { gym, student } = await createGymWithStudent();
    const checkIn = await gym.checkIn(student.id);
    await undoCheckIn(gym, await gym.checkIn(student.id, {}, 409)).expect(200);
    expect(await gym.listActiveCheckInIds()).toEqual([checkIn.id]);
  });
});

describe('removing a check-in', () => {
  it('promotes no duplicate', async () => {
    const { gym, student } = await createGymWithStudent();
    const checkIn = await gym.checkIn(student.id);
    await gym.checkIn(student.id, {}, 409);
    await removeCheckIn(gym, checkIn).expect(200);
    expect(await gym.listActiveCheckInIds()).toEqual([]);
  });

  it('keeps its duplicates inactive after a later tap is undone', async () => {
    const { gym, student } = await createGymWithStudent();
    const checkIn = await gym.checkIn(student.id);
    await gym.checkIn(student.id, {}, 409);
    await removeCheckIn(gym, checkIn);
    await undoCheckIn(gym, await gym.checkIn(student.id));
    expect(await gym.listActiveCheckInIds()).toEqual([]);
  });

  it('never takes the class count below zero', async () => {
    const { gym, student } = await createGymWithStudent();
    const checkIn = await gym.checkIn(student.id);
    await gym.api.patch(`${gym.path}/students/${student.id}`, {
      classesSinceLastAward: 0,
    });
    await removeCheckIn(gym, checkIn);
    expect(await gym.getClassCount(student.id)).toBe(0);
  });

  it('stays removed when a late undo arrives', async () => {
    const { gym, student } = await createGymWithStudent();
    const checkIn = await gym.checkIn(student.id);
    await removeCheckIn(gym, checkIn);
    const { body } = await undoCheckIn(gym, checkIn).expect(200);
    expect(body.checkIn.status).toBe('removed');
  });

  it('is refused for an undone check-in', async () => {
    const { gym, student } = await createGymWithStudent();
    const checkIn = await gym.checkIn(student.id);
    await undoCheckIn(gym, checkIn);
    expect((await removeCheckIn(gym, checkIn)).body.code).toBe(
      'check_in_not_active',
    );
  });
});
