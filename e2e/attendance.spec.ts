import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  getButton,
  getSessionId,
  getStudentTile,
  goOffline,
  goOnline,
  openStaffTab,
  pickValue,
  signIn,
  test,
} from './support';
import { checkIn } from './support/kiosk-actions';

const THREE_NAMES = ['Aiko Tanaka', 'Ben Halloran', 'Chloe Park'];

function getRemoveButtons(page: Page) {
  return page.getByRole('button', { name: /^Remove / });
}

test('lists three offline check-ins once the network has returned', async ({
  page,
  gym,
  clock,
}) => {
  await gym.addStudents(THREE_NAMES);
  await signIn(page, gym.owner);
  await expect(page.getByTestId('student-tile')).toHaveCount(3);
  await goOffline(page);
  await checkIn(page, clock, THREE_NAMES);
  await clock.fastForward(10_000);
  await expect(page.getByText('3 pending')).toBeVisible();

  await goOnline(page);
  await expect(page.getByText(/pending/)).toBeHidden();
  await openStaffTab(page, 'Attendance');

  await expect(getRemoveButtons(page)).toHaveCount(3);
  await expectAccessible(page);
});

test('lists one check-in after two offline devices took the same student', async ({
  page,
  gym,
  clock,
  openDevice,
}) => {
  await gym.addStudent({ displayName: 'Erin Walsh' });
  const devices = [page, await openDevice()];
  for (const device of devices) {
    await signIn(device, gym.owner);
    await expect(getStudentTile(device, 'Erin Walsh')).toBeVisible();
    await goOffline(device);
    await checkIn(device, clock, ['Erin Walsh']);
  }
  await clock.fastForward(10_000);

  for (const device of devices) {
    await expect(device.getByText('1 pending')).toBeVisible();
    await goOnline(device);
    await expect(device.getByText(/pending/)).toBeHidden();
  }
  await openStaffTab(page, 'Attendance');

  await expect(getRemoveButtons(page)).toHaveCount(1);
  expect(await gym.listCheckedInNames(gym.sessionId)).toEqual(['Erin Walsh']);
});

test(
  "marks this device's unsent check-in",
  { tag: '@phone' },
  async ({ page, gym, clock }) => {
    await gym.addStudent({ displayName: 'Erin Walsh' });
    await signIn(page, gym.owner);
    await expect(getStudentTile(page, 'Erin Walsh')).toBeVisible();
    await goOffline(page);
    await checkIn(page, clock, ['Erin Walsh']);

    await openStaffTab(page, 'Attendance');

    await expect(page.getByText('17:50 · waiting to sync')).toBeVisible();
  },
);

test('adds two students to a past session that nobody tapped into', async ({
  page,
  gym,
}) => {
  await gym.addStudents(THREE_NAMES);
  await signIn(page, gym.owner);
  await openStaffTab(page, 'Attendance');
  await getButton(page, 'Earlier week').tap();
  await page.getByRole('button', { name: /^Adults BJJ/ }).tap();

  await getButton(page, 'Add check-in').tap();
  await page.getByRole('checkbox', { name: 'Aiko Tanaka' }).tap();
  await page.getByRole('checkbox', { name: 'Chloe Park' }).tap();
  await expectAccessible(page);
  await getButton(page, 'Add 2 students').tap();

  await expect(page.getByText('18:00 · added by staff')).toHaveCount(2);
  expect(
    await gym.listCheckedInNames(getSessionId(gym.slot, '2027-01-04')),
  ).toEqual(['Aiko Tanaka', 'Chloe Park']);
});

test.describe('with one check-in', () => {
  test.beforeEach(async ({ page, gym }) => {
    const student = await gym.addStudent({
      displayName: 'Erin Walsh',
      classesSinceLastAward: 9,
    });
    await gym.addCheckIn(student.id, gym.sessionId);
    await signIn(page, gym.owner);
    await openStaffTab(page, 'Attendance');
  });

  test('shows who removed it and why', async ({ page, gym }) => {
    await getButton(page, 'Remove Erin Walsh').tap();
    await page.getByRole('radio', { name: 'Wrong name' }).tap();
    await expectAccessible(page);
    await getButton(page, 'Remove check-in').tap();

    await expect(
      page.getByText(`Removed by ${gym.owner.displayName}: Wrong name`),
    ).toBeVisible();
    expect(await gym.findStudent('Erin Walsh')).toMatchObject({
      classesSinceLastAward: 9,
    });
  });

  test(
    'refuses a removal with no reason',
    { tag: '@phone' },
    async ({ page }) => {
      await getButton(page, 'Remove Erin Walsh').tap();

      await getButton(page, 'Remove check-in').tap();

      await expect(page.getByRole('alert')).toHaveText('Fill this in');
    },
  );

  test(
    'marks a student who is due a stripe',
    { tag: '@tablet' },
    async ({ page }) => {
      await expect(page.getByText('Stripe due')).toBeVisible();
    },
  );

  test('counts it in the trend', { tag: '@tablet' }, async ({ page }) => {
    await expect(
      page.getByRole('img', { name: /Week of 11 Jan: 1$/ }),
    ).toBeVisible();
  });
});

test(
  "keeps a deleted student's check-in in a past session",
  { tag: '@tablet' },
  async ({ page, gym }) => {
    const student = await gym.addStudent();
    await gym.addCheckIn(
      student.id,
      getSessionId(gym.slot, '2026-11-02'),
      '2026-11-02T17:55:00Z',
    );
    await gym.sendGymRequest('DELETE', `/students/${student.id}`);
    await signIn(page, gym.owner);
    await openStaffTab(page, 'Attendance');

    await page.getByRole('button', { name: 'Go to a date' }).tap();
    await pickValue(page, 'Date', '2026-11-02');
    await getButton(page, 'Show that day').tap();

    await expect(page.getByText('Deleted student')).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Adults BJJ, 18:00–19:00, 1 check-in' }),
    ).toBeVisible();
  },
);
