import { Path } from 'react-native-svg';
import { roundStroke } from '../../drawing';
import { glyphs } from './glyphs';

const TALLEST_GLYPH_HEIGHT = 165;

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
  const scale = size / Math.max(TALLEST_GLYPH_HEIGHT, bottom - top);
  return (
    <Path
      {...roundStroke}
      d={strokes.join('')}
      stroke={color}
      strokeWidth={strokeWidth}
      transform={`translate(${x} ${y}) scale(${scale}) translate(${-width / 2} ${-(top + bottom) / 2})`}
      {...pathProps}
    />
  );
}
