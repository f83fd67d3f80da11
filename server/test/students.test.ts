import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runQuery } from './support/test-database.js';
import { buildBelt, createTestGym } from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

describe('students', () => {
  it('normalizes accents and spaces in a name', async () => {
    const gym = await createTestGym(server);
    expect(
      (await gym.addStudent({ displayName: '  Joa\u0303o \u00a0 Silva ' }))
        .displayName,
    ).toBe('João Silva');
  });

  it('stores a name with quotes and SQL as text', async () => {
    const gym = await createTestGym(server);
    const displayName = `O'Neil"); drop table students; --`;
    expect(
      await gym.getStudent((await gym.addStudent({ displayName })).id),
    ).toMatchObject({ displayName });
  });

  it.each(['', '   ', 'x'.repeat(41), 'Erin\u0000'])(
    'refuses the name %j',
    async displayName => {
      const gym = await createTestGym(server);
      const { body } = await gym.api
        .post(`${gym.path}/students`, gym.buildStudent({ displayName }))
        .expect(400);
      expect(Object.keys(body.fieldErrors)).toEqual(['displayName']);
    },
  );

  it('saves once, with the latest values, when an id is repeated', async () => {
    const gym = await createTestGym(server);
    const id = randomUUID();
    await gym.addStudent({ id, displayName: 'Erin Wlash' });
    await gym.addStudent({ id, displayName: 'Erin Walsh' });
    expect((await gym.getSnapshot()).students).toMatchObject([
      { id, displayName: 'Erin Walsh' },
    ]);
  });

  it('refuses a move to a belt with fewer stripes than the student has', async () => {
    const gym = await createTestGym(server, {
      belts: [
        buildBelt(),
        buildBelt({ name: 'Black', order: 1, maxStripes: 0 }),
      ],
    });
    const student = await gym.addStudent({ stripes: 2 });
    const { body } = await gym.api
      .patch(`${gym.path}/students/${student.id}`, { beltId: gym.belts[1].id })
      .expect(400);
    expect(body.code).toBe('too_many_stripes');
  });

  it('continues from a typed class count', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    await gym.checkIn(student.id, { sessionId: `${gym.slot.id}_2026-12-28` });
    await gym.api.patch(`${gym.path}/students/${student.id}`, {
      classesSinceLastAward: 12,
    });
    await gym.checkIn(student.id);
    expect(await gym.getClassCount(student.id)).toBe(13);
  });

  it('keeps the class count when the rank is corrected', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent({ classesSinceLastAward: 7 });
    const { body } = await gym.api.patch(`${gym.path}/students/${student.id}`, {
      stripes: 2,
    });
    expect(body).toMatchObject({ stripes: 2, classesSinceLastAward: 7 });
  });

  it("erases a deleted student's name from the database", async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent({ displayName: 'Priya Raman' });
    await gym.api.delete(`${gym.path}/students/${student.id}`).expect(204);
    const { rows } = await runQuery(
      server.database.url,
      'select display_name from students where id = $1',
      [student.id],
    );
    expect(rows).toEqual([{ display_name: '' }]);
  });

  it('leaves a deleted student out of the snapshot', async () => {
    const gym = await createTestGym(server);
    await gym.api.delete(`${gym.path}/students/${(await gym.addStudent()).id}`);
    expect((await gym.getSnapshot()).students).toEqual([]);
  });

  it('names the limit for a 5,001st student', async () => {
    const gym = await createTestGym(server);
    await runQuery(
      server.database.url,
      `insert into students (gym_id, display_name, belt_id, stripes, active, created_at, updated_at)
       select $1, 'Student ' || n, $2, 0, true, now(), now() from generate_series(1, 4999) n`,
      [gym.gymId, gym.belts[0].id],
    );
    await gym.addStudent();
    const { body } = await gym.api
      .post(`${gym.path}/students`, gym.buildStudent())
      .expect(409);
    expect(body).toMatchObject({
      code: 'limit_exceeded',
      details: { limit: 5000 },
    });
  });
});
