const assert = require('node:assert/strict');
const fs = require('node:fs');
const { test } = require('node:test');
const { dependencies } = require('../../package.json');
const {
  findFiles,
  findMissingFiles,
  findMissingValues,
  readText,
  runCommand,
} = require('./projectFiles');

const runTool = commandLine =>
  runCommand('npx', '--no', '--', ...commandLine.split(' '));

const isExpoModule = packageName =>
  fs.existsSync(`node_modules/${packageName}/expo-module.config.json`);
const reactNativeLibraries = Object.keys(dependencies).filter(
  packageName =>
    fs.existsSync(`node_modules/${packageName}/android/src`) &&
    !isExpoModule(packageName),
);

test('the React Native CLI finds both projects', () => {
  const { project } = JSON.parse(runTool('react-native config'));

  assert.equal(project.android.mainActivity, '.MainActivity');
  assert.match(project.ios.xcodeProject.name, /^LittleShelf\./);
});

test('no native module is installed twice', () => {
  const { duplicates } = JSON.parse(
    runTool('expo-modules-autolinking verify --json'),
  );

  assert.deepEqual(duplicates, []);
});

for (const platform of ['android', 'ios']) {
  test(`every React Native library is linked on ${platform}`, () => {
    const config = JSON.parse(
      runTool(
        `expo-modules-autolinking react-native-config --json --platform ${platform}`,
      ),
    );

    assert.deepEqual(
      findMissingValues(reactNativeLibraries, Object.keys(config.dependencies)),
      [],
    );
  });
}

for (const platform of ['android', 'apple']) {
  test(`the modules in modules/ are linked on ${platform}`, () => {
    const expectedNames = findFiles(/expo-module\.config\.json$/)
      .filter(filePath =>
        JSON.parse(readText(filePath)).platforms.includes(platform),
      )
      .map(filePath => filePath.split('/')[1]);
    const { modules } = JSON.parse(
      runTool(`expo-modules-autolinking resolve --json --platform ${platform}`),
    );

    assert.deepEqual(
      findMissingValues(
        expectedNames,
        modules.map(module => module.packageName),
      ),
      [],
    );
  });
}

test('codegen accepts the specs of every library', () => {
  const outputDirectory = 'build/codegen';
  fs.rmSync(outputDirectory, { force: true, recursive: true });

  runTool(
    `react-native codegen --platform all --outputPath ${outputDirectory}`,
  );

  assert.deepEqual(
    findMissingFiles([
      `${outputDirectory}/android/app/build/generated`,
      `${outputDirectory}/build/generated/ios`,
    ]),
    [],
  );
});
