/**
 * Renders labeled sheets of scenes in both themes, each scene at tile size, at
 * 64 points and as a cutout.
 *
 * Usage: npm run contact-sheets -- [--draft scenes.toml] [--output directory] [id ...]
 */
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { chromium } = require('@playwright/test');
const esbuild = require('esbuild');
const { parse } = require('smol-toml');
const { findChromium } = require('./findChromium');
const { readCatalogScenes } = require('./readCatalog');

const FONT_DIRECTORY = path.join(__dirname, '../src/assets/fonts');
const SCENES_PER_SHEET = 20;
const VIEWPORT = { width: 1052, height: 200 };

/** Returns the scenes of a draft TOML file that has one `[id]` table per scene. */
function readDraftScenes(filePath) {
  return Object.entries(parse(fs.readFileSync(filePath, 'utf8'))).map(
    ([id, { area, illustration }]) => ({ id, area, illustration }),
  );
}

function selectScenes(scenes, ids) {
  if (ids.length === 0) {
    return scenes;
  }
  return ids.map(id => {
    const scene = scenes.find(candidate => candidate.id === id);
    if (!scene) {
      throw new Error(`No scene has the id "${id}".`);
    }
    return scene;
  });
}

function buildSheetBundle() {
  const { outputFiles } = esbuild.buildSync({
    entryPoints: [path.join(__dirname, 'contactSheets/ContactSheet.js')],
    bundle: true,
    write: false,
    globalName: 'contactSheet',
    jsx: 'automatic',
    loader: { '.js': 'jsx' },
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.js'],
    define: { 'process.env.NODE_ENV': '"production"', global: 'window' },
  });
  return outputFiles[0].text;
}

function buildFontFaces() {
  return fs
    .readdirSync(FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => {
      const family = path.basename(fileName, '.ttf');
      const data = fs.readFileSync(
        path.join(FONT_DIRECTORY, fileName),
        'base64',
      );
      return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}); }`;
    })
    .join('\n');
}

async function renderContactSheets(scenes, outputDirectory) {
  const bundle = buildSheetBundle();
  const html = `<style>${buildFontFaces()} body { margin: 0; }</style><div id="root"></div>`;
  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  try {
    for (let index = 0; index * SCENES_PER_SHEET < scenes.length; index++) {
      const entries = scenes.slice(
        index * SCENES_PER_SHEET,
        (index + 1) * SCENES_PER_SHEET,
      );
      for (const colorScheme of ['light', 'dark']) {
        const outputPath = path.join(
          outputDirectory,
          `${colorScheme}-${index + 1}.png`,
        );
        const page = await browser.newPage({
          colorScheme,
          viewport: VIEWPORT,
          deviceScaleFactor: 1.5,
        });
        await page.setContent(html);
        await page.addScriptTag({ content: bundle });
        await page.evaluate(
          `contactSheet.renderSheet(${JSON.stringify(entries)})`,
        );
        await page.screenshot({ path: outputPath, fullPage: true });
        await page.close();
        console.log(outputPath);
      }
    }
  } finally {
    await browser.close();
  }
}

const { values: options, positionals: requestedIds } = parseArgs({
  allowPositionals: true,
  options: {
    draft: { type: 'string' },
    output: { type: 'string', default: 'screenshots/contact-sheets' },
  },
});
const availableScenes = options.draft
  ? readDraftScenes(options.draft)
  : readCatalogScenes();
renderContactSheets(
  selectScenes(availableScenes, requestedIds),
  options.output,
);
