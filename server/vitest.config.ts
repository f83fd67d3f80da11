import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Files share no state, and loading the modules again for each costs a quarter of the run.
    isolate: false,
    include: ['test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
