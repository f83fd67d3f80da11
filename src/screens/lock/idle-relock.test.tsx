import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGymServer, installFakeClock } from '../../../test/kiosk-fixture';
import { advanceAppTime, renderApp } from '../../../test/render-app';
import {
  createServerWithPin,
  fillField,
  isKioskShown,
  isStaffAreaOpen,
  openStaffTab,
  pressButton,
  submitSignIn,
} from '../../../test/staff-actions';
import { MINUTE_MS } from '../../constants/time';

installFakeClock();

const NOTICE_TEXT = /Back to the kiosk in/;

async function renderSettings() {
  const app = await renderApp({ server: createServerWithPin() });
  await openStaffTab('Settings');
  return app;
}

/** No timer fires while the app is in the background. */
function skipTimeInBackground(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

function touchText(text: string | RegExp) {
  fireEvent(screen.getByText(text), 'startShouldSetResponderCapture');
}

it('locks after 2 min without a touch', async () => {
  await renderSettings();

  await advanceAppTime(2 * MINUTE_MS - 1000);
  expect(isStaffAreaOpen()).toBe(true);

  await advanceAppTime(1000);
  expect(isKioskShown()).toBe(true);
});

it('shows the notice inside an open sheet', async () => {
  await renderSettings();
  await pressButton('Staff PIN');

  await advanceAppTime(105_000);

  expect(
    within(screen.getByTestId('ios-modal')).getByText(
      'Back to the kiosk in 15 seconds',
    ),
  ).toBeOnTheScreen();
});

it('restarts the timeout on a touch of the notice', async () => {
  await renderSettings();
  await advanceAppTime(110_000);

  touchText(NOTICE_TEXT);
  await advanceAppTime(100_000);

  expect(screen.queryByText(NOTICE_TEXT)).not.toBeOnTheScreen();
  expect(isStaffAreaOpen()).toBe(true);
});

it('counts typing as activity', async () => {
  await renderSettings();
  await pressButton('Staff PIN');
  await advanceAppTime(100_000);

  await fillField("Owner's password", 'correct');
  await advanceAppTime(100_000);

  expect(screen.getByText('Set a new PIN')).toBeOnTheScreen();
});

it('counts time in the background', async () => {
  const { adapters } = await renderSettings();

  skipTimeInBackground(2 * MINUTE_MS);
  act(() => adapters.appLifecycle.enterForeground());
  await advanceAppTime();

  expect(isKioskShown()).toBe(true);
});

it('is not reopened by a touch that arrives before the overdue timer', async () => {
  await renderSettings();

  skipTimeInBackground(2 * MINUTE_MS);
  touchText('BowIn 1.0.0');
  await advanceAppTime();

  expect(isKioskShown()).toBe(true);
});

it('is not postponed by a clock that is set back', async () => {
  await renderSettings();

  jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
  await advanceAppTime(2 * MINUTE_MS);

  expect(isKioskShown()).toBe(true);
});

it('keeps the input of the first Gym Setup', async () => {
  await renderApp({
    server: createGymServer({ slots: [] }),
    isSignedIn: false,
  });
  await submitSignIn();
  await fillField('Gym name', 'Hilltop Judo');

  await advanceAppTime(10 * MINUTE_MS);

  expect(screen.getByLabelText('Gym name')).toHaveDisplayValue('Hilltop Judo');
});

describe('with the file picker open', () => {
  async function openFilePicker() {
    await renderApp({
      server: createServerWithPin({ students: [] }),
      adapterOverrides: {
        filePicker: { pickSpreadsheet: () => new Promise(() => {}) },
      },
    });
    await openStaffTab('Students');
    await pressButton(/^Import/);
    await pressButton(/Choose a file/);
  }

  it('waits longer than 2 min', async () => {
    await openFilePicker();

    await advanceAppTime(4 * MINUTE_MS);

    expect(isKioskShown()).toBe(false);
  });

  it('locks after 5 min', async () => {
    await openFilePicker();

    await advanceAppTime(5 * MINUTE_MS);

    expect(isKioskShown()).toBe(true);
  });
});
