import { getSlotButton } from '../support/schedule-actions';
import {
  expect,
  getButton,
  goOffline,
  openStaffTab,
  pickValue,
  signIn,
  test,
} from '../support/screenshots';

test('first class', async ({ page, emptyGym, capture }) => {
  await emptyGym.saveSetup();
  await signIn(page, await emptyGym.addInstructor());
  await expect(page.getByText('No classes yet')).toBeVisible();
  await capture('schedule-empty');

  await getButton(page, 'Add class').tap();
  await capture('schedule-add');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Choose at least one day')).toBeVisible();
  await capture('schedule-add-errors');

  await page
    .getByLabel('Class title')
    .fill('Late-night competition team wrestling and takedowns');
  await page.getByRole('checkbox', { name: 'Monday' }).tap();
  await page.getByRole('checkbox', { name: 'Friday' }).tap();
  await pickValue(page, 'Starts', '23:30');
  await capture('schedule-add-past-midnight');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Next, add your students')).toBeVisible();
  await capture('schedule-next-step');
});

test('a full week', async ({ page, sampleGym, capture }) => {
  await signIn(page, sampleGym.owner);
  await openStaffTab(page, 'Schedule');
  await expect(page.getByText('Check-in open').first()).toBeVisible();
  await capture('schedule-week');

  await getSlotButton(page, 'Adults BJJ', 'Monday').tap();
  await capture('schedule-edit');
  await pickValue(page, 'Starts', '17:15');
  await getButton(page, 'Save').tap();
  await expect(page.getByText(/This class overlaps/)).toBeVisible();
  await capture('schedule-overlap');
  await getButton(page, 'Delete class').tap();
  await capture('schedule-delete');
});

test('cancellations', async ({ page, sampleGym, capture }) => {
  await signIn(page, sampleGym.owner);
  await openStaffTab(page, 'Schedule');
  await page.getByRole('button', { name: /^Cancellations/ }).tap();
  await capture('schedule-cancellations-empty');

  await getButton(page, 'Cancel classes').tap();
  await pickValue(page, 'First day closed', '2027-01-15');
  await pickValue(page, 'Last day closed', '2027-01-17');
  await capture('schedule-cancel-holiday');
  await getButton(page, 'Cancel these days').tap();

  await getButton(page, 'Cancel classes').tap();
  await page.getByRole('radio', { name: 'One class' }).tap();
  await page.getByRole('radio', { name: /^Kids BJJ/ }).tap();
  await capture('schedule-cancel-one-class');
  await getButton(page, 'Cancel this class').tap();
  await expect(getButton(page, 'Cancel this class')).toBeHidden();
  await capture('schedule-cancellations');

  await getButton(page, 'Close').tap();
  await goOffline(page);
  await expect(page.getByText(/^You're offline/).last()).toBeVisible();
  await capture('schedule-cancelled-offline');
});
