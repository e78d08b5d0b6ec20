import { G } from 'react-native-svg';
import { palette } from '../theme';
import * as sprites from './sprites';

function PlacedSprite({ placement }) {
  const { sprite } = placement;
  const Sprite = typeof sprite === 'string' ? sprites[sprite] : sprite;
  // The server's catalog can name a sprite that this app version does not bundle.
  if (!Sprite) {
    return null;
  }
  const {
    x = 0,
    y = 0,
    scale = 1,
    rotation = 0,
    flipped,
    color,
    text,
  } = placement;
  const scaleX = flipped ? -scale : scale;
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})`}
    >
      <Sprite color={palette[color]} text={text ?? undefined} />
    </G>
  );
}

/**
 * Draws `scene`, a back-to-front list of placements, as an SVG group.
 * A placement's `sprite` is a library name or a component.
 * The origin is the center of the tabletop and y is negative upward.
 */
export function Sprites({ scene }) {
  return (
    <G>
      {scene.map((placement, index) => (
        <PlacedSprite key={index} placement={placement} />
      ))}
    </G>
  );
}
