import type { Locator, Page } from '@playwright/test';

/** A class on the week's board or list. */
export function getSlotButton(
  page: Page,
  title: string,
  weekday: string,
): Locator {
  return page.getByRole('button', { name: `${title}, ${weekday}` });
}

/** Opens the picker of the time or date field with `label`, sets `value` and closes it. */
export async function pickValue(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  const field = page.getByRole('button', { name: new RegExp(`^${label}, `) });
  await field.tap();
  await page.getByTestId('date-time-picker').fill(value);
  await field.tap();
}

export async function fillGymDetails(
  page: Page,
  name: string,
  pin: string,
): Promise<void> {
  await page.getByLabel('Gym name').fill(name);
  await page.getByLabel('Staff PIN', { exact: true }).fill(pin);
  await page.getByLabel('Repeat the PIN').fill(pin);
}
