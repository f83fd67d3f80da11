import type { Locator, Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import type { GymClient } from '../../dev/server/gym-client';
import { openStaffTab, signIn } from './actions';
import { getButton } from './controls';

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

/** A tablet shows the list beside Progress, and has no Back button. */
export async function returnToList(page: Page) {
  const backButton = getButton(page, 'Back');
  if (await backButton.isVisible()) {
    await backButton.tap();
  }
}
