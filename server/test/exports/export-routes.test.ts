import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/calendar.js';
import { createCsvStream } from '../../src/exports/csv-stream.js';
import { createTestGym, type TestGym, TODAY } from '../support/test-gym.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function exportLines(gym: TestGym, pathAndQuery: string) {
  const { text } = await gym.api
    .get(`${gym.path}/exports/${pathAndQuery}`)
    .expect(200);
  return text.split('\r\n').slice(1, -1);
}

function exportAttendanceLines(gym: TestGym, from = TODAY, to = TODAY) {
  return exportLines(gym, `attendance.csv?from=${from}&to=${to}`);
}

describe('the students export', () => {
  it('starts with a byte order mark, so that Excel shows accents', async () => {
    const gym = await createTestGym(server);

    const reply = await gym.api
      .get(`${gym.path}/exports/students.csv`)
      .responseType('blob');

    expect(reply.body.toString()).toMatch(/^\ufeffName,Belt,Stripes,/);
  });

  it('lists each student with rank, count, status and last class', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent({
      stripes: 2,
      classesSinceLastAward: 7,
    });
    await gym.checkIn(student.id);

    expect(await exportLines(gym, 'students.csv')).toEqual([
      `Erin Walsh,White,2,8,Active,${TODAY},${student.id}`,
    ]);
  });

  it('keeps a name that looks like a formula as text', async () => {
    const gym = await createTestGym(server);
    await gym.addStudent({ displayName: '=1+1' });

    const [line] = await exportLines(gym, 'students.csv');

    expect(line).toMatch(/^'=1\+1,/);
  });
});

describe('the attendance export', () => {
  it("gives the date and the time in the gym's time zone", async () => {
    const gym = await createTestGym(server, {
      timeZone: 'America/Los_Angeles',
    });
    const student = await gym.addStudent();
    server.clock.set('2027-01-05T02:05:00Z');
    await gym.checkIn(student.id);

    expect(await exportAttendanceLines(gym)).toEqual([
      `2027-01-04,Adults BJJ,18:00,19:00,Erin Walsh,2027-01-04 18:05,Kiosk,${student.id}`,
    ]);
  });

  it('leaves out a removed check-in', async () => {
    const gym = await createTestGym(server);
    const { id } = await gym.checkIn((await gym.addStudent()).id);
    await gym.api
      .post(`/checkins/${id}/remove`, { reason: 'Left early' })
      .expect(200);

    expect(await exportAttendanceLines(gym)).toEqual([]);
  });

  it("keeps a deleted student's check-in without the name", async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    await gym.checkIn(student.id);
    await gym.api.delete(`${gym.path}/students/${student.id}`).expect(204);

    const [line] = await exportAttendanceLines(gym);

    expect(line).toContain(',Deleted student,');
  });

  it("leaves out another gym's check-ins", async () => {
    const [gym, otherGym] = [
      await createTestGym(server),
      await createTestGym(server),
    ];
    await otherGym.checkIn((await otherGym.addStudent()).id);

    expect(await exportAttendanceLines(gym)).toEqual([]);
  });

  it('lists each date of the range once and in order, across pages', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    const dates = Array.from({ length: 20 }, (_item, index) =>
      addDays(TODAY, (index - 19) * 7),
    );
    for (const date of dates) {
      await gym.checkIn(student.id, { sessionId: `${gym.slot.id}_${date}` });
    }

    const lines = await exportAttendanceLines(gym, dates[1], dates[18]);

    expect(lines.map(line => line.slice(0, 10))).toEqual(dates.slice(1, 19));
  });

  it('refuses a range that ends before it starts', async () => {
    const gym = await createTestGym(server);

    const { body } = await gym.api
      .get(`${gym.path}/exports/attendance.csv?from=2027-01-04&to=2027-01-03`)
      .expect(400);

    expect(body.fieldErrors).toHaveProperty('to');
  });
});

it('reads no further ahead of a slow client than a page or two', async () => {
  let pageCount = 0;
  async function* generatePages() {
    while (pageCount < 100) {
      pageCount += 1;
      yield [['x'.repeat(100_000)]];
    }
  }
  const stream = createCsvStream(['Title'], generatePages());

  stream.read(0);
  await new Promise(resolve => setImmediate(resolve));

  expect(pageCount).toBeLessThanOrEqual(2);
});
