import { SpriteGroup } from '../../illustrations';
import { Lettering } from '../../illustrations/cardPrimitives';
import { palette } from '../../theme';

/** A sprite that stands `height` tall, drawn at `scale` and centered on the origin. */
export function Picture({ sprite, height, scale }) {
  return <SpriteGroup scene={[{ sprite, y: (height * scale) / 2, scale }]} />;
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
    <Lettering x={x} y={y + fontSize * 0.35} fontSize={fontSize} fill={fill}>
      {String(value)}
    </Lettering>
  );
}
