export function getDistance(from, to) {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns points after `from`, up to and including `to`, at most `maxSpacing` apart. */
export function subdivideSegment(from, to, maxSpacing) {
  'worklet';
  const count = Math.ceil(getDistance(from, to) / maxSpacing);
  return Array.from({ length: count }, (_, index) => ({
    x: from.x + ((to.x - from.x) * (index + 1)) / count,
    y: from.y + ((to.y - from.y) * (index + 1)) / count,
  }));
}

export function isInsideBounds(bounds, point) {
  'worklet';
  return (
    point.x >= bounds.x &&
    point.x < bounds.x + bounds.width &&
    point.y >= bounds.y &&
    point.y < bounds.y + bounds.height
  );
}
