import { G, Path } from 'react-native-svg';
import { roundStroke } from '../../../illustrations/primitives';
import { BOARD } from './Board';
import { createStrokesPath, sampleGlyph } from './strokeSampling';

const SPRITE_SCALE = 0.27;

/** Returns one part per entry of `placementsBySymbol`, whose values place the picture. */
export function createLetterParts(material, placementsBySymbol) {
  return Object.entries(placementsBySymbol).map(([symbol, placement]) => ({
    id: symbol,
    symbol,
    material,
    picture: [placement],
  }));
}

/** Returns a sprite of a board of `material` on which the symbol in `text` is traced. */
export function createBoardSprite({
  Surface,
  lineLayers,
  createLinePath = createStrokesPath,
}) {
  return function TracedBoard({ text }) {
    const strokes = sampleGlyph(text);
    const linePath = createLinePath(strokes);
    return (
      <G
        transform={`scale(${SPRITE_SCALE}) translate(${-BOARD.x - BOARD.width / 2} ${-BOARD.y - BOARD.height})`}
      >
        <Surface part={{ symbol: text }} strokes={strokes} />
        {lineLayers.map((layerProps, index) => (
          <Path key={index} d={linePath} {...roundStroke} {...layerProps} />
        ))}
      </G>
    );
  };
}
