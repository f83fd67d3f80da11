import type { Page } from '@playwright/test';
import sortBy from 'lodash/sortBy';
import { ADULT_BELTS } from '../../dev/sample-gym/belts';
import {
  expect,
  getStudentTile,
  goOffline,
  sendPushMessage,
  signIn,
  test,
} from '../support/screenshots';

const LONG_NAME = 'Maria Fernanda de Albuquerque Cavalcanti';

async function openConfirmation(page: Page, name: string) {
  await page.getByLabel('Find your name').fill(name);
  await getStudentTile(page, name).tap();
  await expect(page.getByTestId('confirmation')).toBeVisible();
}

test('kiosk home', async ({ page, sampleGym, clock, capture }) => {
  const { students, sessions } = await sampleGym.getSnapshot();
  const session = sessions.find(({ title }) => title === 'Adults BJJ')!;
  const [student, ...otherStudents] = sortBy(students, 'displayName').filter(
    ({ id, active }) =>
      active && !session.checkIns.some(({ studentId }) => studentId === id),
  );
  for (const index of [1, 4, 7, 14, 17]) {
    await sampleGym.addCheckIn(otherStudents[index]!.id, session.id);
  }
  await signIn(page, sampleGym.owner);
  await expect(page.getByTestId('student-tile').first()).toBeVisible();
  await clock.pause();
  await capture('kiosk-home');

  await page.getByTestId('letter-strip').hover();
  await page.mouse.down();
  await clock.runFor(200);
  await capture('kiosk-letter-strip');
  await page.mouse.up();

  await page.getByLabel('Find your name').fill('al');
  await capture('kiosk-search');
  await page.getByLabel('Find your name').fill('Zebedee');
  await capture('kiosk-no-match');

  await goOffline(page);
  await openConfirmation(page, student!.displayName);
  await capture('kiosk-confirmation-syncing');
  await page.getByTestId('confirmation').tap();
  await capture('kiosk-undo-offline');

  await clock.setGymTime('22:00');
  await capture('kiosk-closed');

  await clock.setGymTime('17:50', '2027-01-25');
  await capture('kiosk-stale-cache');
});

test('confirmation variants', async ({ page, gym, clock, capture }) => {
  await gym.saveSetup({
    belts: [
      ...ADULT_BELTS,
      {
        name: 'Grey-white',
        colorHex: '#8A8F98',
        accentColorHex: '#F4F4EF',
        order: 5,
        maxStripes: 4,
        classesPerStripe: 200,
      },
      {
        name: 'Yellow',
        colorHex: '#F2C230',
        order: 6,
        maxStripes: 0,
        classesPerStripe: null,
        classesBeforePromotion: 20,
      },
    ],
  });
  const variants = {
    stripe: {
      displayName: 'Erin Walsh',
      beltName: 'Blue',
      stripes: 2,
      classesSinceLastAward: 7,
    },
    promotion: { displayName: 'Carlos Mendes', beltName: 'Brown', stripes: 4 },
    'stripe-due': {
      displayName: 'Ángel Ruiz',
      beltName: 'White',
      stripes: 1,
      classesSinceLastAward: 9,
    },
    'black-belt': {
      displayName: '田中 美咲',
      beltName: 'Black',
      stripes: 1,
      classesSinceLastAward: 3,
    },
    'long-name': {
      displayName: LONG_NAME,
      beltName: 'Grey-white',
      stripes: 3,
      classesSinceLastAward: 141,
    },
    'next-belt': {
      displayName: 'Анастасия Соколова',
      beltName: 'Yellow',
      classesSinceLastAward: 7,
    },
  };
  await gym.addStudents([
    ...Object.values(variants),
    'Wolfeschlegelsteinhausenbergerdorffsenio',
    'Bo',
  ]);
  await signIn(page, gym.owner);
  await expect(page.getByTestId('student-tile').first()).toBeVisible();
  await clock.pause();

  for (const [variant, { displayName }] of Object.entries(variants)) {
    await openConfirmation(page, displayName);
    await capture(`kiosk-confirmation-${variant}`);
    await clock.fastForward(10_000);
  }
  await capture('kiosk-unusual-names');

  await openConfirmation(page, 'Erin Walsh');
  await capture('kiosk-already-checked-in');
});

test('back-to-back classes', async ({ page, gym, clock, capture }) => {
  await gym.addSlot({
    title: 'Fundamentals and self-defence for all',
    startTime: '17:00',
    endTime: '18:00',
  });
  await gym.addStudents([
    {
      displayName: 'Erin Walsh',
      beltName: 'Blue',
      stripes: 2,
      classesSinceLastAward: 7,
    },
    LONG_NAME,
  ]);
  await signIn(page, gym.owner);
  await expect(page.getByTestId('student-tile').first()).toBeVisible();
  await clock.pause();
  await capture('kiosk-two-classes');

  await openConfirmation(page, 'Erin Walsh');
  await capture('kiosk-confirmation-switch');
  await clock.fastForward(10_000);

  await openConfirmation(page, 'Erin Walsh');
  await capture('kiosk-already-checked-in-offer');
  await clock.fastForward(10_000);

  await openConfirmation(page, LONG_NAME);
  await clock.runFor(600);
  await page.getByRole('button', { name: 'Undo' }).tap();
  await capture('kiosk-undone');
});

test('no students, and notices for staff', async ({ page, gym, capture }) => {
  await signIn(page, gym.owner);
  await expect(page.getByText('No students yet')).toBeVisible();
  await capture('kiosk-no-students');

  await gym.addStudent();
  await page.clock.fastForward('05:00');
  await expect(page.getByText(/clock is wrong/)).toBeVisible();
  await capture('kiosk-wrong-clock');

  await page.route('**/api/**', route =>
    route.fulfill({
      status: 403,
      json: { code: 'device_revoked', message: 'revoked' },
    }),
  );
  await sendPushMessage(page);
  await expect(page.getByText(/sign this device in again/)).toBeVisible();
  await capture('kiosk-sign-in-required');
});

test('before the first snapshot', async ({ page, gym, capture }) => {
  await signIn(page, gym.owner);
  await expect(page.getByText('No students yet')).toBeVisible();
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('cache/'))
      .forEach(key => localStorage.removeItem(key)),
  );

  await page.route('**/snapshot', () => {});
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('kiosk-loading');

  await page.route('**/snapshot', route => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('kiosk-load-failed');
});
