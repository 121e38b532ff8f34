import { defineConfig } from '@playwright/test';
import { PHONE } from './support/screens';

export default defineConfig({
  testDir: 'journeys',
  globalSetup: './support/set-up.ts',
  fullyParallel: true,
  // More than two cores would suggest, since journeys often wait while audio plays or records.
  workers: 3,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    viewport: PHONE,
    locale: 'en-US',
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    // Requests that pass through the worker cannot be routed, so only journeys that reload offline allow it.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
