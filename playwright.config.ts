import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/stack/prerequisites';
import { VIEWPORT } from './test/support/phone';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath(), args: ['--enable-unsafe-swiftshader'] },
  },
});
