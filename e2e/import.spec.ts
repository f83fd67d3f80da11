import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  chooseFieldOption,
  expect,
  expectAccessible,
  getButton,
  getStudentTile,
  goOffline,
  goOnline,
  type GymClient,
  returnToKiosk,
  test,
} from './support';
import { chooseFile, openImportSheet } from './support/import-actions';

async function confirmImport(page: Page, buttonLabel: string) {
  await getButton(page, buttonLabel).tap();
  await expect(page.getByText('Your students are in')).toBeVisible();
}

async function listRanks(gym: GymClient) {
  const { students, belts } = await gym.getSnapshot();
  return students
    .map(({ displayName, beltId, stripes }) => {
      const belt = belts.find(({ id }) => id === beltId);
      return `${displayName}: ${belt?.name} ${stripes}`;
    })
    .sort();
}

test('a 300-student file becomes kiosk tiles that keep their progress', async ({
  page,
  gym,
}) => {
  const lines = [
    'Last Name;First Name;Email;Rank;Att. Since Test;Att. Total',
    'Núñez;Aarón;aaron@example.com;Blue Belt - 2 stripes;7;212',
    ...Array.from(
      { length: 299 },
      (_item, index) => `Number ${index};Student;;White;1;1`,
    ),
  ];
  await openImportSheet(page, gym);
  await expectAccessible(page);

  await chooseFile(page, Buffer.from(lines.join('\r\n'), 'latin1'));
  await expect(
    page.getByText('Blue belt · 2 stripes · 7 classes'),
  ).toBeVisible();
  await expectAccessible(page);
  await confirmImport(page, 'Import 300 students');
  await expectAccessible(page);
  await getButton(page, 'Done').tap();
  await returnToKiosk(page);
  await getStudentTile(page, 'Aarón Núñez').tap();

  await expect(page.getByText('2 classes to your next stripe')).toBeVisible();
  expect((await gym.getSnapshot()).students).toHaveLength(300);
});

test(
  'the review names the columns that are left out',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await openImportSheet(page, gym);

    await chooseFile(
      page,
      'Name,Belt,Classes,Email\nErin Walsh,Blue,7,erin@example.com',
    );

    await expect(
      page.getByText(/^Not imported: Classes, Email\./),
    ).toBeVisible();
  },
);

test(
  'a pasted list is saved only when staff confirm',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await openImportSheet(page, gym);
    await page.getByLabel('Or paste a list of names').fill('Silva, João\n李明');
    await getButton(page, 'Preview the list').tap();
    await expect(getButton(page, 'Import 2 students')).toBeVisible();
    expect(await listRanks(gym)).toEqual([]);

    await confirmImport(page, 'Import 2 students');

    expect(await listRanks(gym)).toEqual([
      'João Silva: White 0',
      '李明: White 0',
    ]);
  },
);

test(
  'staff say which column is which when the titles are unknown',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await openImportSheet(page, gym);
    await chooseFile(page, 'Gürtel;Kämpfer\nBlue;Erin Walsh');
    await expect(
      page.getByText("Choose the column that holds the students' names."),
    ).toBeVisible();
    await expectAccessible(page);

    await page
      .getByRole('switch', { name: 'Row 1 holds the column titles' })
      .tap();
    await chooseFieldOption(page, 'Kämpfer', 'Full name');
    await chooseFieldOption(page, 'Gürtel', 'Belt');
    await getButton(page, 'Continue').tap();
    await confirmImport(page, 'Import 1 student');

    expect(await listRanks(gym)).toEqual(['Erin Walsh: Blue 0']);
  },
);

test(
  'an unknown rank is mapped once for all its rows',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await openImportSheet(page, gym);
    await chooseFile(
      page,
      'Name,Rank\nAna Paz,Navy 1 stripe\nTom Lee,navy belt',
    );
    await expect(
      page.getByText('2 rows are skipped unless you choose a belt'),
    ).toBeVisible();
    await expectAccessible(page);

    await chooseFieldOption(page, 'Navy', 'Blue');
    await getButton(page, 'Continue').tap();
    await confirmImport(page, 'Import 2 students');

    expect(await listRanks(gym)).toEqual([
      'Ana Paz: Blue 1',
      'Tom Lee: Blue 0',
    ]);
  },
);

test(
  'staff decide which of two namesake rows is their student',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await gym.addStudent({ displayName: 'Lucas Silva' });
    await openImportSheet(page, gym);
    await chooseFile(page, 'Name,Belt\nLucas Silva,Brown\nLucas Silva,Blue');
    const firstRow = page.getByRole('radiogroup', {
      name: 'Lucas Silva, row 2',
    });
    const secondRow = page.getByRole('radiogroup', {
      name: 'Lucas Silva, row 3',
    });

    await firstRow.getByRole('radio', { name: 'Add as a new student' }).tap();
    await secondRow.getByRole('radio', { name: 'Update this student' }).tap();
    await expectAccessible(page);
    await getButton(page, 'Continue').tap();
    await confirmImport(page, 'Import 2 students');

    expect(await listRanks(gym)).toEqual([
      'Lucas Silva: Blue 0',
      'Lucas Silva: Brown 0',
    ]);
  },
);

test(
  'a skipped row is listed with its reason',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await openImportSheet(page, gym);
    await chooseFile(page, 'Name,Stripes\nAna Paz,1\nTom Lee,many');

    await page.getByRole('radio', { name: '1 Skipped' }).tap();

    await expect(
      page.getByText("“many” isn't a number of stripes"),
    ).toBeVisible();
  },
);

test(
  'an unreadable file gets a message that names the cause',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await openImportSheet(page, gym);

    await chooseFile(page, 'Name\nAna Paz\n"Tom Lee');

    await expect(page.getByRole('alert')).toContainText(
      'Row 3 has a quotation mark with no partner',
    );
  },
);

test(
  'a file past the limit is refused with the limit',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await openImportSheet(page, gym);

    await chooseFile(page, Buffer.alloc(3_000_000, 'a'));

    await expect(page.getByRole('alert')).toContainText('larger than 2 MB');
  },
);

test(
  'staff choose between the roster sheets of a workbook',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await openImportSheet(page, gym);
    await chooseFile(
      page,
      await readFile('e2e/fixtures/two-rosters.xlsx'),
      'rosters.xlsx',
    );

    await page.getByRole('radio', { name: 'Kids' }).tap();
    await expect(page.getByText('Inés Núñez')).toBeVisible();
    await getButton(page, 'Continue').tap();
    await confirmImport(page, 'Import 1 student');

    expect(await listRanks(gym)).toEqual(['Inés Núñez: White 3']);
  },
);

test(
  'an import that fails offline is saved by a second try',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await openImportSheet(page, gym);
    await chooseFile(page, 'Name\nAna Paz');
    await expect(getButton(page, 'Import 1 student')).toBeVisible();
    await goOffline(page);
    await getButton(page, 'Import 1 student').tap();
    await expect(page.getByRole('alert')).toContainText(
      "Can't reach the server",
    );

    await goOnline(page);
    await confirmImport(page, 'Import 1 student');

    expect(await listRanks(gym)).toEqual(['Ana Paz: White 0']);
  },
);

test(
  'the preview is renewed when its student was deleted elsewhere',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    const student = await gym.addStudent({ displayName: 'Ana Paz' });
    await openImportSheet(page, gym);
    await chooseFile(page, 'Name,Belt\nAna Paz,Blue');
    await expect(page.getByRole('radio', { name: '1 Updated' })).toBeVisible();
    await gym.sendGymRequest('DELETE', `/students/${student.id}`);

    await getButton(page, 'Import 1 student').tap();

    await expect(page.getByRole('alert')).toContainText('Nothing was saved');
    await expect(page.getByRole('radio', { name: '1 New' })).toBeVisible();
  },
);
