const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { DOMParser, onWarningStopParsing } = require('@xmldom/xmldom');
const plist = require('plist');

// Every path in these checks is relative to the repository root.
process.chdir(path.join(__dirname, '../..'));

const runCommand = (command, ...parameters) =>
  execFileSync(command, parameters, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });

// Git's listing leaves out Pods and build output.
const nativeFiles = runCommand(
  'git',
  'ls-files',
  '--cached',
  '--others',
  '--exclude-standard',
  'android',
  'ios',
  'modules',
)
  .split('\n')
  .filter(filePath => fs.existsSync(filePath));

/** Throws when nothing matches, so that a check cannot pass by examining no file. */
function findFiles(pattern) {
  const filePaths = nativeFiles.filter(filePath => pattern.test(filePath));
  if (filePaths.length === 0) {
    throw new Error(`No native file matches ${pattern}.`);
  }
  return filePaths;
}

const readText = filePath => fs.readFileSync(filePath, 'utf8');

module.exports = {
  findFiles,
  /** Returns the first capture group of each match in the file. */
  findCaptures: (filePath, pattern) =>
    Array.from(readText(filePath).matchAll(pattern), match => match[1]),
  findMissingFiles: filePaths =>
    filePaths.filter(filePath => !fs.existsSync(filePath)),
  findMissingValues: (expectedValues, actualValues) =>
    expectedValues.filter(value => !actualValues.includes(value)),
  readPlist: filePath => plist.parse(readText(filePath)),
  readText,
  readXml: filePath =>
    new DOMParser({ onError: onWarningStopParsing }).parseFromString(
      readText(filePath),
      'text/xml',
    ),
  runCommand,
};
