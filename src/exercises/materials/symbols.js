import { Text } from 'react-native-svg';
import { Sprites } from '../../illustrations';
import { fontFamilies, palette } from '../../theme';
import { Glyph } from '../engines/trace/Glyph';

/** A letter in the form that the tracing exercises teach, centered on its x-height. */
export function Letter({ symbol, xHeight, ...glyphProps }) {
  const scale = xHeight / 100;
  return <Glyph symbol={symbol} size={165 * scale} {...glyphProps} />;
}

/** A sprite that stands `height` tall, drawn at `scale` and centered on the origin. */
export function Picture({ sprite, height, scale }) {
  return <Sprites scene={[{ sprite, y: (height * scale) / 2, scale }]} />;
}

/** `value` in digits, centered on `x` and `y`. */
export function Numeral({
  value,
  x = 0,
  y = 0,
  fontSize,
  fill = palette.charcoal.base,
}) {
  return (
    <Text
      x={x}
      y={y + fontSize * 0.35}
      fontSize={fontSize}
      fontFamily={fontFamilies.semibold}
      textAnchor="middle"
      fill={fill}
    >
      {String(value)}
    </Text>
  );
}
