const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const { test } = require('node:test');
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const { findFiles, readPlist, readText, readXml } = require('./projectFiles');

registerDynamicLanguage({ kotlin, swift });

for (const filePath of findFiles(/\.(kt|swift)$/)) {
  test(`${filePath} has no syntax errors`, () => {
    const root = parse(
      filePath.endsWith('.kt') ? 'kotlin' : 'swift',
      readText(filePath),
    ).root();
    // Tree-sitter marks unexpected text as ERROR, and inserts an empty node for a missing token.
    const errorNodes = root.findAll({
      rule: { any: [{ kind: 'ERROR' }, { regex: '^$' }] },
    });

    assert.deepEqual(
      errorNodes.map(node => `line ${node.range().start.line + 1}`),
      [],
    );
  });
}

for (const filePath of findFiles(/(Podfile|\.podspec)$/)) {
  test(`${filePath} has no syntax errors`, async () => {
    const { loadPrism } = await import('@ruby/prism');
    const parseRuby = await loadPrism();

    assert.deepEqual(parseRuby(readText(filePath)).errors, []);
  });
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
