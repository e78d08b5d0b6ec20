const { defineConfig } = require('@playwright/test');

const MINUTE_MS = 60 * 1000;

// These tests need no browser and start their own servers. See docs/reliability.md.
module.exports = defineConfig({
  testDir: 'e2e/faults',
  testMatch: '*.faults.js',
  outputDir: 'build/faults',
  reporter: 'list',
  workers: 1,
  timeout: 5 * MINUTE_MS,
  globalTimeout: 30 * MINUTE_MS,
  expect: { timeout: 3 * MINUTE_MS },
});
