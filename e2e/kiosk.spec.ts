import { TAP_GUARD_DURATION_MS } from '../src/constants/kiosk';
import {
  expect,
  expectAccessible,
  getStudentTile,
  goOffline,
  goOnline,
  restartApp,
  signIn,
  test,
} from './support';
import { checkIn } from './support/kiosk-actions';

const ERIN = {
  displayName: 'Erin Walsh',
  beltName: 'Blue',
  stripes: 2,
  classesSinceLastAward: 7,
};
const THREE_NAMES = ['Aiko Tanaka', 'Ben Halloran', 'Chloe Park'];

test.describe('with one student', () => {
  test.beforeEach(async ({ page, gym, clock }) => {
    await gym.addStudent(ERIN);
    await signIn(page, gym.owner);
    await expect(getStudentTile(page, 'Erin Walsh')).toBeEnabled();
    await clock.pause();
  });

  test('the open class gives way to the no-class message at 19:00', async ({
    page,
    clock,
  }) => {
    await expect(page.getByRole('heading')).toHaveText('Adults BJJ');

    await clock.setGymTime('19:00');

    await expect(page.getByRole('heading')).toHaveText(
      'No class right now – next: Adults BJJ Mon 18:00',
    );
    await expect(getStudentTile(page, 'Erin Walsh')).toBeDisabled();
  });

  test('a tap shows the belt and the classes left', async ({ page }) => {
    await getStudentTile(page, 'Erin Walsh').tap();

    await expect(page.getByTestId('confirmation')).toHaveText(
      /^Erin WalshChecked in · Adults BJJ 18:00Blue belt · 2 stripes2 classes to your next stripe8 of 10 classes$/,
    );
    await expectAccessible(page);
  });

  test('a check-in ticks the tile and is stored', async ({
    page,
    gym,
    clock,
  }) => {
    await checkIn(page, clock, ['Erin Walsh']);

    await expect(getStudentTile(page, 'Erin Walsh')).toHaveAccessibleName(
      /checked in$/,
    );
    await expect
      .poll(() => gym.listCheckedInNames(gym.sessionId))
      .toEqual(['Erin Walsh']);
    await expectAccessible(page);
  });

  test('a second tap leaves the count unchanged', async ({ page, clock }) => {
    await checkIn(page, clock, ['Erin Walsh']);

    await getStudentTile(page, 'Erin Walsh').tap();

    await expect(page.getByText("You're already checked in")).toBeVisible();
    await expect(page.getByText('2 classes to your next stripe')).toBeVisible();
  });

  test('Undo removes the tick and restores the count', async ({
    page,
    gym,
    clock,
  }) => {
    await getStudentTile(page, 'Erin Walsh').tap();
    await expect
      .poll(() => gym.listCheckedInNames(gym.sessionId))
      .toEqual(['Erin Walsh']);
    await clock.runFor(TAP_GUARD_DURATION_MS);

    await page.getByRole('button', { name: 'Undo' }).tap();

    await expect(getStudentTile(page, 'Erin Walsh')).not.toHaveAccessibleName(
      /checked in$/,
    );
    await expect
      .poll(() => gym.findStudent('Erin Walsh'))
      .toMatchObject({ classesSinceLastAward: 7 });
  });

  test('Undo is gone after 10 s', async ({ page, clock }) => {
    await getStudentTile(page, 'Erin Walsh').tap();
    await clock.fastForward(9000);
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();

    await clock.fastForward(1000);

    await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  });
});

test('the top stripe shows the promotion line', async ({ page, gym }) => {
  await gym.addStudent({ ...ERIN, stripes: 4 });
  await signIn(page, gym.owner);

  await getStudentTile(page, 'Erin Walsh').tap();

  await expect(
    page.getByText('Ready for promotion – ask your instructor'),
  ).toBeVisible();
});

test('the grid has 2 columns on a phone and 5 on a tablet', async ({
  page,
  gym,
}, { project }) => {
  await gym.addStudents([
    ...THREE_NAMES,
    'Dana Feldman',
    'Eli Brandt',
    'Finn Larsen',
  ]);
  await signIn(page, gym.owner);
  await expect(page.getByTestId('student-tile')).toHaveCount(6);

  const tileLefts = await page
    .getByTestId('student-tile')
    .evaluateAll(tiles => tiles.map(tile => tile.getBoundingClientRect().left));

  expect(new Set(tileLefts).size).toBe(project.name === 'phone' ? 2 : 5);
});

test('dragging down the A–Z strip reaches the last student', async ({
  page,
  sampleGym,
}) => {
  const { students } = await sampleGym.getSnapshot();
  const lastStudent = students.find(
    ({ displayName, active }) => active && displayName.startsWith('Z'),
  );
  await signIn(page, sampleGym.owner);
  const strip = page.getByTestId('letter-strip');
  await strip.hover({ position: { x: 20, y: 4 } });
  const { x, y, height } = (await strip.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + 20, y + height, { steps: 5 });

  await expect(page.getByTestId('letter-bubble')).toBeVisible();
  await expect(getStudentTile(page, lastStudent!.displayName)).toBeInViewport();
});

test('three offline check-ins survive a restart and are sent when the network returns', async ({
  page,
  gym,
  clock,
}) => {
  await gym.addStudents(THREE_NAMES);
  await signIn(page, gym.owner);
  await expect(page.getByTestId('student-tile')).toHaveCount(3);
  await goOffline(page);
  await checkIn(page, clock, THREE_NAMES);
  await restartApp(page);
  await expect(page.getByText('3 pending')).toBeVisible();

  await goOnline(page);

  await expect(page.getByText(/pending/)).toBeHidden();
  expect(await gym.listCheckedInNames(gym.sessionId)).toEqual(THREE_NAMES);
});

test(
  'a captive portal leaves the check-in confirmed and queued',
  { tag: '@tablet' },
  async ({ page, gym, clock }) => {
    await gym.addStudent(ERIN);
    await signIn(page, gym.owner);
    await expect(getStudentTile(page, 'Erin Walsh')).toBeVisible();
    await page.route('**/api/**', route =>
      route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
    );

    await checkIn(page, clock, ['Erin Walsh']);

    await expect(page.getByText('1 pending')).toBeVisible();
  },
);
