import type { Locator, Page } from '@playwright/test';
import type { GymClient } from '../../dev/server/gym-client';
import { openStaffTab, signIn } from './actions';
import { getButton } from './access-actions';

/** The innermost open sheet or dialog. */
export function getSheet(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export async function openImportSheet(
  page: Page,
  gym: GymClient,
): Promise<void> {
  await signIn(page, gym.owner);
  await openStaffTab(page, 'Students');
  await page.getByRole('button', { name: /^Import( a list)?$/ }).tap();
}

export async function chooseFile(
  page: Page,
  content: string | Buffer,
  name = 'members.csv',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').tap();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Opens the field or row whose label starts with `label`, and picks `option` in its sheet. */
export async function chooseOption(
  page: Page,
  label: string,
  option: string,
): Promise<void> {
  await getSheet(page)
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .tap();
  const radio = page.getByRole('radio', { name: option, exact: true });
  await radio.tap();
  await radio.waitFor({ state: 'hidden' });
}

export async function openAttendanceExport(
  page: Page,
  gym: GymClient,
): Promise<void> {
  await signIn(page, gym.owner);
  await openStaffTab(page, 'Attendance');
  await page.getByRole('button', { name: /^Export/ }).tap();
}
