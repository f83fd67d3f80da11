import type { Locator, Page } from '@playwright/test';

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** The topmost sheet or dialog. */
export function getDialog(page: Page): Locator {
  return page.getByRole('dialog').last();
}

/** Of two buttons with one name, the later is in the topmost dialog. */
export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).last().tap();
}

/** Waits for the button to appear in the topmost sheet or dialog. */
export function tapDialogButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  return getButton(getDialog(page), name).tap();
}

export function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).tap();
}

/** Opens the field or row whose label starts with `label`, and picks `option` in its sheet. */
export async function chooseFieldOption(
  page: Page,
  label: string,
  option: string,
): Promise<void> {
  await tapDialogButton(page, new RegExp(`^${label}`));
  const radio = page.getByRole('radio', { name: option, exact: true });
  await radio.tap();
  await radio.waitFor({ state: 'hidden' });
}

/** Opens the picker of the time or date field with `label`, sets `value` and closes it. */
export async function pickValue(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  const field = getButton(page, new RegExp(`^${label}, `));
  await field.tap();
  await page.getByTestId('date-time-picker').fill(value);
  await field.tap();
}
