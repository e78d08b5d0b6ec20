const fs = require('node:fs');
const path = require('node:path');
const { parse } = require('smol-toml');

const CONTENT_DIRECTORY = path.join(
  __dirname,
  '../../server/littleshelf/catalog/content',
);

function readDirectoryScenes(directoryName) {
  const directory = path.join(CONTENT_DIRECTORY, directoryName);
  return fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.toml'))
    .map(fileName => ({
      id: path.basename(fileName, '.toml'),
      ...parse(fs.readFileSync(path.join(directory, fileName), 'utf8')),
    }))
    .sort((first, second) => first.catalog_order - second.catalog_order)
    .map(({ id, area, illustration }) => ({ id, area, illustration }));
}

/** Returns `{ id, area, illustration }` for every activity and guide, in catalog order. */
function readCatalogScenes() {
  return ['activities', 'guides'].flatMap(readDirectoryScenes);
}

/** Returns the scenes of a draft TOML file that has one `[id]` table per scene. */
function readDraftScenes(filePath) {
  return Object.entries(parse(fs.readFileSync(filePath, 'utf8'))).map(
    ([id, { area, illustration }]) => ({ id, area, illustration }),
  );
}

module.exports = { readCatalogScenes, readDraftScenes };
