import { readFile } from 'node:fs/promises';
import {
  chooseFile,
  openAttendanceExport,
  openImportSheet,
} from '../support/import-actions';
import {
  chooseFieldOption,
  expect,
  getButton,
  getDialog,
  goOffline,
  goOnline,
  openStaffTab,
  pickValue,
  signIn,
  test,
} from '../support/screenshots';

const ROSTER_FILE = `Name,Email,Rank,Att. Since Test,Att. Total,Status
Aaron Whitfield,aaron@example.com,Blue Belt - 2 stripes,8,212,member
Adriana Costa,adriana@example.com,Purple Belt 1 Stripe,3,540,member
Aiko Tanaka,aiko@example.com,White Belt 3 Stripes,6,66,member
Maximiliana Featherstonehaugh-Cholmondel,,Brown Belt - 4 stripes,200,900,frozen
Beatriz Lima,,Black,3,1400,member
李明,,White,1,1,member
Ben Halloran,,Navy,10,140,member
Camille Dubois,,Navy 2 stripes,4,160,member
Diego Ramos,,8th Kyu,2,12,member
Erin Walsh,,Purple,0,300,member
Farid Haddad,,White 2 stripes,9,40,canceled
Grace Kim,,White,0,0,member
Lucas Silva,,Blue 1 stripe,5,120,member
Lucas Silva,,White 1 stripe,2,14,member
Maya Patel,,White,2,2,member
Maya Patel,,White,2,2,member
Noah Berg,,Blue,many,120,member
,,White,1,1,member
Olivia Hart,,White,1,1,lead`;

test('choosing a list', async ({ page, gym, capture }) => {
  await openImportSheet(page, gym);
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await capture('import-source');

  await chooseFile(page, '%PDF-1.7', 'members.pdf');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('import-file-error');

  await page
    .getByLabel('Or paste a list of names')
    .fill('Walsh, Erin\nJoão Silva\nAiko Tanaka');
  await capture('import-pasted');

  await page.route('**/student-imports/preview*', () => {});
  await getButton(page, 'Preview the list').tap();
  await expect(page.getByText('Reading your list…')).toBeVisible();
  await capture('import-reading');
});

test('importing while offline', async ({ page, gym, capture }) => {
  await openImportSheet(page, gym);
  await goOffline(page);
  await expect(
    page.getByText("You're offline. This needs a connection."),
  ).toBeVisible();
  await capture('import-offline');
});

test('unknown columns', async ({ page, gym, capture }) => {
  await openImportSheet(page, gym);
  await chooseFile(
    page,
    'Erin Walsh;Blue;2\nAna Paz;White;0\nTom Lee;Purple;1',
  );
  await expect(getButton(page, 'Continue')).toBeVisible();
  await capture('import-columns-unknown');

  await page.getByRole('button', { name: /^Column 1/ }).tap();
  await expect(page.getByRole('radio', { name: 'Full name' })).toBeVisible();
  await capture('import-column-role');
});

test('a workbook with two rosters', async ({ page, gym, capture }) => {
  await openImportSheet(page, gym);
  await chooseFile(
    page,
    await readFile('e2e/fixtures/two-rosters.xlsx'),
    'rosters.xlsx',
  );
  await expect(page.getByRole('radio', { name: 'Kids' })).toBeVisible();
  await capture('import-sheets');
});

test('a list with nothing new', async ({ page, gym, capture }) => {
  await gym.addStudents(['Erin Walsh', 'Ana Paz']);
  await openImportSheet(page, gym);
  await chooseFile(page, 'Name\nErin Walsh\nAna Paz');
  await expect(
    page.getByText('2 students are already up to date.'),
  ).toBeVisible();
  await capture('import-review-unchanged');
});

test('a full import', async ({ page, gym, capture }) => {
  await gym.addStudents([
    {
      displayName: 'Erin Walsh',
      beltName: 'Blue',
      stripes: 4,
      classesSinceLastAward: 31,
    },
    { displayName: 'Farid Haddad', stripes: 2, classesSinceLastAward: 7 },
    'Grace Kim',
    { displayName: 'Lucas Silva', beltName: 'Blue' },
  ]);
  await openImportSheet(page, gym);
  await chooseFile(page, ROSTER_FILE);
  await chooseFieldOption(page, 'Navy', 'Blue');
  await capture('import-ranks');

  await getButton(page, 'Continue').tap();
  await page.getByRole('radio', { name: 'Update this student' }).first().tap();
  await capture('import-namesakes');

  await getButton(page, 'Continue').tap();
  await expect(page.getByText('Aaron Whitfield')).toBeVisible();
  await capture('import-review-new');
  await page.getByRole('radio', { name: /Updated/ }).tap();
  await capture('import-review-updated');
  await page.getByRole('radio', { name: /Skipped/ }).tap();
  await capture('import-review-skipped');

  await getButton(page, 'Columns').tap();
  await capture('import-columns');
  for (const title of ['Check the columns', 'Match the ranks', 'Same names']) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await getButton(page, 'Continue').tap();
  }

  const saveButton = getDialog(page).getByRole('button', {
    name: /^Import \d+/,
  });
  await expect(saveButton).toBeVisible();
  await goOffline(page);
  await saveButton.tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('import-save-error');
  await goOnline(page);

  await page.route('**/student-imports', async route => {
    await capture('import-saving');
    await route.continue();
  });
  await saveButton.tap();
  await expect(page.getByText('Your students are in')).toBeVisible();
  await capture('import-done');
});

test('exporting students', async ({ page, gym, capture }) => {
  await gym.addStudents(['Erin Walsh', 'Ana Paz']);
  await signIn(page, gym.owner);
  await openStaffTab(page, 'Students');
  await getButton(page, 'Export').tap();
  await capture('export-students');

  await goOffline(page);
  await getButton(getDialog(page), 'Export').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('export-students-error');
});

test('exporting attendance', async ({ page, gym, capture }) => {
  await openAttendanceExport(page, gym);
  await capture('export-attendance');

  await pickValue(page, 'To', '2026-12-01');
  await goOffline(page);
  await expect(
    page.getByText("You're offline. This needs a connection."),
  ).toBeVisible();
  await capture('export-attendance-invalid-offline');
});
