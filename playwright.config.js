const { defineConfig } = require('@playwright/test');

const { expoEnvironment } = require('./dev/scripts/environment');
const { launchOptions, VIEWPORTS } = require('./e2e/support/browser');
const { API_URL, APP_PORT, APP_URL, testEnvironment } = require('./e2e/support/environment');

module.exports = defineConfig({
  outputDir: 'output/playwright',
  // All tests share one database, which each of them resets.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    launchOptions,
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['camera', 'microphone'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
    { name: 'benchmark', testDir: 'benchmark/app', testMatch: '*.benchmark.js', timeout: 1_800_000 },
  ],
  webServer: [
    {
      command: 'npm run dev:server -- --host 127.0.0.1',
      env: testEnvironment,
      url: `${API_URL}/health`,
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 3000 },
    },
    {
      command: `expo export --platform web dev/browser && serve --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT} dev/browser/dist`,
      env: { ...expoEnvironment, NO_UPDATE_CHECK: '1' },
      url: APP_URL,
      timeout: 600_000,
    },
  ],
});
