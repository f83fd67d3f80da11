import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import clamp from 'lodash/clamp';
import { getChromiumLaunchOptions } from '../../dev/chromium';
import { GYM_TIME_ZONE } from '../../dev/server/gym-client';
import { PROJECT_DIRECTORY } from '../../dev/settings';

export const DEVICES = {
  tablet: { viewport: { width: 1180, height: 820 } },
  phone: { viewport: { width: 390, height: 844 } },
};

export function createBaseConfig(): PlaywrightTestConfig {
  // Workers load the configuration again, and inherit the first process's value.
  process.env.E2E_RUN_ID ??= String(process.pid);
  return {
    testMatch: '*.spec.ts',
    globalSetup: path.join(__dirname, 'global-setup.ts'),
    outputDir: path.join(
      PROJECT_DIRECTORY,
      'test-results',
      `run-${process.env.E2E_RUN_ID}`,
    ),
    fullyParallel: true,
    // Each worker runs a browser, a server and a preview.
    workers: clamp(Math.floor(availableParallelism() / 2), 2, 4),
    retries: 0,
    forbidOnly: Boolean(process.env.CI),
    timeout: 90_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: {
      launchOptions: getChromiumLaunchOptions(),
      locale: 'en-GB',
      timezoneId: GYM_TIME_ZONE,
      hasTouch: true,
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
    },
  };
}
