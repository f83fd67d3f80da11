import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  getButton,
  getDialog,
  openStaffTab,
  pickValue,
  signIn,
  test,
} from './support';
import { openAttendanceExport } from './support/import-actions';

async function shareExport(page: Page) {
  const pendingDownload = page.waitForEvent('download');
  await getButton(getDialog(page), 'Export').tap();
  const download = await pendingDownload;
  const text = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), text };
}

test(
  'the students export reaches the share sheet',
  { tag: '@phone' },
  async ({ page, gym }) => {
    await gym.addStudents(['José Núñez', '=1+1']);
    await signIn(page, gym.owner);
    await openStaffTab(page, 'Students');
    await getButton(page, 'Export').tap();
    await expectAccessible(page);

    const { fileName, text } = await shareExport(page);

    expect(fileName).toBe('students-2027-01-11.csv');
    expect(text).toMatch(/^\ufeffName,.*\r\n'=1\+1,.*\r\nJosé Núñez,White,/);
  },
);

test(
  'the attendance export holds the chosen dates',
  { tag: '@tablet' },
  async ({ page, gym }) => {
    const student = await gym.addStudent();
    await gym.addCheckIn(student.id, `${gym.slot.id}_2027-01-04`);
    await gym.addCheckIn(student.id, gym.sessionId);
    await openAttendanceExport(page, gym);
    await expectAccessible(page);
    await pickValue(page, 'From', '2027-01-05');

    const { text } = await shareExport(page);

    expect(text.trim().split('\r\n').slice(1)).toEqual([
      expect.stringContaining('2027-01-11,Adults BJJ,18:00,19:00,Erin Walsh,'),
    ]);
  },
);
