import { getNoise } from './noise';

/** Valid path data that draws nothing. */
export const EMPTY_PATH = 'M0 0';

export function createPolylinePath(points) {
  'worklet';
  if (points.length === 0) {
    return EMPTY_PATH;
  }
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function createCirclePath({ x, y }, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** One short, randomly oriented segment per point. Round caps render them as grains. */
export function createGrainPath(points, length = 0.4, seed = 0) {
  'worklet';
  const segments = points.map(({ x, y }, index) => {
    const angle = Math.PI * getNoise(seed + index + 0.5);
    return createPolylinePath([
      { x, y },
      { x: x + length * Math.cos(angle), y: y + length * Math.sin(angle) },
    ]);
  });
  return EMPTY_PATH + segments.join('');
}
