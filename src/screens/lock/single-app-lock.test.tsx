import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { createTestAdapters } from '../../../test/adapters';
import { installBackButton } from '../../../test/back-button';
import { checkIn, isTicked, tapTile } from '../../../test/kiosk-actions';
import {
  createGymServer,
  ERIN,
  installFakeClock,
  JOAO,
} from '../../../test/kiosk-fixture';
import { advanceAppTime, renderApp } from '../../../test/render-app';
import {
  createServerWithPin,
  fillField,
  isKioskShown,
  openPinPad,
  openStaffArea,
  openStaffTab,
  pressButton,
  STAFF_PIN,
} from '../../../test/staff-actions';

installFakeClock();

async function renderOnAndroid({
  hasDeviceOwner = false,
  server = createServerWithPin(),
} = {}) {
  const { singleAppLock } = createTestAdapters();
  singleAppLock.platform = 'android';
  singleAppLock.hasDeviceOwner = hasDeviceOwner;
  await renderApp({ server, adapterOverrides: { singleAppLock } });
  return singleAppLock;
}

describe('the screen', () => {
  it('is kept awake again on return to the foreground', async () => {
    const { adapters } = await renderApp();
    const { activationCount } = adapters.keepAwake;

    act(() => adapters.appLifecycle.enterForeground());
    await advanceAppTime();

    expect(activationCount).toBeGreaterThan(0);
    expect(adapters.keepAwake.activationCount).toBe(activationCount + 1);
  });

  it('hides the system bars on the kiosk', async () => {
    const lock = await renderOnAndroid();

    const statusBars = screen.UNSAFE_getAllByType(StatusBar);
    expect(statusBars.some(({ props }) => props.hidden)).toBe(true);
    expect(lock.isNavigationBarHidden).toBe(true);
  });

  it('shows the navigation bar in the staff area', async () => {
    const lock = await renderOnAndroid();

    await openStaffArea();

    expect(lock.isNavigationBarHidden).toBe(false);
  });
});

describe('lock task mode', () => {
  it('starts on a provisioned device', async () => {
    const lock = await renderOnAndroid({ hasDeviceOwner: true });

    expect(lock.state).toBe('locked');
  });

  it('does not start on an ordinary device', async () => {
    const lock = await renderOnAndroid();

    expect(lock.state).toBe('unlocked');
  });

  it('does not start before the gym has a PIN', async () => {
    const server = createGymServer();

    const lock = await renderOnAndroid({ hasDeviceOwner: true, server });

    expect(lock.state).toBe('unlocked');
  });

  it('stays stopped until the kiosk shows again', async () => {
    const lock = await renderOnAndroid({ hasDeviceOwner: true });
    await openStaffTab('Settings');
    await pressButton(/^Single-app lock/);

    await pressButton('Stop the lock');
    expect(lock.state).toBe('unlocked');

    await pressButton('Back to kiosk');
    expect(lock.state).toBe('locked');
  });

  it('stops on sign-out', async () => {
    const lock = await renderOnAndroid({ hasDeviceOwner: true });
    await openStaffTab('Settings');
    await pressButton('Sign out');
    await fillField('Staff PIN', STAFF_PIN);

    await pressButton('Sign out');

    expect(lock.state).toBe('unlocked');
  });
});

describe("Android's back button", () => {
  it('does not leave Kiosk Home', async () => {
    const pressBack = installBackButton();
    await renderOnAndroid();

    expect(await pressBack()).toBe(true);
  });

  it('closes the PIN pad', async () => {
    const pressBack = installBackButton();
    await renderOnAndroid();
    await openPinPad();

    await pressBack();

    expect(isKioskShown()).toBe(true);
  });

  it('leaves the sign-in screen', async () => {
    const pressBack = installBackButton();
    await renderApp({ isSignedIn: false });

    expect(await pressBack()).toBe(false);
  });
});

describe('a rendering error', () => {
  async function renderWithFault() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const fault = { isActive: false };
    function throwWhenActive() {
      if (fault.isActive) {
        throw new Error('fault.isActive is set');
      }
      return null;
    }
    const app = await renderApp({
      server: createServerWithPin(),
      adapterOverrides: {
        // Confirmation renders the gradient, and Settings reads the version.
        Gradient: throwWhenActive,
        deviceInfo: {
          ...createTestAdapters().deviceInfo,
          getAppVersion: () => throwWhenActive() ?? '1.0.0',
        },
      },
    });
    return { ...app, fault };
  }

  it('shows a notice', async () => {
    const { fault } = await renderWithFault();
    fault.isActive = true;

    await tapTile(ERIN);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Kiosk Home with the queue intact', async () => {
    const { fault, server } = await renderWithFault();
    server.switches.isOffline = true;
    await checkIn(ERIN);
    fault.isActive = true;
    await tapTile(JOAO);
    fault.isActive = false;

    await advanceAppTime(3000);

    expect([isTicked(ERIN), isTicked(JOAO)]).toEqual([true, true]);
    expect(screen.getByText(/2 pending/)).toBeOnTheScreen();
  });

  it('locks the staff area', async () => {
    const { fault } = await renderWithFault();
    await openStaffTab('Settings');
    fault.isActive = true;
    await pressButton(/^Theme/);
    fault.isActive = false;

    await advanceAppTime(3000);

    expect(isKioskShown()).toBe(true);
  });
});
