import type { Page } from '@playwright/test';
import type { GymClient } from '../../dev/server/gym-client';
import { openStaffTab, signIn } from './actions';
import { getButton } from './controls';
import { openStudents } from './student-actions';

export async function openImportSheet(
  page: Page,
  gym: GymClient,
): Promise<void> {
  await openStudents(page, gym);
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

export async function openAttendanceExport(
  page: Page,
  gym: GymClient,
): Promise<void> {
  await signIn(page, gym.owner);
  await openStaffTab(page, 'Attendance');
  await page.getByRole('button', { name: /^Export/ }).tap();
}
