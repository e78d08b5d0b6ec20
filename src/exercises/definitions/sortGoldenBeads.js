import { G } from 'react-native-svg';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { SortEngine } from '../engines/sort/SortEngine';
import { createArea, splitArea } from '../geometry';
import {
  Card,
  feltColors,
  Numeral,
  Positioned,
  Recess,
  Slab,
  Tray,
} from '../materials';
import { GoldenBeads } from './drawings/GoldenBeads';

const DIAMETER = 6.2;
/** Larger than a bead in a bar, so that it shows beside a finger. */
const UNIT_DIAMETER = 12;
const PIECES_PER_CATEGORY = 3;
const CATEGORIES = [
  {
    value: 1,
    name: 'unitBead',
    color: palette.green,
    grid: { columnCount: 1, rowCount: 1, diameter: UNIT_DIAMETER },
  },
  {
    value: 10,
    name: 'tenBar',
    color: palette.blue,
    grid: { columnCount: 1, rowCount: 10, diameter: DIAMETER },
  },
  {
    value: 100,
    name: 'hundredSquare',
    color: palette.red,
    grid: { columnCount: 10, rowCount: 10, diameter: DIAMETER },
  },
];
const supplyArea = createArea(6, 262, 308, 136);
// Reversed, so that the trays read hundreds, tens, ones like a written number.
const trayAreas = splitArea(createArea(4, 2, 312, 254), 3).reverse();

function getCells(trayArea) {
  return splitArea(
    { ...trayArea, y: 147, height: 195 },
    PIECES_PER_CATEGORY,
    1,
  ).map(cell => ({ ...cell, rotation: 90, scale: 0.96 }));
}

function CategoryTray({ category, area }) {
  return (
    <>
      <Slab area={{ ...area, width: 99 }} />
      <Recess
        area={{ x: area.x, y: 145, width: 87, height: 202 }}
        color={feltColors.forest}
      />
      <G opacity={0.28}>
        <Positioned {...getCells(area)[0]}>
          <GoldenBeads {...category.grid} />
        </Positioned>
      </G>
      <Positioned x={area.x} y={24}>
        <Card width={72} height={34}>
          <Numeral
            value={category.value}
            y={-1}
            fontSize={29}
            fill={category.color.shade}
          />
        </Card>
      </Positioned>
    </>
  );
}

function createPieces({ value, name, grid }) {
  return Array.from({ length: PIECES_PER_CATEGORY }, (_, index) => ({
    id: `${name}-${index}`,
    value,
    label: strings.materials.names[name],
    width: grid.columnCount * grid.diameter,
    height: grid.rowCount * grid.diameter,
    drawing: <GoldenBeads {...grid} />,
  }));
}

function Thumbnail() {
  return (
    <>
      <Tray
        area={createArea(-66, -90, 132, 90)}
        lining={feltColors.forest}
        radius={12}
      />
      {CATEGORIES.map(({ value, grid }, index) => (
        <Positioned key={value} x={[46, 25, -21][index]} y={-45}>
          <GoldenBeads {...grid} />
        </Positioned>
      ))}
    </>
  );
}

export const definition = {
  Engine: SortEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    {
      id: 'beads',
      background: (
        <>
          {CATEGORIES.map((category, index) => (
            <CategoryTray
              key={category.value}
              category={category}
              area={trayAreas[index]}
            />
          ))}
          <Slab area={supplyArea} color={feltColors.forest} thickness={3} />
        </>
      ),
      hidesEmptySlots: true,
      supplyArea,
      supplyPoses: splitArea(createArea(10, 266, 300, 124), 9, 5).map(cell => ({
        ...cell,
        scale: 0.86,
      })),
      pieces: CATEGORIES.flatMap(createPieces),
      targets: CATEGORIES.map(({ value }, index) => ({
        id: String(value),
        value,
        label: strings.materials.number(value),
        area: trayAreas[index],
        cells: getCells(trayAreas[index]),
      })),
    },
  ],
};
