/** Returns an area: a rectangle in stage units whose `x` and `y` are its center. */
export function createArea(left, top, width, height) {
  return { x: left + width / 2, y: top + height / 2, width, height };
}

/** Returns SVG `Rect` props for `area`, shrunk by `inset` on every side. */
export function toRectProps({ x = 0, y = 0, width, height }, inset = 0) {
  return {
    x: x - width / 2 + inset,
    y: y - height / 2 + inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
  };
}

/** Splits `area` into `cellCount` equal areas, row by row. A short last row is centered. */
export function splitArea(area, cellCount, columnCount = cellCount) {
  const rowCount = Math.ceil(cellCount / columnCount);
  const width = area.width / columnCount;
  const height = area.height / rowCount;
  return Array.from({ length: cellCount }, (_, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, cellCount - rowIndex * columnCount);
    return {
      x: area.x + ((index % columnCount) - (rowLength - 1) / 2) * width,
      y: area.y + (rowIndex - (rowCount - 1) / 2) * height,
      width,
      height,
    };
  });
}

/** Returns the bounding box of `piece` at `pose`. */
export function getPieceArea(piece, { x, y, rotation = 0, scale = 1 }) {
  const sine = Math.abs(Math.sin((rotation * Math.PI) / 180)) * scale;
  const cosine = Math.abs(Math.cos((rotation * Math.PI) / 180)) * scale;
  return {
    x,
    y,
    width: piece.width * cosine + piece.height * sine,
    height: piece.width * sine + piece.height * cosine,
  };
}

/** Returns 0 for a `point` inside `area`. */
export function getDistanceToArea(point, area) {
  'worklet';
  return Math.hypot(
    Math.max(0, Math.abs(point.x - area.x) - area.width / 2),
    Math.max(0, Math.abs(point.y - area.y) - area.height / 2),
  );
}
