import { getDistance, subdivideSegment } from '../../geometry';

/**
 * @typedef {object} WipeSurface Distances are in stage units.
 * @property {{x: number, y: number}[]} cells Centers of the coated cells.
 * @property {number} toolWidth
 * @property {number} toolHeight
 * @property {number} passDistance Tool travel over a cell that counts as one pass.
 * @property {number} passCount Passes that clean a cell.
 * @property {number} requiredCoverage Fraction of clean cells that completes the part.
 */

const MAX_STEP_DISTANCE = 8;

/** Returns the centers of a grid of square cells that covers `bounds`. */
export function createCells({ x, y, width, height }, cellSize) {
  const columnCount = Math.ceil(width / cellSize);
  const rowCount = Math.ceil(height / cellSize);
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: x + cellSize * ((index % columnCount) + 0.5),
    y: y + cellSize * (Math.floor(index / columnCount) + 0.5),
  }));
}

/** The state is the fractional number of passes over each cell. */
export function createPasses(surface) {
  return surface.cells.map(() => 0);
}

function isUnderTool(surface, cell, point) {
  'worklet';
  return (
    Math.abs(cell.x - point.x) <= surface.toolWidth / 2 &&
    Math.abs(cell.y - point.y) <= surface.toolHeight / 2
  );
}

export function wipeSegment(surface, passes, from, to) {
  'worklet';
  const points = subdivideSegment(from, to, MAX_STEP_DISTANCE);
  const passesPerStep =
    getDistance(from, to) / points.length / surface.passDistance;
  const nextPasses = [...passes];
  for (const point of points) {
    surface.cells.forEach((cell, index) => {
      if (isUnderTool(surface, cell, point)) {
        nextPasses[index] += passesPerStep;
      }
    });
  }
  return nextPasses;
}

/** Adds one pass to the cells under a tool at `point`. */
export function wipePoint(surface, passes, point) {
  'worklet';
  return passes.map((count, index) =>
    isUnderTool(surface, surface.cells[index], point) ? count + 1 : count,
  );
}

export function isWipeComplete(surface, passes) {
  'worklet';
  const cleanCount = passes.filter(count => count >= surface.passCount).length;
  return cleanCount >= passes.length * surface.requiredCoverage;
}
