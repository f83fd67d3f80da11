import type { Page } from '@playwright/test';
import { TAP_GUARD_DURATION_MS } from '../../src/constants/kiosk';
import { getStudentTile } from './actions';
import type { GymClock } from './clock';

/** Taps Confirmation, and waits until Kiosk Home accepts taps again. */
export async function closeConfirmation(page: Page, clock: GymClock) {
  await clock.runFor(TAP_GUARD_DURATION_MS);
  await page.getByTestId('confirmation').tap();
  await clock.runFor(TAP_GUARD_DURATION_MS);
}

export async function checkIn(page: Page, clock: GymClock, names: string[]) {
  for (const name of names) {
    await getStudentTile(page, name).tap();
    await closeConfirmation(page, clock);
  }
}
