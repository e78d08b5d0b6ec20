import { palette } from '../../theme';
import { strings } from '../../translations';
import { PairMatchEngine } from '../engines/pairMatch/PairMatchEngine';
import { createArea, splitArea } from '../geometry';
import { feltColors, Positioned, Rug, Tray } from '../materials';
import { ColorTablet } from './drawings/ColorTablet';

const TABLET = { width: 62, height: 104 };
const COLORS = {
  ...palette,
  brown: palette.walnut,
  gray: palette.steel,
  black: palette.charcoal,
  lightBlue: palette.water,
};
const matArea = createArea(6, 2, 308, 256);
const supplyArea = createArea(6, 266, 308, 132);

function Tablet({ colorName }) {
  return <ColorTablet {...TABLET} fill={COLORS[colorName].base} />;
}

function createPart(id, colorNames) {
  const pairAreas = splitArea(
    createArea(14, 10, 292, 238),
    colorNames.length,
    2,
  );
  const getLabel = colorName =>
    strings.materials.tablet(strings.materials.colors[colorName]);
  return {
    id,
    background: (
      <>
        <Rug area={matArea} color={feltColors.linen} />
        {pairAreas.map(({ x, y }, index) => (
          <Positioned key={index} x={x - TABLET.width / 2} y={y}>
            <Tablet colorName={colorNames[index]} />
          </Positioned>
        ))}
        <Tray area={supplyArea} lining={feltColors.linen} />
      </>
    ),
    supplyArea,
    supplyPoses: splitArea(
      createArea(14, 268, 292, 128),
      colorNames.length,
    ).map((cell, index) => ({
      ...cell,
      rotation: index % 2 ? 3 : -3,
      scale: 0.94,
    })),
    pieces: colorNames.map(colorName => ({
      ...TABLET,
      id: colorName,
      value: colorName,
      label: getLabel(colorName),
      drawing: <Tablet colorName={colorName} />,
    })),
    targets: colorNames.map((colorName, index) => {
      const area = pairAreas[index];
      return {
        id: colorName,
        value: colorName,
        label: getLabel(colorName),
        area,
        pose: { x: area.x + TABLET.width / 2, y: area.y },
      };
    }),
  };
}

function Thumbnail() {
  return (
    <Positioned y={-34} scale={0.64}>
      <Positioned x={-72}>
        <Tablet colorName="red" />
      </Positioned>
      <Positioned x={-10}>
        <Tablet colorName="red" />
      </Positioned>
      <Positioned x={66} y={-4} rotation={8}>
        <Tablet colorName="blue" />
      </Positioned>
    </Positioned>
  );
}

export const definition = {
  Engine: PairMatchEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    createPart('primary', ['red', 'yellow', 'blue']),
    createPart('secondary', ['green', 'orange', 'violet', 'pink']),
    createPart('muted', ['brown', 'gray', 'black', 'lightBlue']),
  ],
};
