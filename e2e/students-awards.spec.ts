import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  chooseOption,
  expect,
  expectAccessible,
  getStudentTile,
  returnToKiosk,
  sendPushMessage,
  tapButton,
  tapDialogButton,
  test,
} from './support';
import {
  getStudentRows,
  openProgress,
  openStudents,
  returnToList,
} from './support/student-actions';

/** The server saves the next award, and the app receives no reply. */
function loseNextAwardReply(page: Page) {
  return page.route(
    '**/awards',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test('after a stripe, the next check-in shows it and a reset count', async ({
  page,
  gym,
}) => {
  await gym.addStudent({
    beltName: 'Blue',
    stripes: 1,
    classesSinceLastAward: 10,
  });
  await openProgress(page, gym, 'Erin Walsh');

  await tapButton(page, 'Award stripe');
  await tapDialogButton(page, 'Award stripe');
  await expect(page.getByText('Stripe 2 awarded on Blue belt')).toBeVisible();
  await expectAccessible(page);
  await returnToList(page);
  await returnToKiosk(page);
  await getStudentTile(page, 'Erin Walsh').tap();

  const confirmation = page.getByTestId('confirmation');
  await expect(confirmation).toContainText('Blue belt · 2 stripes');
  await expect(confirmation).toContainText('9 classes to your next stripe');
});

test(
  'a belt other than the next one can be awarded',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await gym.addStudent({ stripes: 4 });
    await openProgress(page, gym, 'Erin Walsh');

    await tapButton(page, 'Award belt');
    await tapDialogButton(page, 'New belt, Blue');
    await chooseOption(page, 'Purple');
    await tapDialogButton(page, 'Award belt');

    await expect
      .poll(() => gym.findStudent('Erin Walsh'))
      .toMatchObject({ beltId: gym.getBelt('Purple').id, stripes: 0 });
  },
);

test(
  'a retry after a lost reply awards once',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await gym.addStudent();
    await openProgress(page, gym, 'Erin Walsh');
    await loseNextAwardReply(page);
    await tapButton(page, 'Award stripe');
    await tapDialogButton(page, 'Award stripe');
    await expect(page.getByRole('alert')).toContainText(
      "Can't reach the server",
    );
    await sendPushMessage(page);
    await expect(page.getByText('Last award today')).toBeAttached();

    await tapDialogButton(page, 'Award stripe');

    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await gym.findStudent('Erin Walsh')).toMatchObject({ stripes: 1 });
  },
);

test(
  'reverting the latest award restores the rank and the count',
  { tag: '@phone' },
  async ({ page, gym }) => {
    const student = await gym.addStudent({
      stripes: 3,
      classesSinceLastAward: 8,
    });
    await gym.sendGymRequest('POST', `/students/${student.id}/awards`, {
      id: randomUUID(),
      kind: 'belt',
    });
    await openProgress(page, gym, 'Erin Walsh');

    await tapButton(page, 'Revert');
    await tapDialogButton(page, 'Revert award');

    await expect(
      page.getByText('White belt · 3 stripes', { exact: true }),
    ).toBeVisible();
    await expect(page.getByText('2 classes to next stripe')).toBeVisible();
  },
);

test(
  'Ready leaves out a student with nothing to be promoted to',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await gym.addStudents([
      { displayName: 'Ana Costa', classesSinceLastAward: 10 },
      { displayName: 'Ben Reid', classesSinceLastAward: 9 },
      { displayName: 'Cara Doyle', stripes: 4 },
      { displayName: 'Dev Patel', beltName: 'Black', stripes: 4 },
    ]);
    await openStudents(page, gym);

    await chooseOption(page, 'Ready 2');

    await expect(getStudentRows(page)).toHaveText([
      /^Ana Costa.*Stripe$/,
      /^Cara Doyle.*Belt$/,
    ]);
  },
);

test('grading day gives each selected student the award that is due', async ({
  page,
  gym,
}) => {
  await gym.addStudents([
    { displayName: 'Ana Costa', classesSinceLastAward: 10 },
    { displayName: 'Ben Reid', classesSinceLastAward: 12 },
    { displayName: 'Cara Doyle', stripes: 4 },
  ]);
  await openStudents(page, gym);
  await chooseOption(page, 'Ready 3');
  await tapButton(page, 'Award several');

  await page.getByRole('checkbox', { name: 'Select all' }).tap();
  await page.getByRole('checkbox', { name: 'Ben Reid' }).tap();
  await expectAccessible(page);
  await tapDialogButton(page, 'Award 2 students');
  await tapDialogButton(page, 'Award');

  await expect(getStudentRows(page)).toHaveText([/^Ben Reid/]);
  expect(await gym.findStudent('Ana Costa')).toMatchObject({ stripes: 1 });
  expect(await gym.findStudent('Cara Doyle')).toMatchObject({
    beltId: gym.getBelt('Blue').id,
    stripes: 0,
  });
});

test(
  'grading day can promote past the next belt',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    await gym.addStudent({ stripes: 4 });
    await openStudents(page, gym);
    await chooseOption(page, 'Ready 1');
    await tapButton(page, 'Award several');
    await page.getByRole('checkbox', { name: 'Erin Walsh' }).tap();
    await tapDialogButton(page, 'Award 1 student');

    await tapDialogButton(page, '1 student moves from White belt to, Blue');
    await chooseOption(page, 'Purple');
    await tapDialogButton(page, 'Award');

    await expect
      .poll(() => gym.findStudent('Erin Walsh'))
      .toMatchObject({ beltId: gym.getBelt('Purple').id });
  },
);
