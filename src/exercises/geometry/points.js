export function getDistance(from, to) {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from, to, fraction) {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

/** Returns points after `from`, up to and including `to`, at most `maxSpacing` apart. */
export function subdivideSegment(from, to, maxSpacing) {
  'worklet';
  const count = Math.ceil(getDistance(from, to) / maxSpacing);
  return Array.from({ length: count }, (_, index) =>
    interpolatePoint(from, to, (index + 1) / count),
  );
}

/** `bounds` is a rectangle whose `x` and `y` are its top left corner. `margin` extends each side. */
export function isInsideBounds(bounds, point, margin = 0) {
  'worklet';
  return (
    point.x >= bounds.x - margin &&
    point.x < bounds.x + bounds.width + margin &&
    point.y >= bounds.y - margin &&
    point.y < bounds.y + bounds.height + margin
  );
}
