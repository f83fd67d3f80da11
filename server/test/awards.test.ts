import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestGym, type TestGym } from './support/test-gym.js';
import { START_TIME, startTestServer } from './support/test-server.js';

const server = await startTestServer();

function createAward(gym: TestGym, studentId: string, overrides: object = {}) {
  return gym.api.post(`${gym.path}/students/${studentId}/awards`, {
    id: randomUUID(),
    kind: 'stripe',
    ...overrides,
  });
}

function revertAward(
  gym: TestGym,
  { id, studentId }: { id: string; studentId: string },
) {
  return gym.api.post(`${gym.path}/students/${studentId}/awards/${id}/revert`);
}

describe('an award', () => {
  it('adds a stripe and resets the class count', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent({ classesSinceLastAward: 9 });
    await gym.checkIn(student.id);
    await createAward(gym, student.id).expect(201);
    expect(await gym.getStudent(student.id)).toMatchObject({
      stripes: 1,
      classesSinceLastAward: 0,
      lastAwardAt: START_TIME,
    });
  });

  it('is followed by a count of 1 after the next check-in', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent({ classesSinceLastAward: 10 });
    await createAward(gym, student.id);
    server.clock.advance(1000);
    await gym.checkIn(student.id);
    expect(await gym.getClassCount(student.id)).toBe(1);
  });

  it('keeps the new count at 0 when an earlier offline tap syncs', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    server.clock.advance(60_000);
    await createAward(gym, student.id);
    server.clock.advance(60_000);
    const { id } = await gym.checkIn(student.id, {
      createdAt: START_TIME,
      sentAt: server.clock.getNow(),
    });
    expect([
      await gym.getClassCount(student.id),
      await gym.listActiveCheckInIds(),
    ]).toEqual([0, [id]]);
  });

  it('promotes to the next belt with no stripes by default', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent({ stripes: 4 });
    await createAward(gym, student.id, { kind: 'belt' });
    expect(await gym.getStudent(student.id)).toMatchObject({
      beltId: gym.belts[1].id,
      stripes: 0,
    });
  });

  it('allows any other belt', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent({ beltId: gym.belts[1].id });
    const { body } = await createAward(gym, student.id, {
      kind: 'belt',
      toBeltId: gym.belts[0].id,
    });
    expect(body).toMatchObject({
      fromBeltId: gym.belts[1].id,
      toBeltId: gym.belts[0].id,
      awardedBy: gym.userId,
    });
  });

  it.each([
    ['stripe', 'max_stripes_reached'],
    ['belt', 'no_next_belt'],
  ])('refuses a %s at the top of the ladder', async (kind, expectedCode) => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent({
      beltId: gym.belts[1].id,
      stripes: 4,
    });
    expect(
      (await createAward(gym, student.id, { kind }).expect(409)).body.code,
    ).toBe(expectedCode);
  });
});

describe('several awards at once', () => {
  async function awardStripes(initialStripes: number[]) {
    const gym = await createTestGym(server);
    const students = await Promise.all(
      initialStripes.map(stripes => gym.addStudent({ stripes })),
    );
    const awards = students.map(student => ({
      id: randomUUID(),
      kind: 'stripe',
      studentId: student.id,
    }));
    await gym.api.post(`${gym.path}/awards`, { awards });
    return Promise.all(
      students.map(
        async student => (await gym.getStudent(student.id))?.stripes,
      ),
    );
  }

  it('saves all of them', async () => {
    expect(await awardStripes([0, 3])).toEqual([1, 4]);
  });

  it('saves none when one is refused', async () => {
    expect(await awardStripes([0, 4])).toEqual([0, 4]);
  });
});

describe('reverting an award', () => {
  it('restores the rank, and a count that includes later check-ins', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent({
      stripes: 4,
      classesSinceLastAward: 9,
    });
    const { body } = await createAward(gym, student.id, { kind: 'belt' });
    server.clock.advance(1000);
    await gym.checkIn(student.id);
    expect((await revertAward(gym, body)).body).toMatchObject({
      beltId: student.beltId,
      stripes: 4,
      classesSinceLastAward: 10,
      lastAwardAt: null,
    });
  });

  it('reverts once when it is repeated', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    await createAward(gym, student.id);
    const { body } = await createAward(gym, student.id);
    await revertAward(gym, body);
    expect((await revertAward(gym, body)).body.stripes).toBe(1);
  });

  it("refuses a later repeat of the award's id", async () => {
    const gym = await createTestGym(server);
    const { body } = await createAward(gym, (await gym.addStudent()).id);
    await revertAward(gym, body);
    expect(
      (await createAward(gym, body.studentId, { id: body.id })).body.code,
    ).toBe('id_conflict');
  });

  it('is refused for an earlier award', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    const { body } = await createAward(gym, student.id);
    await createAward(gym, student.id);
    expect((await revertAward(gym, body)).body.code).toBe(
      'award_not_revertible',
    );
  });

  it('is refused when the previous belt was deleted', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    const { body } = await createAward(gym, student.id, { kind: 'belt' });
    await gym.api.delete(`${gym.path}/belts/${student.beltId}`).expect(204);
    expect((await revertAward(gym, body)).body.code).toBe(
      'award_not_revertible',
    );
  });
});
