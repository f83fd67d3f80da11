import type { Page } from '@playwright/test';
import { openStaffTab } from './actions';
import { tapButton } from './controls';

/** Tapping the selected tab also returns a phone to the menu. `title` is the start of a row in the Settings menu. */
export async function openSetting(page: Page, title: string): Promise<void> {
  await openStaffTab(page, 'Settings');
  await tapButton(page, new RegExp(`^${title}`));
}

/** Answers every check-in with a refusal, until the returned function is called. */
export async function refuseCheckIns(page: Page): Promise<() => Promise<void>> {
  const pattern = '**/api/checkins';
  await page.route(pattern, route =>
    route.fulfill({
      status: 404,
      json: { code: 'not_found', message: 'studentId does not exist' },
    }),
  );
  return () => page.unroute(pattern);
}
