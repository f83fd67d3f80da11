import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestGym, TODAY, type TestGym } from './support/test-gym.js';
import { START_TIME, startTestServer } from './support/test-server.js';

const server = await startTestServer();

async function getEtag(gym: TestGym) {
  return (await gym.api.get(`${gym.path}/snapshot`)).headers.etag ?? '';
}

function getIfChanged(gym: TestGym, etag: string) {
  return gym.api
    .get(`${gym.path}/snapshot`)
    .set({ 'If-None-Match': etag, 'Cache-Control': 'no-cache' });
}

describe('the snapshot', () => {
  it('replies 304 with a Date header while nothing changed', async () => {
    const gym = await createTestGym(server);
    expect(await getIfChanged(gym, await getEtag(gym))).toMatchObject({
      status: 304,
      headers: { date: expect.any(String) },
    });
  });

  it('accepts an ETag that a proxy made weak', async () => {
    const gym = await createTestGym(server);
    expect((await getIfChanged(gym, `W/${await getEtag(gym)}`)).status).toBe(
      304,
    );
  });

  it('changes when a slot is added on another device', async () => {
    const gym = await createTestGym(server);
    const etag = await getEtag(gym);
    const slot = await gym.addSlot({ weekday: 2 });
    expect((await getIfChanged(gym, etag)).body.slots).toContainEqual(slot);
  });

  it.each([
    ['UTC', '2027-01-05T00:01:00Z', 304],
    ["the gym's time zone", '2027-01-05T05:01:00Z', 200],
  ])(
    'after midnight in %s (%s) replies %i',
    async (_zone, time, expectedStatus) => {
      const gym = await createTestGym(server);
      const etag = await getEtag(gym);
      server.clock.set(time);
      expect((await getIfChanged(gym, etag)).status).toBe(expectedStatus);
    },
  );

  it("covers yesterday to tomorrow in the gym's time zone", async () => {
    server.clock.set('2027-01-05T02:05:00Z');
    const gym = await createTestGym(server, {
      timeZone: 'America/Los_Angeles',
    });
    const student = await gym.addStudent();
    for (const day of [2, 3, 4, 5, 6]) {
      await gym.checkIn(student.id, {
        sessionId: `${gym.slot.id}_2027-01-0${day}`,
      });
    }
    expect(
      (await gym.getSnapshot()).sessions.map(session => session.date),
    ).toEqual(['2027-01-03', '2027-01-04', '2027-01-05']);
  });

  it('lists a check-in under its own session only', async () => {
    const gym = await createTestGym(server);
    const earlierSlot = await gym.addSlot({
      startTime: '17:00',
      endTime: '18:00',
    });
    const earlierCheckIn = await gym.checkIn((await gym.addStudent()).id, {
      sessionId: `${earlierSlot.id}_${TODAY}`,
    });
    const { id, studentId, deviceId } = await gym.checkIn(
      (await gym.addStudent()).id,
    );
    expect((await gym.getSnapshot()).sessions).toMatchObject([
      { id: earlierCheckIn.sessionId, checkIns: [{ id: earlierCheckIn.id }] },
      {
        id: gym.sessionId,
        startTime: '18:00',
        checkIns: [{ id, studentId, deviceId, createdAt: START_TIME }],
      },
    ]);
  });

  it("keeps a student's last class date after an award", async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    await gym.checkIn(student.id);
    await gym.api
      .post(`${gym.path}/students/${student.id}/awards`, {
        id: randomUUID(),
        kind: 'stripe',
      })
      .expect(201);
    expect((await gym.getStudent(student.id))?.lastClassDate).toBe(TODAY);
  });

  it("gives a student's last class date from active check-ins only", async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    await gym.checkIn(student.id, { sessionId: `${gym.slot.id}_2026-12-28` });
    await gym.api.post(`/checkins/${(await gym.checkIn(student.id)).id}/undo`, {
      undoneAt: START_TIME,
    });
    expect((await gym.getStudent(student.id))?.lastClassDate).toBe(
      '2026-12-28',
    );
  });
});
