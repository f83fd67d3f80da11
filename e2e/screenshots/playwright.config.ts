import { defineConfig } from '@playwright/test';
import { createBaseConfig, DEVICES } from '../support/base-config';
import type { ScreenshotOptions } from '../support/screenshots';

const EXTRA_DEVICES = {
  'small-phone': { viewport: { width: 360, height: 640 } },
  'landscape-phone': { viewport: { width: 844, height: 390 } },
  'portrait-tablet': { viewport: { width: 820, height: 1180 } },
  'large-tablet': { viewport: { width: 1366, height: 1024 } },
};

const devices = process.env.EXTRA_SIZES
  ? { ...DEVICES, ...EXTRA_DEVICES }
  : DEVICES;

// A test tagged @tablet or @phone runs at those sizes only.
export default defineConfig<ScreenshotOptions>(createBaseConfig(), {
  projects: Object.entries(devices).flatMap(([size, device]) =>
    (['dark', 'light'] as const).map(theme => ({
      name: `${size}-${theme}`,
      use: { ...device, theme, colorScheme: theme },
      grepInvert: size.endsWith('phone') ? /@tablet/ : /@phone/,
    })),
  ),
});
