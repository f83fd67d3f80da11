import type { Locator, Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import type { GymClient } from '../../dev/server/gym-client';
import { openStaffTab, signIn } from './actions';
import { getButton } from './access-actions';

export async function openStudents(page: Page, gym: GymClient) {
  await signIn(page, gym.owner);
  await openStaffTab(page, 'Students');
}

export function getStudentRows(page: Page): Locator {
  return page.getByTestId('student-row').getByRole('button');
}

export function getStudentRow(page: Page, displayName: string): Locator {
  return getStudentRows(page).filter({
    hasText: new RegExp(`^${escapeRegExp(displayName)}`),
  });
}

export async function openProgress(
  page: Page,
  gym: GymClient,
  displayName: string,
) {
  await openStudents(page, gym);
  await getStudentRow(page, displayName).tap();
}

/** Taps a button of the topmost sheet or dialog. */
export function tapDialogButton(page: Page, name: string | RegExp) {
  return page
    .getByRole('dialog')
    .last()
    .getByRole('button', { name, exact: true })
    .tap();
}

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

export function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).tap();
}

/** A tablet shows the list beside Progress, and has no Back button. */
export async function returnToList(page: Page) {
  const backButton = getButton(page, 'Back');
  if (await backButton.isVisible()) {
    await backButton.tap();
  }
}
