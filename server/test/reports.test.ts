import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestGym, TODAY } from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

describe("a student's history", () => {
  it('lists check-ins, corrections and awards, latest first', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    const studentPath = `${gym.path}/students/${student.id}`;
    await gym.checkIn(student.id);
    server.clock.advance(1000);
    await gym.api.patch(studentPath, { stripes: 2 });
    server.clock.advance(1000);
    await gym.api.post(`${studentPath}/awards`, {
      id: randomUUID(),
      kind: 'belt',
    });
    expect(
      (await gym.api.get(`${studentPath}/history`)).body.entries,
    ).toMatchObject([
      {
        type: 'award',
        fromBeltName: 'White',
        toBeltName: 'Blue',
        awardedByName: 'Dana Reyes',
      },
      { type: 'correction', stripesBefore: 0, stripesAfter: 2 },
      { type: 'checkIn', title: 'Adults BJJ', date: TODAY },
    ]);
  });

  it('marks only the latest award as revertible', async () => {
    const gym = await createTestGym(server);
    const studentPath = `${gym.path}/students/${(await gym.addStudent()).id}`;
    for (const id of [randomUUID(), randomUUID()]) {
      server.clock.advance(1000);
      await gym.api.post(`${studentPath}/awards`, { id, kind: 'stripe' });
    }
    expect(
      (await gym.api.get(`${studentPath}/history`)).body.entries,
    ).toMatchObject([{ revertible: true }, { revertible: false }]);
  });

  it('returns each entry once across pages, even with equal timestamps', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    const studentPath = `${gym.path}/students/${student.id}`;
    const expectedIds = [];
    for (const day of [1, 2, 3]) {
      expectedIds.push(
        (
          await gym.checkIn(student.id, {
            sessionId: `${gym.slot.id}_2027-01-0${day}`,
          })
        ).id,
      );
      expectedIds.push(
        (
          await gym.api.post(`${studentPath}/awards`, {
            id: randomUUID(),
            kind: 'stripe',
          })
        ).body.id,
      );
    }

    const ids = [];
    let cursor: string | undefined;
    do {
      const { body } = await gym.api
        .get(`${studentPath}/history`)
        .query({ limit: 2, cursor })
        .expect(200);
      ids.push(...body.entries.map((entry: { id: string }) => entry.id));
      cursor = body.nextCursor;
    } while (cursor);
    expect(ids.toSorted()).toEqual(expectedIds.toSorted());
  });
});

describe('attendance figures', () => {
  async function createGymWithAttendance() {
    const gym = await createTestGym(server);
    const kidsSlot = await gym.addSlot({
      title: 'Kids BJJ',
      startTime: '17:00',
      endTime: '18:00',
    });
    const student = await gym.addStudent();
    for (const date of ['2026-06-01', '2026-12-28', TODAY]) {
      await gym.checkIn(student.id, { sessionId: `${gym.slot.id}_${date}` });
    }
    await gym.checkIn(student.id, { sessionId: `${kidsSlot.id}_${TODAY}` });
    await gym.checkIn((await gym.addStudent()).id);
    const removedCheckIn = await gym.checkIn(student.id, {
      sessionId: `${kidsSlot.id}_2026-12-21`,
    });
    await gym.api.post(`/checkins/${removedCheckIn.id}/remove`, {
      reason: 'Wrong student',
    });
    return { gym, student };
  }

  it("counts a student's check-ins for each day of the last six months", async () => {
    const { gym, student } = await createGymWithAttendance();
    expect(
      (await gym.api.get(`${gym.path}/students/${student.id}/attendance`)).body
        .days,
    ).toEqual([
      { date: '2026-12-28', checkInCount: 1 },
      { date: TODAY, checkInCount: 2 },
    ]);
  });

  it('counts check-ins for each of 12 weeks', async () => {
    const { gym } = await createGymWithAttendance();
    const { body } = await gym.api.get(`${gym.path}/attendance-trend`);
    expect(
      body.weeks.map((week: { checkInCount: number }) => week.checkInCount),
    ).toEqual([...Array(10).fill(0), 1, 3]);
  });

  it('averages the check-ins of each class title', async () => {
    const { gym } = await createGymWithAttendance();
    expect(
      (await gym.api.get(`${gym.path}/attendance-trend`)).body.classes,
    ).toEqual([
      {
        title: 'Adults BJJ',
        sessionCount: 2,
        checkInCount: 3,
        averagePerSession: 1.5,
      },
      {
        title: 'Kids BJJ',
        sessionCount: 1,
        checkInCount: 1,
        averagePerSession: 1,
      },
    ]);
  });
});
