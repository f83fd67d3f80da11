import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildGym } from './builders';
import { tapElement } from './kiosk-actions';
import { createGymServer } from './kiosk-fixture';
import { advanceAppTime } from './render-app';
import { TEST_CREDENTIALS } from './server';

export const STAFF_PIN = '1234';
/** `STAFF_PIN` as Node's `pbkdf2Sync` hashes it, with few iterations. */
export const STAFF_PIN_HASH =
  'pbkdf2-sha256$10$00112233445566778899aabbccddeeff$e3ed3b0a63981863d2626e0e26c1afdb2082d9ffa57472232266df7fea576662';

export function createServerWithPin(
  seed: Parameters<typeof createGymServer>[0] & {
    role?: 'owner' | 'instructor';
  } = {},
) {
  return createGymServer({
    gym: buildGym({ staffPinHash: STAFF_PIN_HASH, staffPinLength: 4 }),
    ...seed,
  });
}

/** Of two buttons with one name, the later is in the topmost dialog. */
export async function pressButton(name: string | RegExp) {
  await tapElement(screen.getAllByRole('button', { name }).at(-1)!);
}

export async function chooseOption(name: string | RegExp) {
  await tapElement(screen.getByRole('radio', { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceAppTime();
}

export async function submitSignIn({ email, password } = TEST_CREDENTIALS) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function openPinPad() {
  act(() => fireGestureHandler(getByGestureTestId('staff-corner')));
  await advanceAppTime();
}

export async function enterPin(pin: string) {
  for (const digit of pin) {
    await pressButton(digit);
  }
}

export async function openStaffArea() {
  await openPinPad();
  await enterPin(STAFF_PIN);
}

export async function openStaffTab(name: string) {
  await openStaffArea();
  await tapElement(screen.getByRole('tab', { name }));
}

export function isStaffAreaOpen(): boolean {
  return screen.queryByRole('tab', { name: 'Settings' }) !== null;
}

export function isKioskShown(): boolean {
  return screen.queryByRole('button', { name: 'Staff area' }) !== null;
}
