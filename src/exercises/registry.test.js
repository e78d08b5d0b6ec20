import { readCatalogEntries } from '../../scripts/readCatalog';
import { strings } from '../translations';
import { exerciseSummaries, loadExercise } from './registry';

test('bundles 40 exercises', () => {
  expect(exerciseSummaries).toHaveLength(40);
});

test('agrees with the server on ids, kinds, titles and order', () => {
  const expectedRows = readCatalogEntries('exercises').map(
    ({ id, kind, title }) => [id, kind, title],
  );

  const rows = exerciseSummaries.map(({ id, kind }) => [
    id,
    kind,
    strings.exercises.byId[id].title,
  ]);

  expect(rows).toEqual(expectedRows);
});

test('every part has a line for the adult', () => {
  const partsWithoutLine = exerciseSummaries.flatMap(({ id }) => {
    const { adultLine, partLines } = strings.exercises.byId[id];
    return loadExercise(id)
      .parts.filter(part => !adultLine && !partLines?.[part.id])
      .map(part => `${id} ${part.id}`);
  });

  expect(partsWithoutLine).toEqual([]);
});
