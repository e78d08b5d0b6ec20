import { readCatalogScenes } from '../../scripts/readCatalog';
import { palette } from '../theme';
import { spotScenes } from './spotScenes';
import * as sprites from './sprites';

const catalogScenes = readCatalogScenes();
const appScenes = Object.entries(spotScenes).map(([id, illustration]) => ({
  id,
  illustration,
}));

describe.each([
  ['catalog scenes', catalogScenes],
  ['spot illustrations', appScenes],
])('%s', (_, scenes) => {
  const placements = scenes.flatMap(({ id, illustration }) =>
    illustration.map(placement => ({ id, ...placement })),
  );

  test('every scene has a placement', () => {
    expect(
      scenes
        .filter(({ illustration }) => illustration.length === 0)
        .map(({ id }) => id),
    ).toEqual([]);
  });

  test('every named sprite exists', () => {
    expect(placements.filter(({ sprite }) => !sprites[sprite])).toEqual([]);
  });

  test('every named color is in the palette', () => {
    expect(placements.filter(({ color }) => color && !palette[color])).toEqual(
      [],
    );
  });

  test('no two scenes use the same set of sprites', () => {
    const idsBySpriteSet = {};
    for (const { id, illustration } of scenes) {
      const spriteNames = new Set(illustration.map(({ sprite }) => sprite));
      const key = [...spriteNames].sort().join();
      idsBySpriteSet[key] = [...(idsBySpriteSet[key] ?? []), id];
    }

    expect(Object.values(idsBySpriteSet).filter(ids => ids.length > 1)).toEqual(
      [],
    );
  });
});
