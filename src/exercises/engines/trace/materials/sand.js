import { G, Rect } from 'react-native-svg';
import { materialColors, palette } from '../../../../theme';
import { scatterPoints } from '../../../geometry';
import { Board, BOARD_INTERIOR, Grain, GuideLine } from '../Board';

const { sand: sandColor } = materialColors;

function Surface({ strokes }) {
  return (
    <G>
      <Board color={palette.walnut} />
      <Rect {...BOARD_INTERIOR} rx={12} fill={sandColor.shade} />
      <Rect
        {...BOARD_INTERIOR}
        y={BOARD_INTERIOR.y + 5}
        height={BOARD_INTERIOR.height - 5}
        rx={12}
        fill={sandColor.base}
      />
      <GuideLine
        strokes={strokes}
        stroke={sandColor.shade}
        strokeWidth={34}
        strokeOpacity={0.6}
      />
    </G>
  );
}

function Texture() {
  return (
    <G>
      <Grain
        points={scatterPoints(BOARD_INTERIOR, 700)}
        color={palette.wood.shade}
        opacity={0.55}
      />
      <Grain
        points={scatterPoints(BOARD_INTERIOR, 500, 5000)}
        color={palette.cream.base}
        opacity={0.6}
      />
    </G>
  );
}

/** The groove uncovers the blue floor of the tray between two ridges. */
export const sand = {
  Surface,
  Texture,
  lineLayers: [
    { stroke: materialColors.sandpaper.base, strokeWidth: 50 },
    { stroke: palette.wood.shade, strokeWidth: 36 },
    { stroke: palette.blue.shade, strokeWidth: 26 },
    { stroke: palette.blue.base, strokeWidth: 18 },
  ],
};
