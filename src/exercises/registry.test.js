import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'smol-toml';
import * as sprites from '../illustrations/sprites';
import { strings } from '../translations';
import { exerciseSummaries, loadExercise } from './registry';

const CATALOG_DIRECTORY = path.join(
  __dirname,
  '../../server/littleshelf/catalog/content/exercises',
);

function readCatalogExercises() {
  return fs
    .readdirSync(CATALOG_DIRECTORY)
    .map(fileName => ({
      id: path.basename(fileName, '.toml'),
      ...parse(fs.readFileSync(path.join(CATALOG_DIRECTORY, fileName), 'utf8')),
    }))
    .sort((first, second) => first.catalog_order - second.catalog_order);
}

test('bundles 40 exercises', () => {
  expect(exerciseSummaries).toHaveLength(40);
});

test('agrees with the server on ids, kinds, titles and order', () => {
  const expected = readCatalogExercises().map(({ id, kind, title }) => ({
    id,
    kind,
    title,
  }));

  expect(
    exerciseSummaries.map(({ id, kind }) => ({
      id,
      kind,
      title: strings.exercises.byId[id].title,
    })),
  ).toEqual(expected);
});

describe.each(exerciseSummaries)('$id', ({ id, kind }) => {
  const definition = loadExercise(id);

  test('is registered under its own id and kind', () => {
    expect(definition).toMatchObject({ id, kind });
  });

  test('has a line for the adult in every part', () => {
    const { adultLine, partLines } = strings.exercises.byId[id];

    expect(
      definition.parts.map(part => partLines?.[part.id] ?? adultLine),
    ).not.toContain(undefined);
  });

  test('names only sprites that exist', () => {
    const placements = [
      ...definition.thumbnail,
      ...definition.parts.flatMap(part => part.picture ?? []),
    ];

    expect(
      placements.filter(
        ({ sprite }) => typeof sprite !== 'function' && !sprites[sprite],
      ),
    ).toEqual([]);
  });
});
