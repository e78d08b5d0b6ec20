/**
 * Builds the iOS and Android release bundles as Xcode and Gradle do, compiles them with
 * Hermes, and checks their modules, their start-up and their size.
 *
 * Usage: npm run check:bundles -- [options of `react-native bundle`]
 */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { name: appName } = require('../app.json');
const { evaluateBundle } = require('./evaluateBundle');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const MAX_BYTECODE_MEGABYTES = 6;
const DEV_MODULE_PATTERN =
  /^(dev|e2e|src\/testing|node_modules\/react-native-web)\//;
// Gradle's default flags, and Xcode's because the Release configuration sets SOURCEMAP_FILE.
const HERMES_FLAGS = ['-O', '-output-source-map'];
const HERMES_DIRECTORIES = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
  'win32-x64': 'win64-bin',
};

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function buildBundle(platform, bundlePath) {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.join(OUTPUT_DIRECTORY, `${platform}-assets`),
  };
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      ...Object.entries(options).flat(),
      ...process.argv.slice(2),
    ],
    { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function checkModules(platform, bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source =>
    path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  const devModulePaths = modulePaths.filter(modulePath =>
    DEV_MODULE_PATTERN.test(modulePath),
  );
  if (!modulePaths.includes('src/App.js')) {
    reportFailure(`${platform}: the source map does not list src/App.js.`);
  } else if (devModulePaths.length > 0) {
    reportFailure(
      `${platform}: the release bundle contains ${devModulePaths.join(', ')}.`,
    );
  } else {
    console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
  }
}

function checkEntryPoint(platform, bundlePath) {
  if (evaluateBundle(bundlePath).includes(appName)) {
    console.log(`${platform}: the entry point registers ${appName}`);
  } else {
    reportFailure(`${platform}: the entry point does not register ${appName}.`);
  }
}

function checkBytecode(platform, bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMES_DIRECTORIES[host]) {
    console.log(
      `${platform}: Hermes compilation skipped; hermes-compiler has no binary for ${host}.`,
    );
    return;
  }
  const compilerPath = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMES_DIRECTORIES[host],
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    compilerPath,
    [...HERMES_FLAGS, '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const megabytes = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    reportFailure(
      `${platform}: the bytecode exceeds the limit of ${MAX_BYTECODE_MEGABYTES} MB.`,
    );
  }
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  checkModules(platform, bundlePath);
  checkEntryPoint(platform, bundlePath);
  checkBytecode(platform, bundlePath);
}
