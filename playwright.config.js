const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/findChromium');

const API_PORT = 8100;
const PREVIEW_PORT = 8182;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
process.env.API_URL = `http://127.0.0.1:${API_PORT}`;

const serverEnvironment = {
  LITTLESHELF_DATABASE_NAME: 'littleshelf_e2e',
  LITTLESHELF_DATA_DIRECTORY: path.join(__dirname, 'test-results/server-data'),
  LITTLESHELF_PUBLIC_URL: process.env.API_URL,
};

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  workers: '75%',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 30000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `npm run dev:database -- --reset && npx concurrently --kill-others "npm:dev:worker" "poetry -C server run uvicorn dev.api:app --port ${API_PORT} --no-access-log"`,
      env: serverEnvironment,
      url: `${process.env.API_URL}/health`,
      timeout: 120000,
    },
    {
      command: `npx metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      // Waiting for the bundle keeps its first build out of the tests' time.
      url: `${previewUrl}/dev/preview/index.bundle?platform=web&dev=false&minify=false`,
      timeout: 600000,
    },
  ],
});
