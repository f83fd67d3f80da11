import {
  enterPin,
  expect,
  expectAccessible,
  getButton,
  getHeading,
  getStudentTile,
  goOffline,
  openPinPad,
  openStaffArea,
  openStaffTab,
  restartApp,
  sendPushMessage,
  signIn,
  STAFF_PIN,
  submitSignIn,
  tapButton,
  test,
} from './support';
import {
  enterWrongPins,
  fillNewPin,
  revokeAllDevices,
} from './support/access-actions';

test.describe('sign-in', () => {
  test('says so when the password is wrong', async ({ page, gym }) => {
    await page.goto('/');

    await submitSignIn(page, { ...gym.owner, password: 'not the password' });

    await expect(page.getByText('Wrong email or password')).toBeVisible();
    await expectAccessible(page);
  });

  test(
    'opens the gym that is picked',
    { tag: '@phone' },
    async ({ page, gym, server }) => {
      await gym.addStudents(['Erin Walsh']);
      await server.createOwner({ ...gym.owner, isExistingAccount: true });
      await signIn(page, gym.owner);
      await expectAccessible(page);

      await tapButton(page, /Northside BJJ/);

      await expect(getStudentTile(page, 'Erin Walsh')).toBeVisible();
    },
  );

  test(
    'returns to Gym Setup with the password after a restart',
    { tag: '@tablet' },
    async ({ page, emptyGym }) => {
      await signIn(page, emptyGym.owner);
      await restartApp(page);

      await tapButton(page, 'Open the staff area');
      await submitSignIn(page, emptyGym.owner);

      await expect(getHeading(page, 'Gym Setup')).toBeVisible();
    },
  );

  test(
    'sends the waiting check-ins after signing in again',
    { tag: '@tablet' },
    async ({ page, gym }) => {
      await gym.addStudents(['Erin Walsh']);
      await signIn(page, gym.owner);
      await revokeAllDevices(gym);
      await getStudentTile(page, 'Erin Walsh').tap();
      await restartApp(page);
      await openPinPad(page);
      await enterPin(page, STAFF_PIN);
      await expect(getHeading(page, 'Sign in again')).toBeVisible();
      await expectAccessible(page);

      await submitSignIn(page, gym.owner);

      await expect
        .poll(() => gym.listCheckedInNames(gym.sessionId))
        .toEqual(['Erin Walsh']);
    },
  );
});

test.describe('staff lock', () => {
  test('acceptance 10: a wrong PIN stays on the kiosk, and the correct PIN opens the staff area', async ({
    page,
    gym,
  }) => {
    await signIn(page, gym.owner);
    await openPinPad(page);

    await enterPin(page, '9999');
    await expect(page.getByText('Wrong PIN')).toBeVisible();
    await expect(page.getByRole('tablist')).toBeHidden();
    await expectAccessible(page);

    await enterPin(page, STAFF_PIN);
    await expect(page.getByRole('tablist')).toBeVisible();
  });

  test(
    'ignores a hold shorter than 3 s',
    { tag: '@tablet' },
    async ({ page, gym, clock }) => {
      await signIn(page, gym.owner);
      await page.getByTestId('staff-corner').hover();
      await clock.pause();

      await page.mouse.down();
      await clock.runFor(2900);
      await page.mouse.up();
      await clock.runFor(1000);

      await expect(getHeading(page, 'Enter the staff PIN')).toBeHidden();
    },
  );

  test('checks the PIN offline', { tag: '@phone' }, async ({ page, gym }) => {
    await signIn(page, gym.owner);
    await goOffline(page);

    await openStaffArea(page);

    await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  });

  test(
    'keeps the lockout across a restart',
    { tag: '@tablet' },
    async ({ page, gym, clock }) => {
      await signIn(page, gym.owner);
      await openPinPad(page);
      await enterWrongPins(page, 5);
      await clock.pause();

      await restartApp(page);
      await openPinPad(page);

      await expect(page.getByText(/Too many tries/)).toBeVisible();
      await expect(getButton(page, '1')).toBeDisabled();
    },
  );

  test(
    "sets a forgotten PIN on an instructor's device",
    { tag: '@phone' },
    async ({ page, gym }) => {
      await signIn(page, await gym.addInstructor());
      await openPinPad(page);
      await tapButton(page, 'Forgot the PIN?');
      await page.getByLabel("Owner's email").fill(gym.owner.email);
      await fillNewPin(page, gym.owner.password, '246810');
      await expectAccessible(page);

      await tapButton(page, 'Save new PIN');
      await tapButton(page, 'Kiosk');

      await openStaffArea(page, '246810');
    },
  );

  test(
    'sets a forgotten PIN after the session has ended',
    { tag: '@tablet' },
    async ({ page, gym }) => {
      await signIn(page, gym.owner);
      await revokeAllDevices(gym);
      await sendPushMessage(page);
      await openPinPad(page);
      await tapButton(page, 'Forgot the PIN?');
      await fillNewPin(page, gym.owner.password, '24680');

      await tapButton(page, 'Save new PIN');

      await expect(page.getByRole('tablist')).toBeVisible();
      expect((await gym.getSnapshot()).gym.staffPinLength).toBe(5);
    },
  );

  test('warns over an open sheet, then relocks', async ({
    page,
    gym,
    clock,
  }) => {
    await signIn(page, gym.owner);
    await openStaffTab(page, 'Settings');
    await tapButton(page, /^Staff PIN/);
    await clock.pause();

    await clock.fastForward(110_000);
    await expect(
      page.getByRole('dialog').getByText(/Back to the kiosk in/),
    ).toBeVisible();

    await clock.fastForward(11_000);
    await expect(page.getByTestId('staff-corner')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
