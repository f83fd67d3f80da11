import type { Locator, Page } from '@playwright/test';

/** A class on the week's board or list. */
export function getSlotButton(
  page: Page,
  title: string,
  weekday: string,
): Locator {
  return page.getByRole('button', { name: `${title}, ${weekday}` });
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
