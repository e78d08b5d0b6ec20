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
  Numeral,
  Positioned,
  Slab,
  Tray,
} from '../materials';
import { GoldenBeads } from './drawings/GoldenBeads';

const DIAMETER = 22;
const BAR_Y = 178;
const supplyArea = createArea(30, 308, 260, 90);
const columnAreas = splitArea(createArea(4, 2, 312, 300), 3);

const bead = {
  value: 'bead',
  label: strings.materials.names.unitBead,
  width: DIAMETER,
  height: DIAMETER,
  pileArea: supplyArea,
  drawing: <GoldenBeads diameter={DIAMETER} />,
  silhouette: <Circle r={DIAMETER / 2} />,
};

function getSupplyPoses(total) {
  return jitterPoints(
    splitArea(createArea(56, 326, 208, 54), total, Math.ceil(total / 2)),
    3,
  );
}

function TeenBoard({ area }) {
  return (
    <>
      <Tray area={{ ...area, width: 100 }} lining={feltColors.forest} />
      <Positioned x={area.x} y={37}>
        <Card width={74} height={46} />
      </Positioned>
      <Positioned x={area.x - 17} y={BAR_Y}>
        <Stroke d="M0-113V113" stroke={palette.yellow.shade} width={3} />
        <GoldenBeads rowCount={10} diameter={DIAMETER} />
      </Positioned>
      <Stroke
        d={`M${area.x + 17} ${BAR_Y - 99}v198`}
        stroke={feltColors.forest.shade}
        width={DIAMETER + 3}
      />
    </>
  );
}

function createPart(numbers) {
  const counts = numbers.map(number => number - 10);
  return {
    id: `from-${numbers[0]}`,
    background: (
      <>
        {columnAreas.map(area => (
          <TeenBoard key={area.x} area={area} />
        ))}
        <Tray area={supplyArea} lining={feltColors.forest} radius={42} />
      </>
    ),
    supplyArea,
    pieces: createSupply(counts, bead, getSupplyPoses),
    targets: numbers.map((number, index) => {
      const area = columnAreas[index];
      return {
        id: String(number),
        count: counts[index],
        label: strings.materials.number(number),
        area,
        cells: splitArea(
          { x: area.x + 17, y: BAR_Y, width: DIAMETER, height: 10 * DIAMETER },
          10,
          1,
        ),
        numeral: { value: number, x: area.x, y: 36, fontSize: 38 },
      };
    }),
  };
}

function Thumbnail() {
  return (
    <>
      <Positioned x={-26} y={-30}>
        <Card width={68} height={58}>
          <Numeral value={13} fontSize={44} />
        </Card>
      </Positioned>
      <Slab
        area={createArea(16, -106, 44, 106)}
        color={feltColors.forest}
        radius={8}
        thickness={3}
      />
      <Positioned x={30} y={-54}>
        <GoldenBeads rowCount={10} diameter={9.5} />
      </Positioned>
      <Positioned x={46} y={-87}>
        <GoldenBeads rowCount={3} diameter={9.5} />
      </Positioned>
    </>
  );
}

export const definition = {
  Engine: CountEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    [11, 13, 15],
    [12, 16, 19],
  ].map(createPart),
};
