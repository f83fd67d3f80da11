import { fireEvent, screen } from '@testing-library/react-native';
import { checkIn, isTicked } from '../../../test/kiosk-actions';
import { ERIN, installFakeClock } from '../../../test/kiosk-fixture';
import { advanceAppTime, launchApp, renderApp } from '../../../test/render-app';
import {
  createServerWithPin,
  enterPin,
  fillField,
  isKioskShown,
  isStaffAreaOpen,
  openPinPad,
  openStaffArea,
  pressButton,
  STAFF_PIN,
} from '../../../test/staff-actions';
import { ScreenFrame } from '../../components/layout/ScreenFrame';

installFakeClock();

const WRONG_PIN = '9999';

function renderKiosk() {
  return renderApp({ server: createServerWithPin() });
}

async function lockPinPad() {
  await openPinPad();
  await enterPin(WRONG_PIN.repeat(5));
}

describe('acceptance 10', () => {
  it('stays out of the staff area after a wrong PIN', async () => {
    await renderKiosk();
    await openPinPad();

    await enterPin(WRONG_PIN);

    expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
    expect(isStaffAreaOpen()).toBe(false);
  });

  it('opens the staff area for the correct PIN', async () => {
    await renderKiosk();
    await openPinPad();

    await enterPin(STAFF_PIN);

    expect(isStaffAreaOpen()).toBe(true);
  });
});

describe('the PIN pad', () => {
  it('opens through an accessibility action', async () => {
    await renderKiosk();

    fireEvent(screen.getByLabelText('Staff area'), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    await advanceAppTime();

    expect(screen.getByText('Enter the staff PIN')).toBeOnTheScreen();
  });

  it('deletes the last digit', async () => {
    await renderKiosk();
    await openPinPad();
    await enterPin('129');

    await pressButton('Delete last digit');
    await enterPin('34');

    expect(isStaffAreaOpen()).toBe(true);
  });

  it('closes 35 s after the last key', async () => {
    await renderKiosk();
    await openPinPad();
    await advanceAppTime(15_000);
    await enterPin('1');

    await advanceAppTime(34_000);
    expect(isKioskShown()).toBe(false);

    await advanceAppTime(1000);
    expect(isKioskShown()).toBe(true);
  });

  it('closes an abandoned "Forgot the PIN?" form', async () => {
    await renderKiosk();
    await openPinPad();
    await pressButton('Forgot the PIN?');
    await fillField("Owner's password", 'correct horse');

    await advanceAppTime(60_000);

    expect(screen.queryByText('Set a new PIN')).not.toBeOnTheScreen();
    expect(isKioskShown()).toBe(true);
  });

  it('guards the staff area again after a restart', async () => {
    const { adapters } = await renderKiosk();
    await openStaffArea();

    screen.unmount();
    await launchApp(adapters);

    expect(isKioskShown()).toBe(true);
  });
});

describe('the attempt limit', () => {
  it('names the tries left before the lockout', async () => {
    await renderKiosk();
    await openPinPad();

    await enterPin(WRONG_PIN.repeat(4));

    expect(screen.getByText('Wrong PIN. 1 try left.')).toBeOnTheScreen();
  });

  it('holds across a restart', async () => {
    const { adapters } = await renderKiosk();
    await lockPinPad();
    screen.unmount();
    await launchApp(adapters);

    await openStaffArea();

    expect(screen.getByText('Too many tries. Wait 0:30.')).toBeOnTheScreen();
  });

  it('accepts the PIN once the countdown has ended', async () => {
    await renderKiosk();
    await lockPinPad();

    await advanceAppTime(30_000);
    await enterPin(STAFF_PIN);

    expect(isStaffAreaOpen()).toBe(true);
  });

  it('leaves check-in working', async () => {
    await renderKiosk();
    await lockPinPad();
    await pressButton('Cancel');

    await checkIn(ERIN);

    expect(isTicked(ERIN)).toBe(true);
  });
});

it('leaves no screen or listener behind after repeated visits', async () => {
  const { adapters } = await renderKiosk();
  const countResources = () => ({
    screenCount: screen.UNSAFE_getAllByType(ScreenFrame).length,
    listenerCount: adapters.getListenerCount(),
  });
  const expectedCounts = countResources();

  for (let index = 0; index < 3; index += 1) {
    await openPinPad();
    await pressButton('Cancel');
    await openStaffArea();
    await pressButton('Back to kiosk');
  }

  expect(countResources()).toEqual(expectedCounts);
});
