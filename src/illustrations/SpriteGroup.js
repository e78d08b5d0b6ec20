import { memo } from 'react';
import { G } from 'react-native-svg';
import { palette } from '../theme';
import * as sprites from './sprites';

function PlacedSprite({ placement }) {
  const { sprite } = placement;
  const isName = typeof sprite === 'string';
  const Sprite = isName ? sprites[sprite] : sprite;
  // The server's catalog can name a sprite that this app version does not bundle.
  if (isName && !Sprite) {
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
 * Draws `scene`, a back-to-front list of placements, inside an Svg.
 * A placement's `sprite` is a library name or a component.
 * The origin is the center of the tabletop and y is negative upward.
 */
export const SpriteGroup = memo(function SpriteGroup({ scene }) {
  return scene.map((placement, index) => (
    <PlacedSprite key={index} placement={placement} />
  ));
});
