const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, test } = require('node:test');

const VALID_SETTINGS = {
  apiUrl: 'https://api.example.test',
  privacyUrl: 'https://example.test/privacy',
  termsUrl: 'https://example.test/terms/',
};

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'release-settings-'));
after(() => fs.rmSync(directory, { recursive: true }));

function checkSettings(overrides) {
  const settingsPath = path.join(directory, 'release.json');
  fs.writeFileSync(
    settingsPath,
    JSON.stringify({ ...VALID_SETTINGS, ...overrides }),
  );
  return spawnSync(
    process.execPath,
    [require.resolve('../checkReleaseSettings'), settingsPath],
    { encoding: 'utf8' },
  );
}

test('a release build accepts HTTPS settings', () => {
  assert.equal(checkSettings({}).status, 0);
});

for (const [key, value] of [
  ['apiUrl', ''],
  ['apiUrl', 'http://api.example.test'],
  ['apiUrl', 'https://api.example.test '],
  ['privacyUrl', 'example.test/privacy'],
  ['termsUrl', undefined],
]) {
  test(`a release build refuses ${key} ${JSON.stringify(value)} by name`, () => {
    const { status, stderr } = checkSettings({ [key]: value });

    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`^error: ${key} `));
  });
}
