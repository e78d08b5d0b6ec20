const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const { test } = require('node:test');
const kotlin = require('@ast-grep/lang-kotlin');
const ruby = require('@ast-grep/lang-ruby');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const { findFiles, readPlist, readText, readXml } = require('./projectFiles');

registerDynamicLanguage({ kotlin, ruby, swift });

const FILE_PATTERNS = {
  kotlin: /\.kt$/,
  ruby: /(Podfile|\.podspec)$/,
  swift: /\.swift$/,
};

/** Tree-sitter marks unexpected text as ERROR, and inserts an empty node for a missing token. */
function findErrorLines(language, filePath) {
  return parse(language, readText(filePath))
    .root()
    .findAll({ rule: { any: [{ kind: 'ERROR' }, { regex: '^$' }] } })
    .map(node => `line ${node.range().start.line + 1}`);
}

for (const [language, filePattern] of Object.entries(FILE_PATTERNS)) {
  for (const filePath of findFiles(filePattern)) {
    test(`${filePath} has no syntax errors`, () => {
      assert.deepEqual(findErrorLines(language, filePath), []);
    });
  }
}

for (const filePath of findFiles(/\.(xml|storyboard|xcscheme)$/)) {
  test(`${filePath} is well-formed XML`, () => {
    assert.doesNotThrow(() => readXml(filePath));
  });
}

for (const filePath of findFiles(/\.(plist|entitlements|xcprivacy)$/)) {
  test(`${filePath} is a property list`, () => {
    assert.doesNotThrow(() => readXml(filePath));
    assert.notDeepEqual(readPlist(filePath), {});
  });
}

test('the Kotlin files pass ktlint', context => {
  const { error, status, stderr, stdout } = spawnSync(
    'ktlint',
    findFiles(/\.kt$/),
    { encoding: 'utf8' },
  );
  if (error?.code === 'ENOENT' && !process.env.CI) {
    context.skip('ktlint is not installed');
    return;
  }

  assert.ifError(error);
  assert.equal(status, 0, stdout + stderr);
});
