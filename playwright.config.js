const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/chromium');

const port = Number(process.env.ROMBO_PORT ?? 4317);
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  outputDir: 'build/test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', grepInvert: /@thorough/ },
    { name: 'languages', testDir: 'e2e', testMatch: 'languages.spec.ts' },
    {
      name: 'screens',
      testDir: 'dev/screens',
      testMatch: '*.screens.ts',
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.ts',
      timeout: 900_000,
    },
  ],
  webServer: {
    command: `npx vite preview --port ${port} --strictPort`,
    url: baseURL,
  },
});
