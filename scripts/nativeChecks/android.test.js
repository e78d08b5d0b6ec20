const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const {
  findCaptures,
  findFiles,
  findMissingFiles,
  findMissingValues,
  readXml,
} = require('./projectFiles');

/** Returns the module's resources as `type/name`. */
function listResources(moduleDirectory) {
  return findFiles(new RegExp(`^${moduleDirectory}/src/main/res/`)).flatMap(
    filePath => {
      const [type] = path.basename(path.dirname(filePath)).split('-');
      if (type === 'values') {
        return Array.from(readXml(filePath).documentElement.childNodes)
          .filter(node => node.tagName)
          .map(element => `${element.tagName}/${element.getAttribute('name')}`);
      }
      return [
        `${type}/${path.parse(filePath).name}`,
        ...findCaptures(filePath, /@\+(id\/\w+)/g),
      ];
    },
  );
}

for (const moduleDirectory of ['android/app', 'modules/shelf-widget/android']) {
  test(`${moduleDirectory} defines every resource that it refers to`, () => {
    const references = findFiles(
      new RegExp(`^${moduleDirectory}/.*\\.(kt|xml)$`),
    )
      .flatMap(filePath =>
        findCaptures(filePath, /(?:[">]@|(?<![\w.])R\.)(\w+[./]\w+)/g),
      )
      .map(reference => reference.replace('.', '/'))
      // AppCompat defines the resources prefixed with abc_.
      .filter(reference => !reference.includes('/abc_'));

    assert.deepEqual(
      findMissingValues(references, listResources(moduleDirectory)),
      [],
    );
  });

  test(`${moduleDirectory} has a source file for each class in its manifest`, () => {
    const [namespace] = findCaptures(
      `${moduleDirectory}/build.gradle`,
      /namespace "(.+)"/g,
    );
    const sourcePaths = findCaptures(
      `${moduleDirectory}/src/main/AndroidManifest.xml`,
      /android:name="\.(\w+)"/g,
    ).map(
      className =>
        `${moduleDirectory}/src/main/java/${namespace.replaceAll('.', '/')}/${className}.kt`,
    );

    assert.deepEqual(findMissingFiles(sourcePaths), []);
  });
}

test('every relative path in the Gradle scripts exists', () => {
  const referencedPaths = findFiles(/\.gradle$/).flatMap(filePath =>
    findCaptures(filePath, /"(\.\.\/[^"]+)"/g).map(relativePath =>
      path.join(path.dirname(filePath), relativePath),
    ),
  );

  assert.deepEqual(findMissingFiles(referencedPaths), []);
});

test('every sound file has a valid resource name', () => {
  for (const fileName of fs.readdirSync('src/assets/sounds')) {
    assert.match(fileName, /^[a-z][a-z0-9_]*\.wav$/);
  }
});

test('the notification icon exists', () => {
  const [iconName] = findCaptures(
    'src/services/NotificationService/androidOptions.js',
    /smallIcon: '(\w+)'/g,
  );

  assert.ok(listResources('android/app').includes(`drawable/${iconName}`));
});

test('cloud backup is disabled', () => {
  const [application] = Array.from(
    readXml('android/app/src/main/AndroidManifest.xml').getElementsByTagName(
      'application',
    ),
  );

  assert.equal(application.getAttribute('android:allowBackup'), 'false');
});
