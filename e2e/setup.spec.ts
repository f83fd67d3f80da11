import type { Page } from '@playwright/test';
import {
  enterPin,
  expect,
  expectAccessible,
  getButton,
  openPinPad,
  openStaffTab,
  runCreateOwnerCommand,
  signIn,
  test,
} from './support';
import { fillGymDetails } from './support/schedule-actions';

async function saveFirstSetup(page: Page) {
  await fillGymDetails(page, 'Harbour Dojo', '2468');
  await getButton(page, 'Save and continue').tap();
  await expect(page.getByText('No classes yet')).toBeVisible();
}

async function openGymAndBelts(page: Page) {
  await openStaffTab(page, 'Settings');
  await page.getByRole('button', { name: /^Gym and belts/ }).tap();
}

test('a new owner sets up the gym and reaches an empty schedule', async ({
  page,
  server,
}) => {
  await signIn(page, runCreateOwnerCommand(server));
  await expect(page.getByRole('heading', { name: 'Gym Setup' })).toBeVisible();
  await expectAccessible(page);

  await fillGymDetails(page, 'Harbour Dojo', '2468');
  await getButton(page, 'Save and continue').tap();

  await expect(page.getByText('No classes yet')).toBeVisible();
  await expectAccessible(page);
});

test(
  'the new PIN opens the staff area',
  { tag: '@tablet' },
  async ({ page, emptyGym }) => {
    await signIn(page, emptyGym.owner);
    await saveFirstSetup(page);
    await getButton(page, 'Back to kiosk').tap();

    await openPinPad(page);
    await enterPin(page, '2468');

    await expect(page.getByText('No classes yet')).toBeVisible();
  },
);

test(
  'saves a time zone found by city',
  { tag: '@phone' },
  async ({ page, emptyGym }) => {
    await signIn(page, emptyGym.owner);
    await getButton(page, 'Time zone, London').tap();
    await page.getByLabel('Search for a city').fill('rio de jan');
    await expectAccessible(page);

    await page.getByRole('radio', { name: /^São Paulo/ }).tap();
    await saveFirstSetup(page);

    const { gym } = await emptyGym.getSnapshot();
    expect(gym.timeZone).toBe('America/Sao_Paulo');
  },
);

test(
  'saves a belt made from a blank ladder',
  { tag: '@phone' },
  async ({ page, emptyGym }) => {
    await signIn(page, emptyGym.owner);
    await page.getByRole('radio', { name: 'Blank' }).tap();
    await getButton(page, 'Add belt').tap();

    await page.getByLabel('Belt name').fill('Teal');
    await page.getByRole('radio', { name: 'Custom colour' }).tap();
    await page.getByLabel('Colour code').fill('1f8a8a');
    await page.getByRole('switch', { name: /^Centre band/ }).tap();
    await page.getByRole('radio', { name: '2', exact: true }).tap();
    await page.getByLabel('Classes per stripe', { exact: true }).fill('12');
    await expectAccessible(page);
    await getButton(page, 'Done').tap();
    await saveFirstSetup(page);

    const { belts } = await emptyGym.getSnapshot();
    expect(belts).toMatchObject([
      {
        name: 'Teal',
        colorHex: '#1F8A8A',
        accentColorHex: '#F2F0E9',
        maxStripes: 2,
        classesPerStripe: 12,
      },
    ]);
  },
);

test(
  'reordering from Settings keeps each belt and its holders',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    const student = await gym.addStudent({ beltName: 'Blue' });
    await signIn(page, gym.owner);
    await openGymAndBelts(page);

    await getButton(page, 'Reorder').tap();
    await getButton(page, 'Move Blue up').tap();
    await getButton(page, 'Save').tap();

    await expect(page.getByLabel('Gym name')).toBeHidden();
    const { belts } = await gym.getSnapshot();
    expect(belts.slice(0, 2)).toMatchObject([
      { name: 'Blue', id: student.beltId },
      { name: 'White' },
    ]);
  },
);

test(
  'names the holders of a deleted belt that another device assigned meanwhile',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await signIn(page, gym.owner);
    await openGymAndBelts(page);
    await page.getByRole('button', { name: /^Purple/ }).tap();
    await getButton(page, 'Delete belt').tap();
    await getButton(page, 'Delete').tap();
    await gym.addStudent({ beltName: 'Purple' });

    await getButton(page, 'Save').tap();

    await expect(
      page.getByText("“Purple” can't be deleted, because 1 student holds it."),
    ).toBeVisible();
  },
);

test(
  'going back from Settings asks before discarding a change',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await signIn(page, gym.owner);
    await openGymAndBelts(page);
    await page.getByLabel('Gym name').fill('Southside BJJ');

    await getButton(page, 'Back').tap();
    await getButton(page, 'Discard').tap();

    await expect(page.getByLabel('Gym name')).toBeHidden();
    expect((await gym.getSnapshot()).gym.name).toBe('Northside BJJ');
  },
);
