import { expect, type Locator, type Page } from '@playwright/test';
import { STAFF_PIN } from '../../dev/server/gym-client';
import type { Credentials } from '../../dev/server/messages';
import { CORNER_HOLD_DURATION_MS } from '../../src/constants/staff-lock';
import { getButton } from './controls';

/** Fills in and submits the sign-in form, without waiting for the result. */
export async function submitSignIn(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').tap();
}

/** Opens the app, signs in, and waits until the form has gone. */
export async function signIn(
  page: Page,
  credentials: Credentials,
): Promise<void> {
  await page.goto('/');
  await submitSignIn(page, credentials);
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
}

export function getStudentTile(page: Page, displayName: string): Locator {
  return page
    .getByTestId('student-tile')
    .and(page.getByRole('button', { name: displayName }));
}

export async function openPinPad(page: Page): Promise<void> {
  await page.getByTestId('staff-corner').hover();
  await page.mouse.down();
  await page.clock.runFor(CORNER_HOLD_DURATION_MS);
  await expect(getButton(page, '0')).toBeVisible();
  await page.mouse.up();
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) {
    await getButton(page, digit).tap();
  }
}

export async function openStaffArea(
  page: Page,
  pin = STAFF_PIN,
): Promise<void> {
  await openPinPad(page);
  await enterPin(page, pin);
  await expect(page.getByRole('tablist').first()).toBeVisible();
}

/** From Kiosk Home, it opens the staff area first. */
export async function openStaffTab(page: Page, name: string): Promise<void> {
  const tab = page.getByRole('tab', { name, exact: true });
  const staffCorner = page.getByTestId('staff-corner');
  await expect(tab.or(staffCorner).first()).toBeVisible();
  if (!(await tab.isVisible())) {
    await openStaffArea(page);
  }
  await tab.tap();
}

/** Locks the staff area, from the rail or from a phone's header. */
export function returnToKiosk(page: Page): Promise<void> {
  return getButton(page, /^(Kiosk|Back to kiosk)$/).tap();
}

/** The device loses its link, and the app receives a connectivity event. */
export function goOffline(page: Page): Promise<void> {
  return page.context().setOffline(true);
}

export function goOnline(page: Page): Promise<void> {
  return page.context().setOffline(false);
}

/** A cold start with the device's storage intact. Like an installed app, it also loads offline. */
export async function restartApp(page: Page): Promise<void> {
  const isAppFile = (url: URL) => !url.pathname.startsWith('/api/');
  await page.route(isAppFile, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}

/** Makes the app sync now, through the fake push gateway. */
export async function sendPushMessage(page: Page): Promise<void> {
  await page.evaluate(() => window.dispatchEvent(new Event('push-message')));
}
