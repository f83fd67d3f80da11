import { fillGymDetails } from '../support/schedule-actions';
import {
  expect,
  getButton,
  goOffline,
  openStaffTab,
  signIn,
  test,
} from '../support/screenshots';

test('first setup', async ({ page, emptyGym, capture }) => {
  await signIn(page, emptyGym.owner);
  await expect(page.getByLabel('Gym name')).toBeVisible();
  await capture('setup-new');

  await getButton(page, 'Sign out').tap();
  await capture('setup-sign-out');
  await getButton(page, 'Cancel').tap();

  await page.getByLabel('Staff PIN', { exact: true }).fill('12');
  await page.getByRole('radio', { name: 'Blank' }).tap();
  await getButton(page, 'Save and continue').tap();
  await expect(page.getByText('Add at least one belt')).toBeVisible();
  await capture('setup-errors');

  await page.getByRole('button', { name: /^Time zone/ }).tap();
  await capture('setup-time-zones');
  await page.getByLabel('Search for a city').fill('zzz');
  await capture('setup-time-zones-no-match');
  await getButton(page, 'Close').tap();

  await fillGymDetails(page, 'Northside BJJ', '2468');
  await page.getByRole('radio', { name: 'Taekwondo' }).tap();
  await goOffline(page);
  await getButton(page, 'Save and continue').tap();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await capture('setup-offline');
});

test('ladder editor', async ({ page, emptyGym, capture }) => {
  await signIn(page, emptyGym.owner);
  await page.getByRole('radio', { name: 'BJJ children', exact: true }).tap();
  await page
    .getByRole('button', { name: /^Yellow-Black/ })
    .scrollIntoViewIfNeeded();
  await capture('setup-ladder');

  await page.getByRole('button', { name: /^Yellow-Black/ }).tap();
  await capture('setup-belt');
  await page.getByRole('radio', { name: 'Custom colour' }).first().tap();
  await page.getByLabel('Colour code', { exact: true }).fill('#1F8A8A');
  await page.getByRole('radio', { name: '0', exact: true }).tap();
  await capture('setup-belt-custom');
  await getButton(page, 'Delete belt').tap();
  await capture('setup-belt-delete');
  await getButton(page, 'Delete').tap();

  await getButton(page, 'Reorder').tap();
  await capture('setup-ladder-reorder');
  await page.getByRole('radio', { name: 'Judo' }).tap();
  await capture('setup-ladder-replace');
});

test('editing a gym with students', async ({ page, sampleGym, capture }) => {
  await signIn(page, sampleGym.owner);
  await openStaffTab(page, 'Settings');
  await page.getByRole('button', { name: /^Gym and belts/ }).tap();
  await expect(page.getByLabel('Gym name')).toBeVisible();
  await capture('setup-edit');

  await page.getByRole('button', { name: /^Blue/ }).tap();
  await page.getByRole('radio', { name: '1', exact: true }).tap();
  await expect(page.getByText(/more stripes than this/)).toBeVisible();
  await capture('setup-belt-stripes-in-use');
  await getButton(page, 'Delete belt').tap();
  await capture('setup-belt-in-use');
});
