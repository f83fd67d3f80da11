import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/settings';
import { listAccessibilityViolations } from './accessibility';
import { runOnSettledPage } from './clock';
import { test as baseTest } from './fixtures';

export * from './index';

export interface ScreenshotOptions {
  theme: 'dark' | 'light';
}

interface ScreenshotFixtures {
  /** Writes `screenshots/<size>-<theme>/<name>.png` and checks accessibility. */
  capture(name: string, target?: Page): Promise<void>;
}

/** Stores the preference that Settings stores, unless the app already has one. */
function storeThemePreference(theme: string) {
  const key = 'device/persist:preferences';
  if (location.protocol === 'http:' && !localStorage.getItem(key)) {
    const fields = {
      theme: JSON.stringify(theme),
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    };
    localStorage.setItem(key, JSON.stringify(fields));
  }
}

export const test = baseTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  theme: ['dark', { option: true }],

  context: async ({ context, theme }, provide) => {
    await context.addInitScript(storeThemePreference, theme);
    await provide(context);
  },

  openDevice: ({ openDevice, theme }, provide) =>
    provide(async options => {
      const page = await openDevice(options);
      await page.addInitScript(storeThemePreference, theme);
      return page;
    }),

  capture: async ({ page }, provide, { project }) => {
    const directory = path.join(PROJECT_DIRECTORY, 'screenshots', project.name);
    await provide((name, target = page) =>
      runOnSettledPage(target, async () => {
        await target.screenshot({ path: path.join(directory, `${name}.png`) });
        // A soft assertion lets the test capture its remaining states.
        expect
          .soft(await listAccessibilityViolations(target), name)
          .toEqual([]);
      }),
    );
  },
});
