import { Circle, Rect } from 'react-native-svg';
import {
  Dots,
  ShadedCircle,
  ShadedRect,
  Stroke,
} from '../../illustrations/primitives';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { PatternEngine } from '../engines/pattern/PatternEngine';
import { createArea, splitArea, toRectProps } from '../geometry';
import { feltColors, Positioned, Rug, Slab, Tray } from '../materials';

const { names } = strings.materials;

const FIXED_COUNT = 2;
const BEADS = {
  roundBead: { width: 42, height: 42, radius: 21, color: palette.red },
  squareBead: { width: 39, height: 39, radius: 5, color: palette.blue },
  longBead: { width: 46, height: 24, radius: 11, color: palette.yellow },
};
/** Offsets in a bowl; one more than any pattern needs of one bead. */
const BOWL_POSES = [
  [-17, -15, -20],
  [17, -14, 25],
  [-15, 17, 15],
  [16, 17, -30],
];

const modelArea = createArea(6, 2, 308, 112);
const laceArea = createArea(6, 120, 308, 146);
const supplyArea = createArea(4, 280, 312, 112);
const bowlAreas = splitArea(supplyArea, 3);
const [modelCells, laceCells] = [70, 170].map(y =>
  splitArea({ x: 163, y, width: 276, height: 60 }, 6),
);

function Bead({ shape }) {
  const { radius, color, ...size } = BEADS[shape];
  return (
    <>
      {shape === 'roundBead' ? (
        <ShadedCircle r={radius} color={color} />
      ) : (
        <ShadedRect {...toRectProps(size)} rx={radius} color={color} />
      )}
      <Stroke
        d={`M-12 ${-size.height * 0.16}q2-4 8-${size.height * 0.13}`}
        stroke={palette.cream.base}
        width={3}
        opacity={0.6}
      />
    </>
  );
}

function Lace({ y, tail }) {
  return (
    <>
      <Stroke
        d={`M19 ${y}H298${tail}M19 ${y}q-6 10-1 20`}
        stroke={palette.walnut.shade}
        width={3.5}
      />
      <Circle cx={20} cy={y} r={5.5} fill={palette.walnut.shade} />
    </>
  );
}

const background = (
  <>
    <Slab area={modelArea} color={feltColors.sage} />
    <Lace y={70} tail="c16 0 12-44-14-44s-30 10-52 2" />
    <Rug area={laceArea} color={feltColors.linen} />
    <Dots
      points={laceCells.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill={palette.cream.shade}
      diameter={22}
    />
    <Lace y={170} tail="c16 0 12 62-24 62s-50-16-90-2" />
    <Stroke d="M186 229l-36 11" stroke={palette.wood.shade} width={7} />
    {bowlAreas.map(({ x, y }) => (
      <Tray
        key={x}
        area={{ x, y: y + 2, width: 101, height: 105 }}
        radius={50}
      />
    ))}
  </>
);

const pieces = Object.entries(BEADS).flatMap(
  ([shape, { width, height, radius }], bowlIndex) => {
    const pileArea = bowlAreas[bowlIndex];
    return BOWL_POSES.map(([x, y, rotation], index) => ({
      id: `${shape}-${index}`,
      value: shape,
      label: names[shape],
      width,
      height,
      pileArea,
      supplyPose: {
        x: pileArea.x + x,
        y: pileArea.y + y,
        rotation,
        scale: 0.82,
      },
      drawing: <Bead shape={shape} />,
      silhouette: <Rect {...toRectProps({ width, height })} rx={radius} />,
    }));
  },
);

function createPart(id, repeatingUnit) {
  const shapes = modelCells.map(
    (_, index) => repeatingUnit[index % repeatingUnit.length],
  );
  const createItem = (pose, index) => ({
    pose,
    drawing: <Bead shape={shapes[index]} />,
  });
  return {
    id,
    background,
    supplyArea,
    pieces,
    fixedItems: [
      ...modelCells.map(createItem),
      ...laceCells.slice(0, FIXED_COUNT).map(createItem),
    ],
    targets: [
      {
        id: 'lace',
        label: strings.materials.lace(repeatingUnit.map(shape => names[shape])),
        area: laceArea,
        values: shapes.slice(FIXED_COUNT),
        cells: laceCells.slice(FIXED_COUNT),
      },
    ],
  };
}

function Thumbnail() {
  return (
    <>
      <Stroke
        d="M-66-8q-2-12 10-12H52c22 0 16-52-12-52s-26 14-50 0"
        stroke={palette.walnut.shade}
        width={3}
      />
      {['roundBead', 'squareBead', 'roundBead', 'squareBead'].map(
        (shape, index) => (
          <Positioned key={index} x={index * 30 - 44} y={-20} scale={0.72}>
            <Bead shape={shape} />
          </Positioned>
        ),
      )}
      <Positioned x={24} y={-69} scale={0.72}>
        <Bead shape="roundBead" />
      </Positioned>
    </>
  );
}

export const definition = {
  Engine: PatternEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    createPart('ab', ['roundBead', 'squareBead']),
    createPart('abb', ['squareBead', 'longBead', 'longBead']),
    createPart('abc', ['longBead', 'roundBead', 'squareBead']),
  ],
};
