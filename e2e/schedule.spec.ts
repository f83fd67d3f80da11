import type { Page } from '@playwright/test';
import type { GymClient } from '../dev/server/gym-client';
import { ACTIVE_REFRESH_INTERVAL_MS } from '../src/constants/sync';
import {
  expect,
  expectAccessible,
  getButton,
  getStudentTile,
  openStaffTab,
  pickValue,
  signIn,
  test,
  TODAY,
} from './support';
import { getSlotButton } from './support/schedule-actions';

async function openSchedule(page: Page, gym: GymClient) {
  await signIn(page, gym.owner);
  await openStaffTab(page, 'Schedule');
}

async function startNewClass(page: Page, title: string, weekdays: string[]) {
  await getButton(page, 'Add class').tap();
  await page.getByLabel('Class title').fill(title);
  for (const weekday of weekdays) {
    await page.getByRole('checkbox', { name: weekday }).tap();
  }
}

function openCancellations(page: Page) {
  return page.getByRole('button', { name: /^Cancellations/ }).tap();
}

test('adds one class to several weekdays', async ({ page, gym }) => {
  await openSchedule(page, gym);
  await startNewClass(page, 'Kids BJJ', ['Tuesday', 'Thursday']);
  await pickValue(page, 'Starts', '17:00');
  await pickValue(page, 'Ends', '17:45');
  await expectAccessible(page);

  await getButton(page, 'Save').tap();

  await expect(getSlotButton(page, 'Kids BJJ', 'Tuesday')).toContainText(
    '17:00–17:45',
  );
  await expect(getSlotButton(page, 'Kids BJJ', 'Thursday')).toBeVisible();
  await expect(page.getByLabel('Class title')).toBeHidden();
  await expectAccessible(page);
});

test(
  'refuses an overlap on one weekday, names the other class and adds none',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await gym.addSlot({
      title: 'Kids BJJ',
      weekday: 3,
      startTime: '17:00',
      endTime: '17:45',
    });
    await openSchedule(page, gym);
    await startNewClass(page, 'Basics', ['Tuesday', 'Wednesday']);
    await pickValue(page, 'Starts', '17:30');

    await getButton(page, 'Save').tap();

    await expect(
      page.getByText('This class overlaps Kids BJJ, 17:00–17:45, on Wednesday'),
    ).toBeVisible();
    expect((await gym.getSnapshot()).slots).toHaveLength(2);
  },
);

test(
  'a longer class keeps its window open until the new end',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await openSchedule(page, gym);
    await getSlotButton(page, 'Adults BJJ', 'Monday').tap();

    await pickValue(page, 'Ends', '00:30');
    await getButton(page, 'Save').tap();

    await expect(getSlotButton(page, 'Adults BJJ', 'Monday')).toContainText(
      '18:00–00:30',
    );
    expect((await gym.getSnapshot()).slots).toMatchObject([
      { closeAfterStartMin: 390 },
    ]);
  },
);

test('deletes a class', { tag: '@phone' }, async ({ page, gym }) => {
  await openSchedule(page, gym);
  await getSlotButton(page, 'Adults BJJ', 'Monday').tap();

  await getButton(page, 'Delete class').tap();
  await getButton(page, 'Delete').tap();

  await expect(page.getByText('No classes yet')).toBeVisible();
});

test(
  'a cancelled Monday closes the kiosk that day only',
  { tag: '@tablet' },
  async ({ page, gym, clock }) => {
    await gym.addStudent({ displayName: 'Erin Walsh' });
    await openSchedule(page, gym);
    await getSlotButton(page, 'Adults BJJ', 'Monday').tap();

    await getButton(page, 'Cancel one date').tap();
    await getButton(page, 'Cancel this class').tap();
    await expect(page.getByText('Class cancelled')).toBeVisible();
    await getButton(page, 'Close').tap();
    await getButton(page, 'Back to kiosk').tap();

    await expect(page.getByText('No class right now')).toBeVisible();
    await expect(getStudentTile(page, 'Erin Walsh')).toBeDisabled();
    await clock.setGymTime('17:50', '2027-01-18');
    await expect(getStudentTile(page, 'Erin Walsh')).toBeEnabled();
  },
);

test(
  'cancels every class in a holiday range',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await openSchedule(page, gym);
    await openCancellations(page);
    await getButton(page, 'Cancel classes').tap();

    await pickValue(page, 'First day closed', '2027-01-18');
    await pickValue(page, 'Last day closed', '2027-01-31');
    await getButton(page, 'Cancel these days').tap();

    await expect(page.getByText('Mon 18 Jan – Sun 31 Jan')).toBeVisible();
    await expectAccessible(page);
    expect((await gym.getSnapshot()).cancellations).toMatchObject([
      { slotId: null, startDate: '2027-01-18', endDate: '2027-01-31' },
    ]);
  },
);

test(
  'restoring a cancelled class opens its check-in again',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await gym.sendGymRequest('POST', '/cancellations', {
      slotId: gym.slot.id,
      startDate: TODAY,
      endDate: TODAY,
    });
    await openSchedule(page, gym);
    await openCancellations(page);

    await page.getByRole('button', { name: /^Restore Adults BJJ/ }).tap();
    await expect(page.getByText('Nothing is cancelled')).toBeVisible();
    await getButton(page, 'Close').tap();

    await expect(getSlotButton(page, 'Adults BJJ', 'Monday')).toContainText(
      'Check-in open',
    );
  },
);

test(
  'restoring a holiday that has begun leaves its past days cancelled',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await gym.sendGymRequest('POST', '/cancellations', {
      slotId: null,
      startDate: '2027-01-04',
      endDate: '2027-01-17',
    });
    await openSchedule(page, gym);
    await openCancellations(page);

    await page.getByRole('button', { name: /^Restore All classes/ }).tap();

    await expect(page.getByText('Nothing is cancelled')).toBeVisible();
    expect((await gym.getSnapshot()).cancellations).toMatchObject([
      { startDate: '2027-01-04', endDate: '2027-01-10' },
    ]);
  },
);

test(
  'a class added on another device opens on an idle kiosk',
  { tag: '@tablet' },
  async ({ page, gym, clock, openDevice }) => {
    await gym.addStudent({ displayName: 'Erin Walsh' });
    await clock.setGymTime('12:00');
    await signIn(page, gym.owner);
    await expect(page.getByText('No class right now')).toBeVisible();
    const staffDevice = await openDevice();
    await openSchedule(staffDevice, gym);

    await startNewClass(staffDevice, 'Lunch No-Gi', ['Monday']);
    await pickValue(staffDevice, 'Starts', '12:00');
    await getButton(staffDevice, 'Save').tap();
    await expect(staffDevice.getByText('Class added')).toBeVisible();

    // `fastForward` fires the sync timer once, and an idle kiosk refreshes on every fourth tick.
    await expect(async () => {
      await clock.fastForward(ACTIVE_REFRESH_INTERVAL_MS);
      await expect(page.getByText('Lunch No-Gi')).toBeVisible({
        timeout: 1000,
      });
    }).toPass({ intervals: [0], timeout: 30_000 });
    await expect(getStudentTile(page, 'Erin Walsh')).toBeEnabled();
  },
);
