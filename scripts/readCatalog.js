const fs = require('node:fs');
const path = require('node:path');
const { parse } = require('smol-toml');

const CONTENT_DIRECTORY = path.join(
  __dirname,
  '../server/littleshelf/catalog/content',
);

/** Returns the entries of one content directory, in catalog order. */
function readCatalogEntries(directoryName) {
  const directory = path.join(CONTENT_DIRECTORY, directoryName);
  return fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.toml'))
    .map(fileName => ({
      id: path.basename(fileName, '.toml'),
      ...parse(fs.readFileSync(path.join(directory, fileName), 'utf8')),
    }))
    .sort((first, second) => first.catalog_order - second.catalog_order);
}

/** Returns `{ id, area, illustration }` for every activity and guide, in catalog order. */
function readCatalogScenes() {
  return ['activities', 'guides']
    .flatMap(readCatalogEntries)
    .map(({ id, area, illustration }) => ({ id, area, illustration }));
}

module.exports = { readCatalogEntries, readCatalogScenes };
