import { Circle } from 'react-native-svg';
import { Stroke } from '../../illustrations/primitives';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { CountEngine } from '../engines/count/CountEngine';
import { createSupply } from '../engines/count/countState';
import { createArea, jitterPoints, splitArea } from '../geometry';
import {
  Card,
  feltColors,
  lightenColor,
  Numeral,
  Positioned,
  Recess,
  Slab,
  Tray,
} from '../materials';

const DIAMETER = 31;
const matArea = createArea(6, 2, 308, 284);
const supplyArea = createArea(20, 294, 280, 104);

function Counter() {
  return (
    <>
      <Circle r={DIAMETER / 2} fill={palette.red.shade} />
      <Circle cy={-1} r={DIAMETER / 2 - 1.2} fill={palette.red.base} />
      <Stroke
        d="M-9-4a10 10 0 0 1 6-6"
        stroke={palette.cream.base}
        width={2}
        opacity={0.5}
      />
    </>
  );
}

const counter = {
  value: 'counter',
  label: strings.materials.names.counter,
  width: DIAMETER,
  height: DIAMETER,
  pileArea: supplyArea,
  drawing: <Counter />,
  silhouette: <Circle r={DIAMETER / 2} />,
};

function getSupplyPoses(total) {
  const columnCount = Math.ceil(total / (total > 12 ? 3 : 2));
  return jitterPoints(
    splitArea(createArea(50, 311, 220, 70), total, columnCount),
    4,
  );
}

function createPart(counts) {
  const columnAreas = splitArea({ ...matArea, width: 300 }, counts.length);
  return {
    id: `from-${counts[0]}`,
    isPaired: true,
    background: (
      <>
        <Slab area={matArea} color={feltColors.sage} thickness={3} />
        {columnAreas.map(({ x }) => (
          <Positioned key={x} x={x} y={37}>
            <Recess
              area={createArea(-35, 33, 70, 206)}
              color={lightenColor(palette.green, 0.65)}
              depth={0}
              radius={16}
            />
            <Card width={60} height={54} />
          </Positioned>
        ))}
        <Tray area={supplyArea} radius={44} />
      </>
    ),
    supplyArea,
    pieces: createSupply(counts, counter, getSupplyPoses),
    targets: counts.map((count, index) => {
      const area = columnAreas[index];
      return {
        id: String(count),
        count,
        label: strings.materials.number(count),
        area,
        cells: splitArea({ x: area.x, y: 173, width: 66, height: 200 }, 12, 2),
        numeral: { x: area.x, y: 36, fontSize: 40, fill: palette.red.shade },
      };
    }),
  };
}

function Thumbnail() {
  return (
    <Positioned y={-4} scale={0.72}>
      <Slab area={createArea(-86, -138, 172, 144)} color={feltColors.sage} />
      {[2, 3].map(count => (
        <Positioned key={count} x={(count - 2.5) * 84} y={-102}>
          <Card width={56} height={52}>
            <Numeral value={count} fontSize={40} fill={palette.red.shade} />
          </Card>
        </Positioned>
      ))}
      {[
        [-59, -54],
        [-25, -54],
        [25, -54],
        [59, -54],
        [42, -20],
      ].map(([x, y]) => (
        <Positioned key={x} x={x} y={y}>
          <Counter />
        </Positioned>
      ))}
    </Positioned>
  );
}

export const definition = {
  Engine: CountEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    [1, 2, 3, 4],
    [5, 6, 7],
    [8, 9, 10],
  ].map(createPart),
};
