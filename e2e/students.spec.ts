import type { Page } from '@playwright/test';
import { addDays } from '../src/utils/gym-time';
import {
  chooseOption,
  expect,
  expectAccessible,
  getSessionId,
  getStudentTile,
  openStaffTab,
  sendPushMessage,
  tapButton,
  tapDialogButton,
  test,
  TODAY,
} from './support';
import {
  getStudentRow,
  getStudentRows,
  openProgress,
  openStudents,
} from './support/student-actions';

function getNameField(page: Page) {
  return page.getByRole('textbox', { name: 'Name', exact: true });
}

test('adds the first student with a rank and a starting class count', async ({
  page,
  gym,
}) => {
  await openStudents(page, gym);
  await expect(
    page.getByText('No students yet – add your first'),
  ).toBeVisible();

  await tapButton(page, 'Add a student');
  await getNameField(page).fill('Erin Walsh');
  await tapDialogButton(page, 'Belt, White');
  await chooseOption(page, 'Blue');
  await chooseOption(page, '2');
  await page.getByLabel('Classes since the last award').fill('7');
  await expectAccessible(page);
  await tapDialogButton(page, 'Save');

  await expect(getStudentRow(page, 'Erin Walsh')).toHaveAccessibleName(
    'Erin Walsh 7 of 10 classes Blue belt · 2 stripes',
  );
  await expectAccessible(page);
});

test(
  'adds one student after another without leaving the form',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await openStudents(page, gym);
    await tapButton(page, 'Add');

    await getNameField(page).fill('Erin Walsh');
    await tapDialogButton(page, 'Save and add another');
    await expect(getNameField(page)).toHaveValue('');
    await expect(getNameField(page)).toBeFocused();
    await getNameField(page).fill('Maya Chen');
    await tapDialogButton(page, 'Save');

    await expect(getStudentRows(page)).toHaveText([
      /^Erin Walsh/,
      /^Maya Chen/,
    ]);
  },
);

test(
  'two students named Lucas Silva get two tiles and separate counts',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await gym.addStudent({
      displayName: 'Lucas Silva',
      beltName: 'Blue',
      classesSinceLastAward: 5,
    });
    await openStudents(page, gym);
    await tapButton(page, 'Add');
    await getNameField(page).fill('Lucas Silva');
    await expect(page.getByText(/Add an initial/)).toBeVisible();
    await tapDialogButton(page, 'Save');
    await tapButton(page, 'Back to kiosk');
    await expect(getStudentTile(page, 'Lucas Silva')).toHaveCount(2);

    await getStudentTile(page, 'Lucas Silva, White belt').tap();

    await expect(page.getByText('9 classes to your next stripe')).toBeVisible();
    await expect
      .poll(async () => {
        const { students } = await gym.getSnapshot();
        return students.map(student => student.classesSinceLastAward).sort();
      })
      .toEqual([1, 5]);
  },
);

test(
  'an open edit form does not overwrite a check-in',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    const student = await gym.addStudent({ classesSinceLastAward: 7 });
    await openProgress(page, gym, 'Erin Walsh');
    await tapButton(page, 'Edit');
    await getNameField(page).fill('Erin W. Walsh');
    await gym.addCheckIn(student.id, gym.sessionId);
    await sendPushMessage(page);
    await expect(page.getByText('8 of 10 classes')).toBeAttached();

    await tapDialogButton(page, 'Save');

    await expect
      .poll(() => gym.findStudent('Erin W. Walsh'))
      .toMatchObject({ classesSinceLastAward: 8 });
  },
);

test(
  'a deactivated student leaves the kiosk',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await gym.addStudents(['Erin Walsh', 'Maya Chen']);
    await openProgress(page, gym, 'Erin Walsh');

    await tapButton(page, 'Edit');
    await page.getByRole('switch', { name: /^Active/ }).tap();
    await tapDialogButton(page, 'Save');
    await tapButton(page, 'Back to kiosk');

    await expect(getStudentTile(page, 'Maya Chen')).toBeVisible();
    await expect(getStudentTile(page, 'Erin Walsh')).toBeHidden();
  },
);

test(
  'a search leads to an inactive student, who can be reactivated',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await gym.addStudents([
      'Maya Chen',
      { displayName: 'João Lima', active: false },
    ]);
    await openStudents(page, gym);

    await page.getByLabel('Search 1 student').fill('joao');
    await tapButton(page, 'Show 1 inactive student');
    await getStudentRow(page, 'João Lima').tap();
    await tapButton(page, 'Reactivate');

    await expect
      .poll(() => gym.findStudent('João Lima'))
      .toMatchObject({ active: true });
  },
);

test('a past class keeps the check-in of a deleted student', async ({
  page,
  gym,
}) => {
  for (const student of await gym.addStudents(['Erin Walsh', 'Maya Chen'])) {
    await gym.addCheckIn(student.id, gym.sessionId);
  }
  await openProgress(page, gym, 'Erin Walsh');

  await tapButton(page, 'Edit');
  await tapDialogButton(page, 'Delete student');
  await expect(page.getByText('Delete Erin Walsh?')).toBeVisible();
  await tapDialogButton(page, 'Delete');

  await expect(getStudentRows(page)).toHaveText([/^Maya Chen/]);
  expect(await gym.listCheckedInNames(gym.sessionId)).toEqual([
    'Maya Chen',
    null,
  ]);
  await openStaffTab(page, 'Attendance');
  await expect(page.getByText('Deleted student')).toBeVisible();
});

test(
  'the history pages back to the first class',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    const student = await gym.addStudent();
    for (let weekIndex = 1; weekIndex <= 22; weekIndex += 1) {
      const date = addDays(TODAY, -7 * weekIndex);
      await gym.addCheckIn(
        student.id,
        getSessionId(gym.slot, date),
        `${date}T17:00:00Z`,
      );
    }
    await openProgress(page, gym, 'Erin Walsh');
    await expect(page.getByText('22 classes · 1 a week')).toBeVisible();

    await page.getByRole('button', { name: 'Show earlier' }).tap();

    await expect(page.getByText('10 Aug 2026, 18:00')).toBeAttached();
    await expect(
      page.getByRole('button', { name: 'Show earlier' }),
    ).toBeHidden();
  },
);

test(
  'Absent lists the longest absence first, and no newcomer',
  { tag: '@phone' },
  async ({ page, gym, clock }) => {
    for (const [displayName, date] of [
      ['Ana Costa', '2026-12-21'],
      ['Ben Reid', '2026-11-30'],
      ['Cara Doyle', '2027-01-04'],
    ]) {
      await clock.setGymTime('18:00', date);
      const student = await gym.addStudent({ displayName });
      await gym.addCheckIn(student.id, getSessionId(gym.slot, date));
    }
    await clock.setGymTime('17:50');
    await gym.addStudent({ displayName: 'Dev Patel' });
    await openStudents(page, gym);

    await chooseOption(page, 'Absent 2');

    await expect(getStudentRows(page)).toHaveText([
      /^Ben ReidLast class 30 Nov 2026.*42 days/,
      /^Ana CostaLast class 21 Dec 2026.*21 days/,
    ]);
    await expectAccessible(page);
  },
);

test(
  'the history shows a removed check-in and a corrected rank',
  { tag: '@phone' },
  async ({ page, gym }) => {
    const student = await gym.addStudent({ stripes: 1 });
    const checkIn = await gym.addCheckIn(student.id, gym.sessionId);
    await gym.sendRequest('POST', `/checkins/${checkIn.id}/remove`, {
      reason: 'Only watched',
    });
    await gym.sendGymRequest('PATCH', `/students/${student.id}`, {
      stripes: 2,
    });

    await openProgress(page, gym, 'Erin Walsh');

    await expect(page.getByText(/removed by .+: Only watched$/)).toBeVisible();
    await expect(
      page.getByText('Corrected to White belt · 2 stripes'),
    ).toBeVisible();
    await expect(page.getByText(/was White belt · 1 stripe$/)).toBeVisible();
  },
);
