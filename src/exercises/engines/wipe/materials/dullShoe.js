import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { SpriteGroup } from '../../../../illustrations';
import { Stroke } from '../../../../illustrations/primitives';
import { ShoeBrush } from '../../../../illustrations/sprites';
import { materialColors, palette } from '../../../../theme';
import { createCirclePath, jitterPoints } from '../../../geometry';
import { Backdrop } from '../../../materials';

const { leather } = materialColors;
const UPPER_OUTLINE =
  'M34 72Q84 92 134 66C140 116 168 144 222 160C270 172 298 190 298 244H26C16 200 38 150 34 72z';

/** Rectangles that together cover the leather: the shaft, the instep and the toe. */
export const LEATHER_REGIONS = [
  { x: 24, y: 70, width: 128, height: 176 },
  { x: 152, y: 118, width: 32, height: 128 },
  { x: 184, y: 150, width: 64, height: 96 },
  { x: 248, y: 176, width: 48, height: 64 },
];

/** The polished shoe, with its origin at the bottom center. */
export function LeatherShoe() {
  return (
    <G transform="translate(-160 -270)">
      <Stroke
        d="M36 80C20 44 50 40 50 82"
        stroke={palette.yellow.shade}
        width={7}
      />
      <Path d={UPPER_OUTLINE} fill={leather.base} />
      <Path
        d="M34 72Q84 92 134 66L137 83Q84 108 34 90zM28 168Q88 176 92 244H26Q20 214 28 168zM236 164C276 176 298 196 298 244H214Q210 194 236 164z"
        fill={leather.shade}
      />
      <Stroke
        d="M106 102Q116 166 184 190L176 238M226 168Q204 196 206 238M32 160Q96 170 100 238"
        stroke={palette.wood.base}
        width={2}
        strokeDasharray={[5, 6]}
      />
      <Stroke
        d="M122 108l20-9M133 131l21-13M151 150l18-16M174 165l14-19"
        stroke={palette.yellow.base}
        width={6}
      />
      <Stroke
        d="M246 186Q274 194 281 220M50 110Q51 130 47 146M44 194Q40 210 42 224M120 214Q140 222 158 218"
        stroke={palette.white.base}
        width={18}
        strokeOpacity={0.14}
      />
      <Stroke
        d="M246 186Q266 191 275 205M281 219v1M50 110Q51 130 47 146M44 194Q40 210 42 224"
        stroke={palette.white.base}
        width={6}
        strokeOpacity={0.85}
      />
      <Path
        d="M22 248H302Q302 270 280 270H150Q120 258 98 260V270H30Q22 270 22 262z"
        fill={palette.charcoal.base}
      />
      <Rect
        x={19}
        y={243}
        width={286}
        height={9}
        rx={4.5}
        fill={palette.walnut.base}
      />
    </G>
  );
}

export function PolishTin() {
  return (
    <G>
      <Path d="M-30-26V-10a30 10 0 0 0 60 0V-26z" fill={palette.blue.base} />
      <Ellipse cy={-26} rx={30} ry={10} fill={palette.steel.base} />
      <Ellipse cy={-26} rx={25} ry={7} fill={leather.shade} />
    </G>
  );
}

const OBJECTS = [
  { sprite: LeatherShoe, x: 160, y: 270 },
  { sprite: PolishTin, x: 56, y: 366 },
  { sprite: ShoeBrush, x: 262, y: 362, scale: 1.5 },
];

function Background() {
  return (
    <G>
      <Backdrop area="nature" tableY={250} />
      <Ellipse
        cx={162}
        cy={271}
        rx={144}
        ry={9}
        fill={palette.walnut.shade}
        opacity={0.25}
      />
      <SpriteGroup scene={OBJECTS} />
    </G>
  );
}

function Tool() {
  return (
    <G>
      <Path
        d="M-36-30Q0-42 38-32Q46 4 36 38Q0 46-40 34Q-32 2-36-30z"
        fill={palette.yellow.shade}
      />
      <Path
        d="M-38-34Q0-44 34-36Q42 0 32 32Q-4 38-40 28Q-32-2-38-34z"
        fill={palette.yellow.base}
      />
      <Stroke
        d="M-31-29Q0-37 29-30Q35 0 27 27Q-4 32-33 24Q-26-2-31-29z"
        stroke={palette.red.base}
        width={1.6}
        strokeDasharray={[4, 4]}
      />
      <Circle r={13} fill={leather.base} opacity={0.25} />
    </G>
  );
}

const createHazeLayer = removedAtPass => ({
  removedAtPass,
  pathProps: { fill: materialColors.dust.base, fillOpacity: 0.42 },
  createCellPath: (cell, index) =>
    createCirclePath(jitterPoints([cell], 3, 7 * index + removedAtPass)[0], 17),
});

export const dullShoe = {
  Background,
  Tool,
  toolRestPoint: { x: 160, y: 342 },
  coatOutline: UPPER_OUTLINE,
  coatLayers: [1, 2, 3].map(createHazeLayer),
};
