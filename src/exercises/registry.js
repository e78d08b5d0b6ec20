import { moduleLoadersByKind } from './definitions';

/**
 * @typedef {object} ExerciseDefinition
 * @property {Function} Engine Component with props `{ part, onComplete }`. It
 *   keeps its own state, so remounting it restarts the part.
 * @property {object[]} thumbnail Scene shown in the grid.
 * @property {object[]} parts Engine input, played in order. The player reads
 *   only `id` and the optional `symbol`, which labels the part's tile.
 */

export const exerciseKinds = Object.keys(moduleLoadersByKind);

/** `{ id, kind }` of every bundled exercise. Evaluates no definition module. */
export const exerciseSummaries = exerciseKinds.flatMap(kind =>
  Object.keys(moduleLoadersByKind[kind]).map(id => ({ id, kind })),
);

/**
 * Evaluates the definition's module on first use.
 * @returns {ExerciseDefinition & { id: string, kind: string }}
 */
export function loadExercise(id) {
  const { kind } = exerciseSummaries.find(summary => summary.id === id);
  const loadModule = moduleLoadersByKind[kind][id];
  return { id, kind, ...loadModule().definition };
}
