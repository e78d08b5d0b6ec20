// Names that JavaScript and native code both spell out.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const { name: appName } = require('../../app.json');
const { SHELF_URL, SIGN_IN_REDIRECT_URL } = require('../../src/config/links');
const {
  findCaptures,
  findFiles,
  findMissingFiles,
  readPlist,
  readXml,
} = require('./projectFiles');

const findInNativeSources = pattern =>
  findFiles(/\.(kt|swift)$/).flatMap(filePath =>
    findCaptures(filePath, pattern),
  );

test('both platforms start the component that app.json names', () => {
  assert.deepEqual(
    findInNativeSources(
      /(?:getMainComponentName|reactNativeFactoryModuleName).* = "(\w+)"/g,
    ),
    [appName, appName],
  );
});

test('debug builds of both platforms load the dev entry point', () => {
  assert.deepEqual(
    findInNativeSources(/(?:jsMainModulePath =|forBundleRoot:) "(.+)"/g),
    ['dev/index', 'dev/index'],
  );
  assert.deepEqual(findMissingFiles(['dev/index.js']), []);
});

test('both widgets open SHELF_URL', () => {
  assert.deepEqual(findInNativeSources(/"(\w+:\/\/\w+)"/g), [
    SHELF_URL,
    SHELF_URL,
  ]);
});

test('the services request the native modules that modules/ defines', () => {
  const requestedNames = ['PhotoPickerService', 'WidgetService'].flatMap(
    service =>
      findCaptures(
        `src/services/${service}/index.js`,
        /requireNativeModule\('(\w+)'\)/g,
      ),
  );

  assert.deepEqual(
    new Set(findInNativeSources(/\bName\("(\w+)"\)/g)),
    new Set(requestedNames),
  );
});

for (const link of [SHELF_URL, SIGN_IN_REDIRECT_URL]) {
  test(`the Android manifest registers ${link}`, () => {
    const elements = readXml(
      'android/app/src/main/AndroidManifest.xml',
    ).getElementsByTagName('data');
    const links = Array.from(
      elements,
      element =>
        `${element.getAttribute('android:scheme')}://${element.getAttribute('android:host')}`,
    );

    assert.ok(links.includes(link));
  });

  test(`Info.plist registers ${link}`, () => {
    const [{ CFBundleURLSchemes }] = readPlist(
      'ios/LittleShelf/Info.plist',
    ).CFBundleURLTypes;

    assert.ok(CFBundleURLSchemes.includes(link.split(':')[0]));
  });
}
