import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

/** Redraws docs/images: `npm run e2e -- --config e2e/screenshots`. */
export default defineConfig(tests, {
  testDir: '.',
  testMatch: 'takeScreenshots.ts',
  outputDir: '../../test-results',
  use: { deviceScaleFactor: 1.5 },
});
