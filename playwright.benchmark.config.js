const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const baseConfig = require('./playwright.config');

const API_PORT = 8200;
const PREVIEW_PORT = 8282;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
const outputDirectory = path.join(__dirname, 'build/benchmark');
process.env.API_URL = `http://127.0.0.1:${API_PORT}`;

// The API and the seeding command both inherit these.
process.env.LITTLESHELF_DATABASE_NAME = 'littleshelf_app_benchmark';
process.env.LITTLESHELF_DATA_DIRECTORY = path.join(
  outputDirectory,
  'server-data',
);
process.env.LITTLESHELF_PUBLIC_URL = process.env.API_URL;

module.exports = defineConfig({
  testDir: 'benchmarks',
  testMatch: 'app.benchmark.js',
  outputDir: outputDirectory,
  reporter: 'list',
  workers: 1,
  maxFailures: 1,
  timeout: 600000,
  globalTimeout: 1200000,
  expect: baseConfig.expect,
  use: { ...baseConfig.use, baseURL: previewUrl, timezoneId: 'UTC' },
  webServer: [
    {
      command: `npm run dev:database -- --reset && poetry -C server run uvicorn dev.api:app --port ${API_PORT} --log-level warning`,
      url: `${process.env.API_URL}/health`,
      timeout: 120000,
    },
    {
      command: `npx metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: `${previewUrl}/dev/preview/index.bundle?platform=web&dev=false&minify=false`,
      timeout: 600000,
    },
  ],
});
