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

/** Deterministic pseudorandom value from -1 to 1, so textures are equal on every mount. */
export function getNoise(seed) {
  'worklet';
  return (Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 2) - 1;
}

export function jitterPoints(points, amplitude, seed = 0) {
  return points.map(({ x, y }, index) => ({
    x: x + amplitude * getNoise(seed + 2 * index),
    y: y + amplitude * getNoise(seed + 2 * index + 1),
  }));
}

export function scatterPoints({ x, y, width, height }, count, seed = 0) {
  return Array.from({ length: count }, (_, index) => ({
    x: x + width * Math.abs(getNoise(seed + 2 * index)),
    y: y + height * Math.abs(getNoise(seed + 2 * index + 1)),
  }));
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
