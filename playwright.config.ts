import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
} from './test/browser/support/addresses';
import { findChromium } from './test/browser/support/chromium';

// The server seeds the sample shifts in this zone, and the browser shows them in it.
process.env.TZ = 'America/Los_Angeles';

export default defineConfig({
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    timezoneId: process.env.TZ,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  webServer: [
    {
      command: 'npm run -s py -- python -m dev.server.temporary',
      url: `${API_URL}/health`,
      env: { PORT: API_PORT },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
      command: `npx expo start dev --port ${APP_PORT}`,
      url: APP_URL,
      env: { PORT: API_PORT, EXPO_OFFLINE: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
  ],
});
