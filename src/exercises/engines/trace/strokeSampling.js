import { pointsOnPath } from 'points-on-path';
import {
  createPolylinePath,
  EMPTY_PATH,
  getDistance,
  interpolatePoint,
} from '../../geometry';
import { glyphs } from '../../handwriting/glyphs';

/** Distance in stage units between consecutive points of a sampled stroke. */
export const POINT_SPACING = 4;

const GLYPH_AREA = { centerX: 160, centerY: 247, width: 204, height: 208 };
const MAX_GLYPH_SCALE = 1.85;

/** Returns the distance along the polyline to each of its `vertices`. */
function getCumulativeDistances(vertices) {
  const distances = [0];
  for (let index = 1; index < vertices.length; index += 1) {
    distances.push(
      distances[index - 1] + getDistance(vertices[index - 1], vertices[index]),
    );
  }
  return distances;
}

/** Returns evenly spaced points along `pathData`, scaled and then translated. */
export function sampleStroke(pathData, { scale = 1, x = 0, y = 0 } = {}) {
  const [polyline] = pointsOnPath(pathData);
  const vertices = polyline.map(([pathX, pathY]) => ({
    x: x + pathX * scale,
    y: y + pathY * scale,
  }));
  const distances = getCumulativeDistances(vertices);
  const length = distances.at(-1);
  const segmentCount = Math.ceil(length / POINT_SPACING);

  const points = [];
  let vertexIndex = 0;
  for (let index = 0; index < segmentCount; index += 1) {
    const distance = (length * index) / segmentCount;
    while (distances[vertexIndex + 1] <= distance) {
      vertexIndex += 1;
    }
    const from = vertices[vertexIndex];
    const to = vertices[vertexIndex + 1];
    const fraction =
      (distance - distances[vertexIndex]) / getDistance(from, to);
    points.push(interpolatePoint(from, to, fraction));
  }
  return [...points, vertices.at(-1)];
}

function sampleCenteredGlyph(symbol) {
  const { top, bottom, width, strokes } = glyphs[symbol];
  const scale = Math.min(
    MAX_GLYPH_SCALE,
    GLYPH_AREA.width / width,
    GLYPH_AREA.height / (bottom - top),
  );
  const x = GLYPH_AREA.centerX - (scale * width) / 2;
  const y = GLYPH_AREA.centerY - (scale * (top + bottom)) / 2;
  return strokes.map(stroke => sampleStroke(stroke, { scale, x, y }));
}

const strokesBySymbol = {};

/** Returns the strokes of `symbol` as point arrays, centered on the tracing board. */
export function sampleGlyph(symbol) {
  strokesBySymbol[symbol] ??= sampleCenteredGlyph(symbol);
  return strokesBySymbol[symbol];
}

/** A part holds either a glyph's `symbol` or an `outline` in stage units. */
export function samplePart({ symbol, outline }) {
  return outline ? [sampleStroke(outline)] : sampleGlyph(symbol);
}

export function createStrokesPath(strokes) {
  'worklet';
  return (
    EMPTY_PATH + strokes.map(stroke => createPolylinePath(stroke)).join('')
  );
}
