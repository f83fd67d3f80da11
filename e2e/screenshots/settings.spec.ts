import {
  expect,
  getHeading,
  getStudentTile,
  goOffline,
  openStaffTab,
  restartApp,
  signIn,
  tapButton,
  test,
} from '../support/screenshots';
import { openSetting, refuseCheckIns } from '../support/settings-actions';

test('account and device', async ({ page, gym, capture }) => {
  await signIn(page, gym.owner);
  await openStaffTab(page, 'Settings');
  await capture('settings-menu');

  for (const [title, name] of [
    ['Single-app lock', 'lock-ios'],
    ['Sync', 'sync'],
    ['Theme', 'theme'],
    ['Language', 'language'],
    ['Account', 'account'],
  ] as const) {
    await openSetting(page, title);
    await expect(getHeading(page, title)).toBeVisible();
    await capture(`settings-${name}`);
  }

  await tapButton(page, 'Change password');
  await tapButton(page, 'Save password');
  await expect(page.getByText('Enter the password')).toBeVisible();
  await capture('settings-change-password');
  await tapButton(page, 'Close');

  await openSetting(page, 'Device name');
  await capture('settings-device-name');
  await tapButton(page, 'Cancel');

  await openSetting(page, 'Staff PIN');
  await capture('settings-staff-pin');
});

test.describe('on Android', () => {
  test.use({ userAgent: 'Mozilla/5.0 (Linux; Android 15)' });

  test('single-app lock', async ({ page, gym, capture }) => {
    await signIn(page, gym.owner);
    await openSetting(page, 'Single-app lock');
    await capture('settings-lock-android');

    await page.evaluate(() =>
      localStorage.setItem('system/isProvisioned', 'true'),
    );
    await tapButton(page, 'Start the lock');
    await expect(page.getByText("Students can't leave BowIn.")).toBeVisible();
    await capture('settings-lock-android-full');
  });
});

test('sync problems', async ({ page, gym, clock, capture }) => {
  const longName = 'Maria Fernanda de Albuquerque Cavalcanti';
  await gym.addStudents([longName, 'Erin Walsh']);
  await signIn(page, gym.owner);
  const acceptCheckIns = await refuseCheckIns(page);
  const refusal = page.waitForResponse('**/api/checkins');
  await getStudentTile(page, longName).tap();
  await refusal;
  await acceptCheckIns();
  await page.clock.fastForward(10 * 60_000);
  await restartApp(page);
  await expect(page.getByText(/clock is wrong/)).toBeVisible();
  await goOffline(page);
  await getStudentTile(page, 'Erin Walsh').tap();
  await clock.runFor(7000);

  await openSetting(page, 'Sync');
  await page.getByRole('button', { name: 'Dismiss' }).scrollIntoViewIfNeeded();
  await capture('settings-sync-problems');

  await tapButton(page, 'Dismiss');
  await capture('settings-dismiss-check-in');
  await tapButton(page, 'Cancel');

  await openSetting(page, 'Instructors');
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  await capture('settings-instructors-offline');

  await openSetting(page, 'Sign out');
  await capture('settings-sign-out');
});

test('staff and devices', async ({ page, gym, capture }) => {
  await gym.addInstructor();
  await signIn(page, gym.owner);
  await openSetting(page, 'Instructors');
  await expect(page.getByText('You', { exact: true })).toBeVisible();
  await capture('settings-instructors');

  await tapButton(page, 'Add instructor');
  await capture('settings-add-instructor');
  await tapButton(page, 'Close');

  await tapButton(page, /^Reset the password of/);
  await capture('settings-reset-password');
  await tapButton(page, 'Close');

  await tapButton(page, /^Remove /);
  await capture('settings-remove-instructor');
  await tapButton(page, 'Cancel');

  await openSetting(page, 'Devices');
  await expect(page.getByText(/Last seen/).first()).toBeVisible();
  await capture('settings-devices');

  await tapButton(page, /^Revoke /);
  await capture('settings-revoke-device');
});
