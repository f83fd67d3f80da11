import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { installFakeClock } from '../../../test/kiosk-fixture';
import {
  advanceAppTime,
  renderApp,
  resizeWindow,
} from '../../../test/render-app';
import {
  createServerWithPin,
  fillField,
  openStaffTab,
  pressButton,
} from '../../../test/staff-actions';

installFakeClock();

afterEach(() => jest.restoreAllMocks());

async function openPinSheet(window?: { width: number; height: number }) {
  await renderApp({ server: createServerWithPin(), window });
  await openStaffTab('Settings');
  await pressButton('Staff PIN');
}

async function openDiscardDialog() {
  await openPinSheet();
  await fillField("Owner's password", 'typed');
  await pressButton('Close');
}

it('stacks a sheet and its dialog without a view controller on iOS', async () => {
  await openDiscardDialog();

  expect(screen.getAllByTestId('ios-modal')).toHaveLength(2);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

it('stacks a sheet and its dialog as native modals on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openDiscardDialog();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(2);
});

it('keeps the input of a sheet when a small tablet is rotated', async () => {
  await openPinSheet({ width: 960, height: 600 });
  await fillField("Owner's password", 'typed');

  resizeWindow({ width: 600, height: 960 });
  await advanceAppTime();

  expect(screen.getByLabelText("Owner's password")).toHaveDisplayValue('typed');
});

it('applies the rotated layout once the sheet has closed', async () => {
  await openPinSheet({ width: 960, height: 600 });
  resizeWindow({ width: 600, height: 960 });

  await pressButton('Close');

  expect(screen.queryByText('Change password')).not.toBeOnTheScreen();
});

it('announces the error of a field', async () => {
  await openPinSheet();

  await pressButton(/Save/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter the password',
  );
});

describe('with the file picker open on iOS', () => {
  async function openFilePicker() {
    let cancelPicker = () => {};
    await renderApp({
      server: createServerWithPin({ students: [] }),
      adapterOverrides: {
        filePicker: {
          pickSpreadsheet: () =>
            new Promise(resolve => {
              cancelPicker = () => resolve(null);
            }),
        },
      },
    });
    await openStaffTab('Students');
    await pressButton(/^Import/);
    await pressButton(/Choose a file/);
    return cancelPicker;
  }

  it('hides the sheet, which would cover the picker', async () => {
    await openFilePicker();

    expect(
      screen.getByTestId('ios-modal', { includeHiddenElements: true }),
    ).toHaveStyle({ opacity: 0, pointerEvents: 'none' });
  });

  it('shows the sheet again when the picker is cancelled', async () => {
    const cancelPicker = await openFilePicker();

    await act(async () => cancelPicker());

    expect(screen.getByTestId('ios-modal')).toBeVisible();
  });
});
