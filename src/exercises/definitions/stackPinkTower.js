import { Rect } from 'react-native-svg';
import { ShadedRect, Stroke } from '../../illustrations/primitives';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { OrderEngine } from '../engines/order/OrderEngine';
import { createStack } from '../engines/order/orderState';
import { createArea, getNoise, toRectProps } from '../geometry';
import { feltColors, Positioned, Rug, Slab } from '../materials';

const TOWER = { x: 60, baseY: 384 };
const towerArea = createArea(6, 2, 108, 396);
const supplyArea = createArea(120, 2, 194, 396);

function Cube({ size }) {
  const rect = toRectProps({ width: size, height: size });
  return (
    <>
      <ShadedRect {...rect} rx={2} color={palette.pink} />
      <Rect {...rect} rx={2} fill="none" stroke={palette.pink.shade} />
      <Stroke
        d={`M${-size * 0.36} ${-size * 0.1}V${-size * 0.36}h${size * 0.2}`}
        stroke={palette.cream.base}
        width={size / 22}
        opacity={0.55}
      />
    </>
  );
}

function getPose(piece, precedingPieces) {
  const towerHeight = precedingPieces.reduce(
    (sum, { height }) => sum + height,
    0,
  );
  return { x: TOWER.x, y: TOWER.baseY - towerHeight - piece.height / 2 };
}

function createPart(id, sizes, supplyPoses) {
  const pieces = sizes.map((size, index) => ({
    id: `cube-${index + 1}`,
    value: index + 1,
    label: strings.materials.cube(sizes.length - index),
    width: size,
    height: size,
    drawing: <Cube size={size} />,
  }));
  return {
    id,
    background: (
      <>
        <Slab area={towerArea} color={feltColors.linen} thickness={0} />
        <Slab area={createArea(6, TOWER.baseY, 108, 14)} radius={5} />
        <Rug area={supplyArea} color={feltColors.forest} />
      </>
    ),
    supplyArea,
    supplyPoses: supplyPoses.map(([x, y], index) => ({
      x,
      y,
      rotation: 7 * getNoise(index),
    })),
    pieces,
    targets: [
      createStack({
        label: strings.materials.names.tower,
        area: towerArea,
        firstPiece: pieces[0],
        getPose,
      }),
    ],
  };
}

function Thumbnail() {
  return [
    [-14, -19, 38],
    [-14, -53, 30],
    [-14, -79, 22],
    [-14, -97.5, 15],
    [30, -5, 10],
  ].map(([x, y, size]) => (
    <Positioned key={size} x={x} y={y}>
      <Cube size={size} />
    </Positioned>
  ));
}

export const definition = {
  Engine: OrderEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    createPart(
      'five',
      [90, 74, 58, 42, 26],
      [
        [176, 62],
        [259, 130],
        [176, 199],
        [259, 268],
        [176, 336],
      ],
    ),
    createPart(
      'ten',
      [65, 59, 53, 47, 41, 35, 29, 23, 17, 11],
      [
        [170, 46],
        [262, 54],
        [178, 122],
        [268, 128],
        [168, 198],
        [258, 202],
        [178, 274],
        [268, 276],
        [170, 350],
        [260, 350],
      ],
    ),
  ],
};
