import { fireEvent, screen } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import { TAP_GUARD_DURATION_MS } from '../src/constants/kiosk';
import type { Student } from '../src/types/api';
import { advanceAppTime } from './render-app';

// `fireEvent` takes no time on the fake clock, so the tests control each interval exactly.

export function getTile(student: Student) {
  return screen.getByRole('button', {
    name: new RegExp(`^${escapeRegExp(student.displayName)},`),
  });
}

export function listTileNames(): string[] {
  return screen
    .queryAllByTestId('student-tile')
    .map(tile => tile.props.accessibilityLabel.split(',')[0]);
}

export function isTicked(student: Student): boolean {
  return getTile(student).props.accessibilityLabel.endsWith('checked in');
}

export async function tapElement(element: ReturnType<typeof getTile>) {
  fireEvent.press(element);
  await advanceAppTime();
}

export async function tapTile(student: Student) {
  await tapElement(getTile(student));
}

export function queryConfirmation() {
  return screen.queryByTestId('confirmation');
}

export function queryUndoButton() {
  return screen.queryByRole('button', { name: /Undo/ });
}

/** Waits for the tap guard, then taps the button. */
export async function tapButton(name: string | RegExp) {
  await advanceAppTime(TAP_GUARD_DURATION_MS);
  await tapElement(screen.getByRole('button', { name }));
}

/** Taps Confirmation, and waits until Kiosk Home accepts taps again. */
export async function dismissConfirmation() {
  await advanceAppTime(TAP_GUARD_DURATION_MS);
  await tapElement(screen.getByTestId('confirmation'));
  await advanceAppTime(TAP_GUARD_DURATION_MS);
}

export async function checkIn(...students: Student[]) {
  for (const student of students) {
    await tapTile(student);
    await dismissConfirmation();
  }
}

export async function searchFor(query: string) {
  fireEvent.changeText(screen.getByLabelText('Find your name'), query);
  await advanceAppTime();
}
