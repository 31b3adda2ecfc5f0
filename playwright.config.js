import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE_VIEWPORT } from './scripts/lib/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 30_000 },
  use: { viewport: PHONE_VIEWPORT, hasTouch: true, launchOptions: chromiumOptions, screenshot: 'only-on-failure' },
});
