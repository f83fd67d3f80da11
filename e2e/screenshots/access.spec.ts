import {
  enterWrongPins,
  fillNewPin,
  revokeAllDevices,
} from '../support/access-actions';
import {
  enterPin,
  expect,
  getHeading,
  goOffline,
  openPinPad,
  openStaffTab,
  restartApp,
  sendPushMessage,
  signIn,
  STAFF_PIN,
  submitSignIn,
  tapButton,
  test,
} from '../support/screenshots';

test('sign-in', async ({ page, gym, server, capture }) => {
  await page.goto('/');
  await expect(getHeading(page, 'BowIn')).toBeVisible();
  await capture('access-sign-in');

  await tapButton(page, 'Sign in');
  await expect(page.getByText('Enter the password')).toBeVisible();
  await capture('access-sign-in-invalid');

  await submitSignIn(page, { ...gym.owner, password: 'not the password' });
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await capture('access-sign-in-wrong-password');

  await server.createOwner({ ...gym.owner, isExistingAccount: true });
  await submitSignIn(page, gym.owner);
  await expect(getHeading(page, 'Choose a gym')).toBeVisible();
  await capture('access-gym-picker');

  await tapButton(page, 'Use another account');
  await goOffline(page);
  await submitSignIn(page, gym.owner);
  await expect(page.getByText(/Can't reach the server/)).toBeVisible();
  await capture('access-sign-in-unreachable');
});

test('PIN pad', async ({ page, gym, capture }) => {
  await signIn(page, await gym.addInstructor());
  await openPinPad(page);
  await enterPin(page, '99');
  await capture('access-pin');

  await enterPin(page, '99');
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await enterWrongPins(page, 2);
  await capture('access-pin-wrong');

  await enterWrongPins(page, 2);
  await capture('access-pin-locked');

  await tapButton(page, 'Forgot the PIN?');
  await page.getByLabel("Owner's email").fill(gym.owner.email);
  await fillNewPin(page, 'not the password', '2468');
  await tapButton(page, 'Save new PIN');
  await expect(page.getByText(/aren't the email and password/)).toBeVisible();
  await capture('access-forgot-pin');
});

test('gym with no PIN', async ({ page, emptyGym, capture }) => {
  await signIn(page, emptyGym.owner);
  await restartApp(page);
  await tapButton(page, 'Open the staff area');
  await expect(getHeading(page, 'Staff only')).toBeVisible();
  await capture('access-password-unlock');
});

test('ended session', async ({ page, gym, capture }) => {
  await signIn(page, gym.owner);
  await revokeAllDevices(gym);
  await sendPushMessage(page);
  await expect(page.getByText(/sign this device in again/)).toBeVisible();
  await openPinPad(page);
  await enterPin(page, STAFF_PIN);
  await expect(getHeading(page, 'Sign in again')).toBeVisible();
  await capture('access-sign-in-again');

  await tapButton(page, 'Not now');
  await openStaffTab(page, 'Settings');
  await capture('access-sign-in-postponed');
});

test('relock notice', async ({ page, gym, clock, capture }) => {
  await signIn(page, gym.owner);
  await openStaffTab(page, 'Settings');
  await tapButton(page, 'Staff PIN');
  await clock.pause();
  await clock.fastForward(108_000);
  await expect(page.getByText(/Back to the kiosk in/).last()).toBeVisible();
  await capture('access-relock-notice');
});

test('rendering error', async ({ page, gym, clock, pageProblems, capture }) => {
  pageProblems.allow(/injected fault/);
  await signIn(page, gym.owner);
  await openPinPad(page);
  await clock.pause();
  // The staff area formats a date while it renders.
  await page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        throw new Error('injected fault');
      },
    });
  });
  await enterPin(page, STAFF_PIN);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('access-rendering-error');
});
