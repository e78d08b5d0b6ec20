import { svgPathProperties as SvgPathProperties } from 'svg-path-properties';
import { createPolylinePath, EMPTY_PATH } from '../../drawing/pathData';
import { glyphs } from './glyphs';

/** Distance in stage units between consecutive points of a sampled stroke. */
export const POINT_SPACING = 4;

const GLYPH_AREA = { centerX: 160, centerY: 247, width: 204, height: 208 };
const MAX_GLYPH_SCALE = 1.85;

/** Returns evenly spaced points along `pathData`, scaled and then translated. */
export function sampleStroke(pathData, { scale = 1, x = 0, y = 0 } = {}) {
  const path = new SvgPathProperties(pathData);
  const length = path.getTotalLength();
  const segmentCount = Math.ceil((length * scale) / POINT_SPACING);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const point = path.getPointAtLength((length * index) / segmentCount);
    return { x: x + point.x * scale, y: y + point.y * scale };
  });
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

// Sampling a curved glyph takes several frames without a JIT compiler.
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
