import { readFileSync } from 'node:fs';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { runQuery } from '../support/test-database.js';
import { createTestGym, createUnconfiguredGym } from '../support/test-gym.js';
import { startTestServer } from '../support/test-server.js';
import {
  importFile,
  listRoster,
  postPreview,
  postRows,
  previewRows,
} from './import-client.js';

const server = await startTestServer();

const MEMBERSHIP_EXPORT = readFileSync(
  new URL('fixtures/membership-export.csv', import.meta.url),
);
const EXPECTED_ROSTER = [
  ["Erin O'Neil", 'Blue', 0, 31, false],
  ['Inés Núñez', 'White', 1, 12, true],
  ['José Núñez', 'Blue', 2, 7, true],
  ['Tomás Núñez', 'White', 0, 0, true],
];

describe('importing a file', () => {
  it('saves nothing for a preview', async () => {
    const gym = await createTestGym(server);

    await postPreview(gym, MEMBERSHIP_EXPORT).expect(200);

    expect(await listRoster(gym)).toEqual([]);
  });

  it("adds three siblings who share a parent's email, with rank, count and status", async () => {
    const gym = await createTestGym(server);

    await importFile(gym, MEMBERSHIP_EXPORT);

    expect(await listRoster(gym)).toEqual(EXPECTED_ROSTER);
  });

  it('adds nobody and keeps ranks when the file comes again with blank ranks', async () => {
    const gym = await createTestGym(server);
    await importFile(gym, 'Name,Belt,Stripes\nErin Walsh,Blue,2');

    const result = await importFile(gym, 'Name,Belt,Stripes\nErin Walsh,,');

    expect(result).toEqual({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 1,
    });
    expect(await listRoster(gym)).toEqual([['Erin Walsh', 'Blue', 2, 0, true]]);
  });

  it.each([
    ['CSV UTF-8', ',', 'utf8', true],
    ['CSV', ',', 'windows-1252', false],
    ['Unicode Text', '\t', 'utf16le', true],
  ])(
    'keeps José intact in Excel\'s "%s"',
    async (_title, delimiter, encoding, addBOM) => {
      const gym = await createTestGym(server);
      const text = `Name${delimiter}Belt\r\nJosé${delimiter}Blue\r\n`;

      await importFile(
        gym,
        Buffer.from(iconv.encode(text, encoding, { addBOM })),
      );

      expect(await listRoster(gym)).toEqual([['José', 'Blue', 0, 0, true]]);
    },
  );

  it('neither stores nor logs contact, birth-date and notes columns', async () => {
    const gym = await createTestGym(server);

    await importFile(gym, MEMBERSHIP_EXPORT);

    const { rows } = await runQuery(
      server.database.url,
      "select schema_to_xml('public', true, false, '')::text as content",
    );
    expect(rows[0].content).toContain('José Núñez');
    expect(rows[0].content + server.logLines.join()).not.toMatch(
      /nunez\.family|\(555\)|2014-03-09|Inhaler/,
    );
  });

  it('sets the class count of a student who has check-ins', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();
    await gym.checkIn(student.id);

    await importFile(gym, 'Name,Att. Since Test\nErin Walsh,7');

    expect(await gym.getClassCount(student.id)).toBe(7);
  });

  it("shows a changed rank in the student's history", async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent();

    await importFile(gym, 'Name,Belt\nErin Walsh,Blue');

    const history = await gym.api.get(
      `${gym.path}/students/${student.id}/history`,
    );
    expect(history.text).toContain('"correction"');
  });

  it('keeps a check-in that arrives between the preview and the save', async () => {
    const gym = await createTestGym(server);
    const student = await gym.addStudent({ classesSinceLastAward: 7 });
    const rows = await previewRows(
      gym,
      'Name,Belt,Att. Since Test\nErin Walsh,Blue,7',
    );
    await gym.checkIn(student.id);

    await postRows(gym, rows).expect(201);

    expect(await listRoster(gym)).toEqual([['Erin Walsh', 'Blue', 0, 8, true]]);
  });
});

describe('saving twice', () => {
  const NAMESAKES_FILE =
    'Name,Belt\nLucas Silva,Blue\nLucas Silva,White\nAna Paz,';

  it('adds nobody on a retry', async () => {
    const gym = await createTestGym(server);
    const rows = await previewRows(gym, NAMESAKES_FILE);
    await postRows(gym, rows).expect(201);

    await postRows(gym, rows).expect(201);

    expect(await listRoster(gym)).toHaveLength(3);
  });

  it('adds each student once when five requests arrive together', async () => {
    const gym = await createTestGym(server);
    const rows = await previewRows(gym, NAMESAKES_FILE);

    await Promise.all(
      [1, 2, 3, 4, 5].map(() => postRows(gym, rows).expect(201)),
    );

    expect(await listRoster(gym)).toHaveLength(3);
  });

  it('adds a namesake of an existing student once', async () => {
    const gym = await createTestGym(server);
    await gym.addStudent({ displayName: 'Lucas Silva' });
    const rows = await previewRows(gym, NAMESAKES_FILE);
    await postRows(gym, rows).expect(201);

    await postRows(gym, rows).expect(201);

    expect(await listRoster(gym)).toHaveLength(3);
  });
});

describe('a refused save', () => {
  it("saves no row when one has another gym's belt", async () => {
    const [gym, otherGym] = [
      await createTestGym(server),
      await createTestGym(server),
    ];

    const { body } = await postRows(gym, [
      gym.buildStudent(),
      gym.buildStudent({
        displayName: 'Ana Paz',
        beltId: otherGym.belts[0].id,
      }),
    ]).expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual(['rows.1.beltId']);
    expect(await listRoster(gym)).toEqual([]);
  });

  it("does not change another gym's student", async () => {
    const [gym, otherGym] = [
      await createTestGym(server),
      await createTestGym(server),
    ];
    const student = await otherGym.addStudent();

    await postRows(gym, [
      gym.buildStudent({ studentId: student.id, displayName: 'Ana Paz' }),
    ]).expect(404);

    expect(await otherGym.getStudent(student.id)).toEqual(student);
  });
});

describe('limits', () => {
  const FULL_ROSTER_FILE = Array.from(
    { length: LIMITS.studentsPerGymMax },
    (_item, index) => `${'李'.repeat(35)} ${index}`,
  ).join('\n');

  it('saves 5,000 students with the longest names in one request', async () => {
    const gym = await createTestGym(server);

    const { addedCount } = await importFile(gym, FULL_ROSTER_FILE);

    expect(addedCount).toBe(LIMITS.studentsPerGymMax);
  });

  it('refuses an import that takes the gym past 5,000 students', async () => {
    const gym = await createTestGym(server);
    await gym.addStudent();

    const { body } = await postRows(
      gym,
      await previewRows(gym, FULL_ROSTER_FILE),
    ).expect(409);

    expect(body).toMatchObject({
      code: 'limit_exceeded',
      details: { limit: 5000 },
    });
  });

  it('refuses a file past 2 MB and names the limit', async () => {
    const gym = await createTestGym(server);
    const file = Buffer.alloc(LIMITS.importFileMaxBytes + 1, 'a');

    const { body } = await postPreview(gym, file).expect(413);

    expect(body.details.limit).toBe(LIMITS.importFileMaxBytes);
  });
});

it.each(['columnRoles=name,email', 'rankMappings={', 'headerRow=-1'])(
  'names the invalid parameter in ?%s',
  async query => {
    const gym = await createTestGym(server);

    const { body } = await postPreview(gym, 'Erin Walsh', `?${query}`).expect(
      400,
    );

    expect(body.message).toContain(query.split('=')[0]);
  },
);

it('names the cause when the gym has no belts', async () => {
  const { api, path } = await createUnconfiguredGym(server);

  const { body } = await api
    .post(`${path}/student-imports/preview`)
    .type('application/octet-stream')
    .send(Buffer.from('Erin Walsh'))
    .expect(400);

  expect(body.details.reason).toBe('ladder_empty');
});
