import { Path } from 'react-native-svg';
import { roundStroke } from '../../illustrations/primitives';
import { glyphs } from './glyphs';

const TALL_LETTER_HEIGHT = 165;
const X_HEIGHT = 100;

/** A handwritten letter or numeral centered on (`x`, `y`). `size` is the height of a tall letter. */
export function Glyph({
  symbol,
  x = 0,
  y = 0,
  size,
  color,
  strokeWidth = 24,
  ...pathProps
}) {
  const { top, bottom, width, strokes } = glyphs[symbol];
  const scale = size / TALL_LETTER_HEIGHT;
  // Letters center on their x-height, so that a row of them shares a baseline.
  const centerY = /\d/.test(symbol) ? (top + bottom) / 2 : X_HEIGHT / 2;
  return (
    <Path
      {...roundStroke}
      d={strokes.join('')}
      stroke={color}
      strokeWidth={strokeWidth}
      transform={`translate(${x} ${y}) scale(${scale}) translate(${-width / 2} ${-centerY})`}
      {...pathProps}
    />
  );
}

/** A `Glyph` sized by the height of a short letter. */
export function Letter({ xHeight, ...glyphProps }) {
  const size = (xHeight / X_HEIGHT) * TALL_LETTER_HEIGHT;
  return <Glyph size={size} {...glyphProps} />;
}
