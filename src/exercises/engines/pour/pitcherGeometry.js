import { interpolatePoint } from '../../geometry';

// Pitcher coordinates have their origin at the spout. Tilt is clockwise, in radians.

export const PITCHER_HEIGHT = 106;

export const PITCHER_OUTLINE = [
  [0, 0],
  [-9, 11],
  [-12, 22],
  [-10, 35],
  [-5, 54],
  [-3, 72],
  [-5, 88],
  [-12, 101],
  [-24, 106],
  [-64, 106],
  [-76, 101],
  [-83, 88],
  [-85, 72],
  [-83, 54],
  [-77, 34],
  [-74, 18],
  [-76, 0],
].map(([x, y]) => ({ x, y }));

/** Cross-section area of the contents of a full pitcher. */
const FULL_AREA = 5900;
const BISECTION_COUNT = 10;
/** While pouring, the surface is slightly above the spout. */
const MIN_SURFACE_DEPTH = -4;

/** Returns how far each point lies below the spout when the pitcher is at `tilt`. */
export function getDepths(points, tilt) {
  'worklet';
  const sine = Math.sin(tilt);
  const cosine = Math.cos(tilt);
  return points.map(({ x, y }) => x * sine + y * cosine);
}

/** Returns the part of the outline that is at least `surfaceDepth` below the spout. */
export function clipOutline(tilt, surfaceDepth) {
  'worklet';
  const polygon = [];
  const depths = getDepths(PITCHER_OUTLINE, tilt);
  PITCHER_OUTLINE.forEach((point, index) => {
    const nextIndex = (index + 1) % PITCHER_OUTLINE.length;
    const next = PITCHER_OUTLINE[nextIndex];
    const depth = depths[index] - surfaceDepth;
    const nextDepth = depths[nextIndex] - surfaceDepth;
    if (depth >= 0) {
      polygon.push(point);
    }
    if (depth * nextDepth < 0) {
      polygon.push(interpolatePoint(point, next, depth / (depth - nextDepth)));
    }
  });
  return polygon;
}

function getFillFraction(tilt, surfaceDepth) {
  'worklet';
  const polygon = clipOutline(tilt, surfaceDepth);
  const doubledArea = polygon.reduce((sum, point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    return sum + point.x * next.y - next.x * point.y;
  }, 0);
  return Math.abs(doubledArea) / 2 / FULL_AREA;
}

/** Returns the input from `min` to `max` at which the decreasing `getValue` reaches `target`. */
function findByBisection(getValue, target, min, max) {
  'worklet';
  let low = min;
  let high = max;
  for (let count = 0; count < BISECTION_COUNT; count += 1) {
    const middle = (low + high) / 2;
    if (getValue(middle) > target) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return high;
}

/** Returns the tilt at which the contents reach the spout. */
export function getPouringTilt(fillFraction) {
  'worklet';
  return findByBisection(
    tilt => getFillFraction(tilt, 0),
    fillFraction,
    0,
    Math.PI / 2,
  );
}

/** Returns the depth of the level surface below the spout. */
export function getSurfaceDepth(fillFraction, tilt) {
  'worklet';
  return findByBisection(
    depth => getFillFraction(tilt, depth),
    fillFraction,
    MIN_SURFACE_DEPTH,
    PITCHER_HEIGHT,
  );
}
