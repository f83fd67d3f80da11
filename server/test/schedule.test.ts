import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runQuery } from './support/test-database.js';
import {
  buildSlot,
  createTestGym,
  TODAY,
  type TestGym,
} from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

describe('slots', () => {
  it('opens 15 min early and closes when the class ends by default', async () => {
    const gym = await createTestGym(server);
    const slot = await gym.addSlot({
      weekday: 5,
      startTime: '23:00',
      endTime: '00:30',
    });
    expect(slot).toMatchObject({
      openBeforeMin: 15,
      closeAfterStartMin: 90,
      closesAtEnd: true,
    });
  });

  it.each([
    [null, 90],
    [20, 20],
  ])(
    'with closeAfterStartMin %s closes after %i min once the class is longer',
    async (closeAfterStartMin, expectedMin) => {
      const gym = await createTestGym(server);
      const slot = await gym.addSlot({ weekday: 2, closeAfterStartMin });
      const { body } = await gym.api.patch(`${gym.path}/slots/${slot.id}`, {
        endTime: '19:30',
      });
      expect(body.closeAfterStartMin).toBe(expectedMin);
    },
  );

  it('names the slot that it overlaps', async () => {
    const gym = await createTestGym(server);
    const { body } = await gym.api
      .post(
        `${gym.path}/slots`,
        buildSlot({ startTime: '18:59', endTime: '20:00' }),
      )
      .expect(409);
    expect(body).toMatchObject({
      code: 'slot_overlap',
      details: { ...buildSlot(), slotId: gym.slot.id },
    });
  });

  it.each([
    [
      'starts as the other ends',
      { weekday: 1, startTime: '00:30', endTime: '01:00' },
      201,
    ],
    [
      'overlaps its Monday part',
      { weekday: 1, startTime: '00:29', endTime: '01:00' },
      409,
    ],
    [
      'overlaps its Sunday part',
      { weekday: 7, startTime: '22:00', endTime: '23:01' },
      409,
    ],
  ])(
    'beside a class from Sunday into Monday, answers one that %s',
    async (_title, times, expectedStatus) => {
      const gym = await createTestGym(server);
      await gym.addSlot({ weekday: 7, startTime: '23:00', endTime: '00:30' });
      expect(
        (await gym.api.post(`${gym.path}/slots`, buildSlot(times))).status,
      ).toBe(expectedStatus);
    },
  );

  it('refuses an overlap in the database too', async () => {
    const gym = await createTestGym(server);
    const slot = await gym.addSlot({ weekday: 2 });
    const update = runQuery(
      server.database.url,
      'update class_slots set weekday = 1 where id = $1',
      [slot.id],
    );
    await expect(update).rejects.toMatchObject({
      constraint: 'class_slots_no_overlap',
    });
  });

  it('refuses an edit that makes the end equal the start', async () => {
    const gym = await createTestGym(server);
    const { body } = await gym.api
      .patch(`${gym.path}/slots/${gym.slot.id}`, { endTime: '18:00' })
      .expect(400);
    expect(Object.keys(body.fieldErrors)).toEqual(['endTime']);
  });

  it("frees a deleted slot's time", async () => {
    const gym = await createTestGym(server);
    await gym.api.delete(`${gym.path}/slots/${gym.slot.id}`).expect(204);
    const slot = await gym.addSlot();
    expect((await gym.getSnapshot()).slots).toEqual([slot]);
  });

  it('adds a class on several weekdays once when the request is retried', async () => {
    const gym = await createTestGym(server);
    const slots = [3, 5].map(weekday =>
      buildSlot({ id: randomUUID(), weekday }),
    );
    await gym.api.post(`${gym.path}/slots/batch`, { slots }).expect(201);
    await gym.api.post(`${gym.path}/slots/batch`, { slots }).expect(201);
    expect((await gym.getSnapshot()).slots.map(slot => slot.weekday)).toEqual([
      1, 3, 5,
    ]);
  });

  it('adds no weekday when one overlaps', async () => {
    const gym = await createTestGym(server);
    await gym.api
      .post(`${gym.path}/slots/batch`, {
        slots: [3, 1].map(weekday => buildSlot({ weekday })),
      })
      .expect(409);
    expect((await gym.getSnapshot()).slots).toEqual([gym.slot]);
  });
});

describe('cancellations', () => {
  function createCancellation(gym: TestGym, overrides: object = {}) {
    return gym.api.post(`${gym.path}/cancellations`, {
      slotId: gym.slot.id,
      startDate: TODAY,
      endDate: TODAY,
      ...overrides,
    });
  }

  async function listCancelledSessionIds(gym: TestGym) {
    const { body } = await gym.api.get(
      `${gym.path}/sessions?from=2026-12-28&to=2027-01-11`,
    );
    const sessions: { id: string; cancelled: boolean }[] = body.sessions;
    return sessions
      .filter(session => session.cancelled)
      .map(session => session.id);
  }

  it('cancels one class on one Monday only', async () => {
    const gym = await createTestGym(server);
    await gym.addSlot({ startTime: '17:00', endTime: '18:00' });
    await createCancellation(gym).expect(201);
    expect(await listCancelledSessionIds(gym)).toEqual([gym.sessionId]);
  });

  it('cancels every class of a holiday', async () => {
    const gym = await createTestGym(server);
    const slot = await gym.addSlot({ weekday: 3 });
    await createCancellation(gym, { slotId: null, endDate: '2027-01-06' });
    expect(await listCancelledSessionIds(gym)).toEqual([
      `${slot.id}_2027-01-06`,
      gym.sessionId,
    ]);
  });

  it('saves once when an id is repeated', async () => {
    const gym = await createTestGym(server);
    const { body } = await createCancellation(gym);
    await createCancellation(gym, { id: body.id }).expect(201);
    expect((await gym.getSnapshot()).cancellations).toEqual([body]);
  });

  it('restores the class when it is deleted', async () => {
    const gym = await createTestGym(server);
    await gym.api
      .delete(
        `${gym.path}/cancellations/${(await createCancellation(gym)).body.id}`,
      )
      .expect(204);
    expect(await listCancelledSessionIds(gym)).toEqual([]);
  });

  it('refuses a range that ends before it starts', async () => {
    const { body } = await createCancellation(await createTestGym(server), {
      endDate: '2027-01-03',
    }).expect(400);
    expect(Object.keys(body.fieldErrors)).toEqual(['endDate']);
  });
});
