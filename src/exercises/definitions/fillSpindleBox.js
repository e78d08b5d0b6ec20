import { Path } from 'react-native-svg';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { CountEngine } from '../engines/count/CountEngine';
import { createSupply } from '../engines/count/countState';
import { createArea, getNoise, splitArea } from '../geometry';
import {
  feltColors,
  mixColors,
  Numeral,
  Positioned,
  Recess,
  Slab,
  Tray,
} from '../materials';

const boxArea = createArea(4, 2, 312, 252);
const supplyArea = createArea(20, 270, 280, 128);
const columnAreas = splitArea(createArea(8, 2, 304, 252), 5);
const compartmentColor = {
  base: palette.wood.shade,
  shade: palette.walnut.base,
};

function getSpindleOutline(length) {
  const end = length / 2 - 3;
  return `M-3 ${-end}a3 3 0 0 1 6 0Q5.5 0 3 ${end}a3 3 0 0 1-6 0Q-5.5 0-3 ${-end}z`;
}

function Spindle({ length }) {
  return (
    <Path
      d={getSpindleOutline(length)}
      fill={feltColors.linen.base}
      stroke={palette.wood.shade}
      strokeWidth={0.8}
    />
  );
}

function createPart({ counts, spindleLength, rowCount }) {
  const piece = {
    value: 'spindle',
    label: strings.materials.names.spindle,
    width: 10,
    height: spindleLength,
    heldRotation: 12,
    pileArea: supplyArea,
    drawing: <Spindle length={spindleLength} />,
    silhouette: <Path d={getSpindleOutline(spindleLength)} />,
  };
  const getSupplyPoses = total =>
    splitArea(createArea(48, 290, 224, 88), total, Math.ceil(total / 12)).map(
      ({ x, y }, index) => ({
        x: x + 10 * getNoise(index),
        y,
        rotation: 90 + 7 * getNoise(index + total),
      }),
    );
  return {
    id: `from-${counts[0]}`,
    background: (
      <>
        <Slab area={boxArea} thickness={7} />
        {columnAreas.map(({ x }) => (
          <Recess
            key={x}
            area={{ x, y: 150, width: 55, height: 178 }}
            color={compartmentColor}
          />
        ))}
        <Tray
          area={supplyArea}
          color={palette.blue}
          lining={mixColors(palette.blue, palette.charcoal, 0.2)}
          radius={30}
        />
      </>
    ),
    supplyArea,
    pieces: createSupply(counts, piece, getSupplyPoses),
    targets: counts.map((count, index) => {
      const area = columnAreas[index];
      return {
        id: String(count),
        count,
        label: strings.materials.number(count),
        area,
        cells: splitArea(
          { x: area.x, y: 152, width: 51, height: 168 },
          5 * rowCount,
          5,
        ),
        numeral: { x: area.x, y: 32, fontSize: 40 },
      };
    }),
  };
}

function Thumbnail() {
  return (
    <>
      <Slab area={createArea(-62, -92, 124, 92)} radius={8} />
      {[1, 2, 3].map(count => (
        <Positioned key={count} x={(count - 2) * 39} y={-36}>
          <Numeral value={count} y={-41} fontSize={24} />
          <Recess
            area={{ width: 35, height: 54 }}
            color={compartmentColor}
            radius={5}
          />
          {splitArea({ x: 0, y: 2, width: count * 10.5, height: 0 }, count).map(
            cell => (
              <Positioned key={cell.x} {...cell}>
                <Spindle length={44} />
              </Positioned>
            ),
          )}
        </Positioned>
      ))}
    </>
  );
}

export const definition = {
  Engine: CountEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    createPart({ counts: [0, 1, 2, 3, 4], spindleLength: 140, rowCount: 1 }),
    createPart({ counts: [5, 6, 7, 8, 9], spindleLength: 78, rowCount: 2 }),
  ],
};
