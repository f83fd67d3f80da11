import { checkIn } from '../support/kiosk-actions';
import {
  expect,
  getButton,
  getStudentTile,
  goOffline,
  openStaffTab,
  signIn,
  test,
} from '../support/screenshots';

test('attendance of a busy gym', async ({ page, sampleGym, capture }) => {
  await signIn(page, sampleGym.owner);
  await openStaffTab(page, 'Attendance');
  await expect(page.getByText('This week')).toBeAttached();
  await capture('attendance-today');

  await page
    .getByText('Average per class')
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
  await capture('attendance-trend');

  await page.getByRole('button', { name: 'Go to a date' }).tap();
  await capture('attendance-go-to-date');
  await getButton(page, 'Cancel').tap();

  await page.getByRole('radio', { name: /Sunday/ }).tap();
  await expect(page.getByText('No classes on this day')).toBeVisible();
  await capture('attendance-no-classes');

  await page.getByRole('radio', { name: /Wednesday/ }).tap();
  await page.getByRole('button', { name: /^Adults BJJ/ }).tap();
  await page
    .getByRole('button', { name: /^Remove / })
    .first()
    .tap();
  await page.getByRole('radio', { name: 'Wrong class' }).tap();
  await capture('attendance-remove');
  await getButton(page, 'Remove check-in').tap();
  await expect(page.getByText(/^Check-in removed/)).toBeVisible();
  await capture('attendance-session');

  await getButton(page, 'Add check-in').tap();
  await page.getByRole('checkbox').nth(1).tap();
  await capture('attendance-add');
});

test('attendance of a new gym, and offline', async ({
  page,
  gym,
  clock,
  capture,
}) => {
  await gym.addStudent({
    displayName: 'Maria Fernanda de Albuquerque Cavalcanti',
    classesSinceLastAward: 9,
  });
  await signIn(page, gym.owner);
  await openStaffTab(page, 'Attendance');
  await expect(page.getByText(/The trend appears/)).toBeAttached();
  await capture('attendance-empty');

  await page.route('**/sessions?*', () => {});
  await getButton(page, 'Earlier week').tap();
  await capture('attendance-loading');
  await page.unrouteAll();

  await page.getByRole('button', { name: /kiosk/i }).tap();
  await expect(getStudentTile(page, 'Maria')).toBeVisible();
  await goOffline(page);
  await checkIn(page, clock, ['Maria']);
  await clock.fastForward(120_000);
  await openStaffTab(page, 'Attendance');
  await expect(page.getByText(/waiting to sync/)).toBeVisible();
  await capture('attendance-offline');

  await getButton(page, 'Earlier week').tap();
  await getButton(page, 'Earlier week').tap();
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  await capture('attendance-load-failed');
});
