import { palette } from '../../theme';
import { strings } from '../../translations';
import { OrderEngine } from '../engines/order/OrderEngine';
import { createStack } from '../engines/order/orderState';
import { createArea, splitArea } from '../geometry';
import { feltColors, Positioned, Rug, Slab } from '../materials';

const STAIR = { left: 20, top: 12, height: 180 };
const stairArea = createArea(6, 2, 308, 202);
const supplyArea = createArea(6, 210, 308, 188);

function Rod({ length, band }) {
  return splitArea(
    { x: 0, y: 0, width: length * band.width, height: band.height - 1 },
    length,
  ).map((area, index) => (
    <Slab
      key={index}
      area={area}
      color={index % 2 ? palette.blue : palette.red}
      radius={1}
      thickness={band.height / 6}
    />
  ));
}

function getStairPose(length, rowIndex, band) {
  return {
    x: STAIR.left + (length * band.width) / 2,
    y: STAIR.top + (rowIndex + 0.5) * band.height,
  };
}

function Stair({ rodCount, band }) {
  return Array.from({ length: rodCount }, (_, index) => (
    <Positioned key={index} {...getStairPose(index + 1, index, band)}>
      <Rod length={index + 1} band={band} />
    </Positioned>
  ));
}

/** The rods shorter than `lengths` are already in the stair, which is scaled to fill the mat. */
function createPart(lengths) {
  const fixedCount = lengths[0] - 1;
  const maxLength = Math.max(...lengths);
  const band = {
    width: 280 / maxLength,
    height: Math.min(38, STAIR.height / maxLength),
  };
  const pieces = lengths.map(length => ({
    id: `rod-${length}`,
    value: length,
    label: strings.materials.rod(length),
    width: length * band.width,
    height: band.height,
    drawing: <Rod length={length} band={band} />,
  }));
  return {
    id: `to-${maxLength}`,
    background: (
      <>
        <Rug area={stairArea} color={feltColors.linen} />
        <Stair rodCount={fixedCount} band={band} />
        <Rug area={supplyArea} color={palette.wood} />
      </>
    ),
    supplyArea,
    supplyPoses: splitArea(createArea(6, 212, 308, 180), 3, 1),
    pieces,
    targets: [
      createStack({
        label: strings.materials.names.stair,
        area: stairArea,
        firstPiece: pieces[0],
        getPose: (piece, precedingPieces) =>
          getStairPose(piece.value, fixedCount + precedingPieces.length, band),
      }),
    ],
  };
}

function Thumbnail() {
  return (
    <Positioned x={-80} y={-92}>
      <Stair rodCount={5} band={{ width: 24, height: 16 }} />
    </Positioned>
  );
}

export const definition = {
  Engine: OrderEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    [2, 3, 4],
    [5, 6, 7],
    [8, 9, 10],
  ].map(createPart),
};
