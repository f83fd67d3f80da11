import { defineConfig } from '@playwright/test';
import { createBaseConfig, DEVICES } from './e2e/support/base-config';

// A test tagged @tablet or @phone runs at that size only.
export default defineConfig(createBaseConfig(), {
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  projects: [
    { name: 'tablet', use: DEVICES.tablet, grepInvert: /@phone/ },
    { name: 'phone', use: DEVICES.phone, grepInvert: /@tablet/ },
  ],
});
