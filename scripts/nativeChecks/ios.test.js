const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const {
  findCaptures,
  findFiles,
  findMissingFiles,
  findMissingValues,
  readPlist,
} = require('./projectFiles');
const {
  filePaths,
  objectIds,
  PROJECT_PATH,
  targets,
} = require('./xcodeProject');

const [appTarget, widgetTarget] = targets;
const appInfo = readPlist('ios/LittleShelf/Info.plist');
// The icon package's pod copies these into the app.
const iconFontNames = fs.readdirSync(
  'node_modules/@react-native-vector-icons/ionicons/fonts',
);

test('the project defines every object id that it and its scheme refer to', () => {
  const referencedIds = [PROJECT_PATH, ...findFiles(/\.xcscheme$/)].flatMap(
    filePath => findCaptures(filePath, /\b([0-9A-F]{24})\b/g),
  );

  assert.deepEqual(findMissingValues(referencedIds, objectIds), []);
});

test('every file in the project exists, except those that CocoaPods generates', () => {
  const scriptPaths = findCaptures(PROJECT_PATH, /\$SRCROOT\/\.\.\/([\w./]+)/g);
  const committedPaths = filePaths.filter(
    filePath => !filePath.startsWith('ios/Pods/'),
  );

  assert.deepEqual(findMissingFiles([...committedPaths, ...scriptPaths]), []);
});

for (const { name, buildSettings, resourcePaths, sourcePaths } of targets) {
  test(`${name} compiles every Swift file in its directory`, () => {
    assert.deepEqual(
      findMissingValues(
        findFiles(new RegExp(`^ios/${name}/.*\\.swift$`)),
        sourcePaths,
      ),
      [],
    );
  });

  test(`${name} has an Info.plist and entitlements in each configuration`, () => {
    const settingPaths = buildSettings.flatMap(settings => [
      `ios/${settings.INFOPLIST_FILE}`,
      `ios/${settings.CODE_SIGN_ENTITLEMENTS}`,
    ]);

    assert.deepEqual(findMissingFiles(settingPaths), []);
  });

  test(`${name} bundles its privacy manifest`, () => {
    assert.ok(resourcePaths.includes(`ios/${name}/PrivacyInfo.xcprivacy`));
  });

  test(`${name} registers exactly the fonts that it bundles`, () => {
    const expectedNames = resourcePaths
      .filter(filePath => filePath.endsWith('.ttf'))
      .map(filePath => path.basename(filePath))
      .concat(name === appTarget.name ? iconFontNames : []);

    assert.deepEqual(
      readPlist(`ios/${name}/Info.plist`).UIAppFonts.sort(),
      expectedNames.sort(),
    );
  });

  test(`${name} has every color and image that it names`, () => {
    const assetNames = fs
      .readdirSync(`ios/${name}/Images.xcassets`)
      .map(fileName => path.parse(fileName).name);
    const referencedNames = findFiles(
      new RegExp(`^ios/${name}/.*\\.(swift|storyboard)$`),
    ).flatMap(filePath =>
      findCaptures(
        filePath,
        /(?:Color\(|named: |decorative: |image=|Color" name=)"(\w+)"/g,
      ),
    );

    assert.deepEqual(findMissingValues(referencedNames, assetNames), []);
  });

  test(`${name} is entitled to the app group that the app writes to`, () => {
    const entitlements = readPlist(`ios/${name}/${name}.entitlements`);

    assert.deepEqual(entitlements['com.apple.security.application-groups'], [
      appInfo.AppGroupIdentifier,
    ]);
  });
}

test('the widget reads the app group that the app writes to', () => {
  assert.equal(
    readPlist(`ios/${widgetTarget.name}/Info.plist`).AppGroupIdentifier,
    appInfo.AppGroupIdentifier,
  );
});

test('the app bundles every font and sound', () => {
  const assetPaths = ['src/assets/fonts', 'src/assets/sounds'].flatMap(
    directory =>
      fs.readdirSync(directory).map(fileName => `${directory}/${fileName}`),
  );

  assert.deepEqual(findMissingValues(assetPaths, appTarget.resourcePaths), []);
});

test('the app embeds the widget extension', () => {
  assert.deepEqual(appTarget.embeddedProductIds, [widgetTarget.productId]);
});

test('every image in the asset catalogs exists', () => {
  const imagePaths = findFiles(/Contents\.json$/).flatMap(filePath =>
    findCaptures(filePath, /"filename"\s*: "(.+)"/g).map(fileName =>
      path.join(path.dirname(filePath), fileName),
    ),
  );

  assert.deepEqual(findMissingFiles(imagePaths), []);
});

test('the scene manifest names a class of the app', () => {
  const [configuration] =
    appInfo.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const classNames = findCaptures(
    'ios/LittleShelf/AppDelegate.swift',
    /^class (\w+)/gm,
  ).map(className => `$(PRODUCT_MODULE_NAME).${className}`);

  assert.ok(classNames.includes(configuration.UISceneDelegateClassName));
});

test('the app explains its use of the camera and the photo library', () => {
  assert.match(appInfo.NSCameraUsageDescription, /\w/);
  assert.match(appInfo.NSPhotoLibraryUsageDescription, /\w/);
});
