/**
 * Fails unless every release setting is an HTTPS URL. Gradle and Xcode run it before a
 * release build.
 *
 * Usage: node scripts/checkReleaseSettings.js [settings.json]
 */
const fs = require('node:fs');
const path = require('node:path');

const settingsPath = process.argv[2] ?? path.join(__dirname, '../release.json');
const settings = JSON.parse(fs.readFileSync(settingsPath, 'utf8'));

for (const key of ['apiUrl', 'privacyUrl', 'termsUrl']) {
  const value = settings[key];
  if (!/^https:\/\/\S+$/.test(value) || !URL.canParse(value)) {
    console.error(
      `error: ${key} in ${settingsPath} must be an https:// URL, but is ${JSON.stringify(value)}.`,
    );
    process.exitCode = 1;
  }
}
