const baseConfig = require('./playwright.config');

module.exports = {
  ...baseConfig,
  testMatch: 'screens/capture*.js',
  timeout: 1200000,
};
