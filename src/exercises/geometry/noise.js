/** Deterministic pseudorandom value from -1 to 1, so textures are equal on every mount. */
export function getNoise(seed) {
  'worklet';
  // A sine hash; the constants are arbitrary.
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
