import { Circle } from 'react-native-svg';
import { Stroke } from '../../illustrations/primitives';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { OrderEngine } from '../engines/order/OrderEngine';
import { createStack } from '../engines/order/orderState';
import { createArea, splitArea } from '../geometry';
import { feltColors, mixColors, Positioned, Rug, Tray } from '../materials';
import { ColorTablet } from './drawings/ColorTablet';

const TABLET = { width: 40, height: 104 };
const ROW = { left: 20, y: 88 };
const rowArea = createArea(6, 2, 308, 154);
const supplyArea = createArea(6, 164, 308, 234);

/** Returns seven fills, darkest first. */
function createShades(color) {
  return [
    ...[0.68, 0.34].map(ratio => mixColors(color, palette.charcoal, ratio)),
    ...[0, 0.22, 0.42, 0.61, 0.8].map(ratio =>
      mixColors(color, palette.white, ratio),
    ),
  ].map(({ base }) => base);
}

function getPose(piece, precedingPieces) {
  return {
    x: ROW.left + (precedingPieces.length + 0.5) * TABLET.width,
    y: ROW.y,
  };
}

function createPart(colorName) {
  const shades = createShades(palette[colorName]);
  const pieces = shades.map((fill, index) => ({
    ...TABLET,
    id: `shade-${index + 1}`,
    value: index + 1,
    label: strings.materials.shade(
      strings.materials.colors[colorName],
      index + 1,
    ),
    drawing: <ColorTablet {...TABLET} fill={fill} />,
  }));
  return {
    id: colorName,
    background: (
      <>
        <Rug area={rowArea} color={feltColors.linen} />
        <Circle cx={40} cy={21} r={9} fill={shades[0]} />
        <Stroke
          d="M60 21h198m-6-5l6 5l-6 5"
          stroke={palette.wood.base}
          width={2}
        />
        <Circle cx={280} cy={21} r={9} fill={shades[6]} stroke={shades[4]} />
        <Tray area={supplyArea} lining={feltColors.linen} />
      </>
    ),
    supplyArea,
    supplyPoses: splitArea(createArea(16, 174, 288, 214), 7, 4).map(
      (cell, index) => ({ ...cell, rotation: index % 2 ? 5 : -4, scale: 0.94 }),
    ),
    pieces,
    targets: [
      createStack({
        label: strings.materials.names.shadeRow,
        area: rowArea,
        firstPiece: pieces[0],
        getPose,
      }),
    ],
  };
}

function Thumbnail() {
  return createShades(palette.blue).map((fill, index) => (
    <Positioned key={fill} x={(index - 3) * 18} y={-36} scale={0.7}>
      <ColorTablet width={25.5} height={102} fill={fill} />
    </Positioned>
  ));
}

export const definition = {
  Engine: OrderEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: ['blue', 'red', 'green'].map(createPart),
};
