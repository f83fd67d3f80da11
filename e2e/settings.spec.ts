import type { DeviceList, StaffList } from '../src/types/api';
import {
  enterPin,
  expect,
  expectAccessible,
  getButton,
  getHeading,
  getStudentTile,
  goOffline,
  goOnline,
  type GymClient,
  openPinPad,
  openStaffTab,
  restartApp,
  sendPushMessage,
  signIn,
  STAFF_PIN,
  submitSignIn,
  tapButton,
  test,
} from './support';
import { fillNewPin } from './support/access-actions';
import { openSetting, refuseCheckIns } from './support/settings-actions';

const NEW_PASSWORD = 'a brand new password';

async function listStaffEmails(gym: GymClient) {
  const { staff } = await gym.sendGymRequest<StaffList>('GET', '/staff');
  return staff.map(member => member.email);
}

test('opens every section', async ({ page, gym }) => {
  await signIn(page, gym.owner);

  for (const title of [
    'Account',
    'Single-app lock',
    'Sync',
    'Theme',
    'Language',
    'Instructors',
    'Devices',
  ]) {
    await openSetting(page, title);

    await expect(getHeading(page, title)).toBeVisible();
    await expectAccessible(page);
  }
});

test(
  "changes the account's password",
  { tag: '@phone' },
  async ({ page, gym, openDevice }) => {
    await signIn(page, gym.owner);
    await openSetting(page, 'Account');
    await tapButton(page, 'Change password');
    await page.getByLabel('Current password').fill(gym.owner.password);
    await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
    await page.getByLabel('Repeat the new password').fill(NEW_PASSWORD);

    await tapButton(page, 'Save password');

    await expect(page.getByText('Password changed')).toBeVisible();
    await signIn(await openDevice(), { ...gym.owner, password: NEW_PASSWORD });
  },
);

test(
  'renames the device on the server',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await signIn(page, gym.owner);
    await openSetting(page, 'Device name');
    await page.getByLabel('Device name').fill('Front door');

    await tapButton(page, 'Save');

    await expect(getButton(page, /^Device name/)).toContainText('Front door');
    const { devices } = await gym.sendGymRequest<DeviceList>('GET', '/devices');
    expect(devices.map(device => device.name)).toContain('Front door');
  },
);

test(
  'stops accepting the old PIN after a change',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await signIn(page, gym.owner);
    await openSetting(page, 'Staff PIN');
    await fillNewPin(page, gym.owner.password, '8642');
    await tapButton(page, 'Save new PIN');
    await tapButton(page, 'Back to kiosk');

    await openPinPad(page);
    await enterPin(page, STAFF_PIN);

    await expect(page.getByText('Wrong PIN')).toBeVisible();
  },
);

test(
  'opens Gym Setup with the saved gym',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await signIn(page, gym.owner);

    await openSetting(page, 'Gym and belts');

    await expect(page.getByLabel('Gym name')).toHaveValue('Northside BJJ');
  },
);

test(
  'adds an instructor who can then sign in',
  { tag: '@tablet' },
  async ({ page, gym, openDevice }) => {
    const instructor = {
      email: `sam.${gym.owner.email}`,
      password: NEW_PASSWORD,
    };
    await signIn(page, gym.owner);
    await openSetting(page, 'Instructors');
    await tapButton(page, 'Add instructor');
    await page.getByLabel('Name', { exact: true }).fill('Sam Ortiz');
    await page.getByLabel('Email', { exact: true }).fill(instructor.email);
    await page.getByLabel('Their password').fill(instructor.password);
    await page.getByLabel('Your password').fill(gym.owner.password);
    await expectAccessible(page);

    await tapButton(page, 'Add instructor');

    await expect(getButton(page, 'Remove Sam Ortiz')).toBeVisible();
    await signIn(await openDevice(), instructor);
  },
);

test(
  "resets an instructor's password",
  { tag: '@phone' },
  async ({ page, gym, openDevice }) => {
    const instructor = await gym.addInstructor();
    await signIn(page, gym.owner);
    await openSetting(page, 'Instructors');
    await tapButton(page, /^Reset the password of/);
    await page.getByLabel('Their new password').fill(NEW_PASSWORD);
    await page.getByLabel('Your password').fill(gym.owner.password);

    await tapButton(page, 'Reset password');

    await expect(page.getByText(/Password reset for/)).toBeVisible();
    await signIn(await openDevice(), { ...instructor, password: NEW_PASSWORD });
  },
);

test(
  "removes an instructor only with the owner's password",
  { tag: '@phone' },
  async ({ page, gym }) => {
    const instructor = await gym.addInstructor();
    await signIn(page, gym.owner);
    await openSetting(page, 'Instructors');
    await tapButton(page, /^Remove /);

    await page.getByLabel('Your password').fill('not the password');
    await tapButton(page, 'Remove');
    await expect(page.getByText('Wrong password')).toBeVisible();
    expect(await listStaffEmails(gym)).toContain(instructor.email);

    await page.getByLabel('Your password').fill(gym.owner.password);
    await tapButton(page, 'Remove');
    await expect(page.getByText(instructor.email)).toBeHidden();
    expect(await listStaffEmails(gym)).toEqual([gym.owner.email]);
  },
);

test(
  'revokes another device',
  { tag: '@tablet' },
  async ({ page, gym, openDevice }) => {
    const otherDevice = await openDevice();
    await signIn(otherDevice, gym.owner);
    await signIn(page, gym.owner);
    await openSetting(page, 'Devices');
    await tapButton(page, 'Revoke Browser preview');
    await page.getByLabel('Your password').fill(gym.owner.password);

    await tapButton(page, 'Revoke');

    await expect(page.getByText('Browser preview revoked')).toBeVisible();
    await sendPushMessage(otherDevice);
    await expect(
      otherDevice.getByText(/sign this device in again/),
    ).toBeVisible();
  },
);

test(
  'sends a refused check-in on a retry',
  { tag: '@tablet' },
  async ({ page, gym, clock }) => {
    await gym.addStudents(['Erin Walsh']);
    await signIn(page, gym.owner);
    const acceptCheckIns = await refuseCheckIns(page);
    await getStudentTile(page, 'Erin Walsh').tap();
    await clock.runFor(7000);
    await openSetting(page, 'Sync');
    await expect(page.getByText('Check-in for Erin Walsh')).toBeVisible();
    await expectAccessible(page);
    await acceptCheckIns();

    await tapButton(page, 'Try again');

    await expect
      .poll(() => gym.listCheckedInNames(gym.sessionId))
      .toEqual(['Erin Walsh']);
  },
);

test(
  'keeps an unsent check-in through a sign-out',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await gym.addStudents(['Erin Walsh']);
    await signIn(page, gym.owner);
    await goOffline(page);
    await getStudentTile(page, 'Erin Walsh').tap();
    await restartApp(page);
    await openStaffTab(page, 'Settings');
    await tapButton(page, 'Sign out');
    await expect(page.getByText(/1 check-in hasn't been sent/)).toBeVisible();
    await page.getByRole('dialog').getByLabel('Staff PIN').fill(STAFF_PIN);
    await tapButton(page, 'Sign out');
    await expect(getHeading(page, 'BowIn')).toBeVisible();

    await goOnline(page);
    await submitSignIn(page, gym.owner);

    await expect
      .poll(() => gym.listCheckedInNames(gym.sessionId))
      .toEqual(['Erin Walsh']);
  },
);
