import type { Page } from '@playwright/test';
import { SAMPLE_BELTS } from '../../dev/sample-gym/belts';
import { buildStudentNames } from '../../dev/sample-gym/names';
import {
  chooseOption,
  expect,
  goOffline,
  tapButton,
  tapDialogButton,
  test,
} from '../support/screenshots';
import {
  getStudentRow,
  getStudentRows,
  openProgress,
  openStudents,
  returnToList,
} from '../support/student-actions';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Ode';

function waitForHeatmap(page: Page) {
  return expect(
    page.getByRole('img', { name: /^Attendance calendar/ }),
  ).toBeAttached();
}

test('the lists of a full gym', async ({ page, sampleGym, capture }) => {
  await openStudents(page, sampleGym);
  await expect(getStudentRows(page).first()).toBeVisible();
  await capture('students-list');

  await chooseOption(page, /^Absent/);
  await capture('students-absent');
  await chooseOption(page, 'Inactive');
  await capture('students-inactive');
  await getStudentRows(page).first().tap();
  await waitForHeatmap(page);
  await capture('students-progress-inactive');
  await returnToList(page);

  await chooseOption(page, /^Ready/);
  await capture('students-ready');
  await tapButton(page, 'Award several');
  await page.getByRole('checkbox').nth(1).tap();
  await page.getByRole('checkbox').nth(2).tap();
  await capture('students-grading');
  await tapDialogButton(page, 'Award 2 students');
  await capture('students-grading-confirm');
});

test('progress and awards', async ({ page, sampleGym, capture }) => {
  await openStudents(page, sampleGym);
  await getStudentRows(page).nth(2).tap();
  await waitForHeatmap(page);
  await capture('students-progress');

  await tapButton(page, 'Award stripe');
  await capture('students-award-stripe');
  await tapDialogButton(page, 'Cancel');
  await tapButton(page, 'Award belt');
  await capture('students-award-belt');
  await tapDialogButton(page, /^New belt/);
  await capture('students-belt-picker');
  await chooseOption(page, 'Brown');
  await tapDialogButton(page, 'Award belt');
  await expect(
    page.getByText('Brown belt awarded', { exact: true }),
  ).toBeAttached();
  await page
    .getByText('History', { exact: true })
    .evaluate(heading => heading.scrollIntoView());
  await capture('students-history');
  await tapButton(page, 'Revert');
  await capture('students-revert');
  await tapDialogButton(page, 'Cancel');

  await tapButton(page, 'Edit');
  await capture('students-edit');
  await tapDialogButton(page, 'Delete student');
  await capture('students-delete');
});

test('from no student to one', async ({ page, gym, capture }) => {
  await openStudents(page, gym);
  await capture('students-empty');

  await tapButton(page, 'Add a student');
  await capture('students-add');
  await page.getByLabel('Classes since the last award').fill('7.5');
  await tapDialogButton(page, 'Save');
  await expect(page.getByText('Fill this in')).toBeVisible();
  await capture('students-add-errors');

  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await nameField.fill('Lucas Silva');
  await page.getByLabel('Classes since the last award').fill('7');
  await tapDialogButton(page, 'Save and add another');
  await expect(nameField).toHaveValue('');
  await nameField.fill('lucas silva');
  await capture('students-add-namesake');
  await tapDialogButton(page, 'Close');
  await tapDialogButton(page, 'Discard');
  await capture('students-one');

  await chooseOption(page, 'Ready');
  await capture('students-ready-empty');
  await chooseOption(page, 'Absent');
  await capture('students-absent-empty');
  await page.getByLabel(/^Search/).fill('Lucas');
  await capture('students-no-match');
});

test('unusual names and belts', async ({ page, emptyGym: gym, capture }) => {
  await gym.saveSetup({ belts: SAMPLE_BELTS });
  await gym.addSlot();
  await gym.addStudents([
    {
      displayName: LONG_NAME,
      beltName: 'Black',
      stripes: 2,
      classesSinceLastAward: 137,
    },
    {
      displayName: '山田 太郎',
      beltName: 'Grey-White',
      stripes: 3,
      classesSinceLastAward: 14,
    },
    { displayName: 'Дмитрий Волков', beltName: 'Black', stripes: 4 },
    { displayName: 'محمد الأحمد', beltName: 'Purple', stripes: 4 },
    { displayName: 'Nguyễn Thị Hằng', beltName: 'Yellow' },
  ]);
  await openStudents(page, gym);
  await capture('students-unusual-names');

  for (const [displayName, name] of [
    [LONG_NAME, 'students-progress-200-classes'],
    ['山田 太郎', 'students-progress-two-colour-belt'],
    ['Дмитрий Волков', 'students-progress-highest-rank'],
  ] as const) {
    await getStudentRow(page, displayName).tap();
    await waitForHeatmap(page);
    await capture(name);
    await returnToList(page);
  }
});

test('5,000 students', async ({ page, gym, capture }) => {
  const rows = buildStudentNames(5000).map((displayName, index) => ({
    displayName,
    beltId: gym.belts[index % 3]?.id,
    stripes: (index % 7) % 5,
    classesSinceLastAward: index % 12,
    active: true,
  }));
  await gym.sendGymRequest('POST', '/student-imports', { rows });
  await openStudents(page, gym);
  await expect(page.getByLabel('Search 5,000 students')).toBeVisible();
  await capture('students-5000');
});

test('progress while loading', async ({ page, gym, capture }) => {
  await gym.addStudent({ classesSinceLastAward: 4 });
  await page.route(/\/students\/.+\/(history|attendance)/, () => {});
  await openProgress(page, gym, 'Erin Walsh');
  await capture('students-progress-loading');
});

test('progress after a server error, and offline', async ({
  page,
  gym,
  capture,
}) => {
  await gym.addStudent({ classesSinceLastAward: 4 });
  await page.route(/\/students\/.+\/(history|attendance)/, route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'Internal error' },
    }),
  );
  await openProgress(page, gym, 'Erin Walsh');
  await expect(page.getByText("This couldn't be loaded")).toBeAttached();
  await capture('students-progress-error');

  await page.unrouteAll();
  await goOffline(page);
  for (const retryButton of await page
    .getByRole('button', { name: 'Try again' })
    .all()) {
    await retryButton.tap();
  }
  await capture('students-progress-offline');
  await tapButton(page, 'Edit');
  await chooseOption(page, '2');
  await tapDialogButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('students-edit-offline');
});
