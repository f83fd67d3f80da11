import type { Page } from '@playwright/test';
import {
  chooseOption,
  enterPin,
  expect,
  getButton,
  getStudentTile,
  goOffline,
  goOnline,
  openPinPad,
  openStaffArea,
  openStaffTab,
  pickValue,
  returnToKiosk,
  runCreateOwnerCommand,
  signIn,
  tapButton,
  tapDialogButton,
  test,
} from './support';
import { checkIn, closeConfirmation } from './support/kiosk-actions';
import { fillGymDetails } from './support/schedule-actions';
import { getStudentRow, returnToList } from './support/student-actions';

const PIN = '2468';
const OFFLINE_NAMES = ['Aiko Tanaka', 'Ben Halloran', 'Chloe Park'];

async function addStudent(
  page: Page,
  name: string,
  stripes = 0,
  classCount = 0,
) {
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await chooseOption(page, String(stripes));
  await page
    .getByLabel('Classes since the last award')
    .fill(String(classCount));
  await tapDialogButton(page, 'Save and add another');
  await expect(
    page.getByRole('textbox', { name: 'Name', exact: true }),
  ).toHaveValue('');
}

test("a new owner's first day, through the screens alone", async ({
  page,
  server,
  clock,
  openDevice,
}, { project }) => {
  test.slow();
  const owner = runCreateOwnerCommand(server);
  const confirmation = page.getByTestId('confirmation');
  const undoButton = page.getByRole('button', { name: 'Undo' });

  await test.step('an empty gym leads to Gym Setup, then to an empty schedule', async () => {
    await signIn(page, owner);
    await fillGymDetails(page, 'Harbour Dojo', PIN);
    await page.getByLabel('Default classes per stripe').fill('10');
    await tapButton(page, 'Save and continue');
    await expect(page.getByText('No classes yet')).toBeVisible();
  });

  await test.step('the owner adds a class and students', async () => {
    await tapButton(page, 'Add class');
    await page.getByLabel('Class title').fill('Adults BJJ');
    await page.getByRole('checkbox', { name: 'Monday' }).check();
    await pickValue(page, 'Starts', '18:00');
    await pickValue(page, 'Ends', '19:00');
    await tapDialogButton(page, 'Save');
    await openStaffTab(page, 'Students');
    await tapButton(page, 'Add a student');
    await addStudent(page, 'Erin Walsh', 2, 7);
    await addStudent(page, 'Carlos Mendes', 4);
    for (const name of [...OFFLINE_NAMES, 'Dana Feldman']) {
      await addStudent(page, name);
    }
    await tapDialogButton(page, 'Close');
    await returnToKiosk(page);
  });

  await test.step('the class is open before its start, in the columns of the device', async () => {
    await expect(
      page.getByRole('heading', { name: 'Adults BJJ' }),
    ).toBeVisible();
    await expect(page.getByTestId('student-tile')).toHaveCount(6);
    const tileLefts = await page
      .getByTestId('student-tile')
      .evaluateAll(tiles =>
        tiles.map(tile => tile.getBoundingClientRect().left),
      );
    expect(new Set(tileLefts).size).toBe(project.name === 'phone' ? 2 : 5);
  });

  await test.step('Undo removes the tick', async () => {
    await clock.pause();
    await getStudentTile(page, 'Erin Walsh').tap();
    await clock.runFor(600);
    await undoButton.tap();
    await expect(getStudentTile(page, 'Erin Walsh')).not.toHaveAccessibleName(
      /checked in$/,
    );
    await clock.runFor(600);
  });

  await test.step('a check-in shows the classes left, and Undo ends after 10 s', async () => {
    await getStudentTile(page, 'Erin Walsh').tap();
    await expect(confirmation).toContainText('2 classes to your next stripe');
    await clock.fastForward(10_000);
    await expect(undoButton).toBeHidden();
    await expect(getStudentTile(page, 'Erin Walsh')).toHaveAccessibleName(
      /checked in$/,
    );
  });

  await test.step('a second tap changes nothing', async () => {
    await getStudentTile(page, 'Erin Walsh').tap();
    await expect(confirmation).toContainText("You're already checked in");
    await expect(confirmation).toContainText('2 classes to your next stripe');
    await closeConfirmation(page, clock);
  });

  await test.step('the top stripe shows the promotion line', async () => {
    await getStudentTile(page, 'Carlos Mendes').tap();
    await expect(confirmation).toContainText(
      'Ready for promotion – ask your instructor',
    );
    await closeConfirmation(page, clock);
    await clock.resume();
  });

  await test.step('two offline devices queue check-ins, one of them for the same student', async () => {
    const secondDevice = await openDevice();
    await signIn(secondDevice, owner);
    await expect(
      getStudentTile(secondDevice, 'Carlos Mendes'),
    ).toHaveAccessibleName(/checked in$/);
    await clock.pause();
    await Promise.all([goOffline(page), goOffline(secondDevice)]);
    await checkIn(page, clock, OFFLINE_NAMES);
    await checkIn(secondDevice, clock, ['Aiko Tanaka']);
    await clock.fastForward(10_000);
    await clock.resume();
    await expect(page.getByText('3 pending')).toBeVisible();
    await expect(secondDevice.getByText('1 pending')).toBeVisible();

    for (const device of [page, secondDevice]) {
      await goOnline(device);
      await expect(device.getByText(/pending/)).toBeHidden();
    }
    await secondDevice.context().close();
  });

  await test.step('a wrong PIN stays locked, and the right one opens the staff area', async () => {
    await openPinPad(page);
    await enterPin(page, '1111');
    await expect(page.getByText(/^Wrong PIN/)).toBeVisible();
    await getButton(page, 'Cancel').tap();
    await openStaffArea(page, PIN);
  });

  await test.step('Attendance lists each student once', async () => {
    await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(5);
    for (const name of OFFLINE_NAMES) {
      await expect(getButton(page, `Remove ${name}`)).toBeAttached();
    }
  });

  await test.step('after an award, the next check-in shows the stripe and a reset count', async () => {
    await openStaffTab(page, 'Students');
    await getStudentRow(page, 'Erin Walsh').tap();
    await tapButton(page, 'Award stripe');
    await tapDialogButton(page, 'Award stripe');
    await expect(
      page.getByText('Stripe 3 awarded on White belt'),
    ).toBeVisible();
    await returnToList(page);
    await returnToKiosk(page);

    await clock.setGymTime('19:00');
    await expect(
      page.getByRole('heading', { name: /^No class right now/ }),
    ).toBeVisible();
    await clock.setGymTime('17:50', '2027-01-18');
    await getStudentTile(page, 'Erin Walsh').tap();

    await expect(confirmation).toContainText(
      'White belt · 3 stripes9 classes to your next stripe',
    );
  });
});
