import { G } from 'react-native-svg';
import { materialColors, palette } from '../../../../theme';
import { jitterPoints } from '../../../geometry';
import { getSymbolColor } from '../../../handwriting';
import { Board, Grain, GuideLine } from '../Board';

function Surface({ part, strokes }) {
  const color = getSymbolColor(part.symbol);
  return (
    <G>
      <Board color={color} />
      <GuideLine
        strokes={strokes}
        stroke={color.shade}
        strokeWidth={44}
        transform="translate(0 3)"
      />
      <GuideLine
        strokes={strokes}
        stroke={materialColors.sandpaper.base}
        strokeWidth={44}
      />
    </G>
  );
}

function Texture({ strokes }) {
  const scatterGrains = seeds =>
    seeds.flatMap(seed => jitterPoints(strokes.flat(), 15, seed));
  return (
    <G>
      <Grain
        points={scatterGrains([0, 1000, 2000])}
        color={materialColors.sandpaper.shade}
        opacity={0.75}
      />
      <Grain
        points={scatterGrains([3000])}
        color={palette.walnut.shade}
        size={1.2}
        opacity={0.45}
      />
    </G>
  );
}

export const sandpaper = {
  Surface,
  Texture,
  lineLayers: [{ stroke: palette.walnut.base, strokeWidth: 32 }],
};
