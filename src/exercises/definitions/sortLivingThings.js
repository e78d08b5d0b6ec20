import { Ellipse, Path } from 'react-native-svg';
import { Stroke } from '../../illustrations/primitives';
import {
  Butterfly,
  Chair,
  Key,
  Snail,
  Sparrow,
  Stone,
  StripedBall,
} from '../../illustrations/sprites';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { SortEngine } from '../engines/sort/SortEngine';
import { createArea, getNoise, splitArea } from '../geometry';
import {
  Card,
  lightenColor,
  Picture,
  Positioned,
  Slab,
  Tray,
} from '../materials';

const { names } = strings.materials;

const CARD = { width: 68, height: 72 };
const supplyArea = createArea(4, 228, 312, 170);
const matAreas = splitArea(createArea(2, 2, 316, 220), 2);

function Fern() {
  return [-38, 38, 0].map(rotation => (
    <Positioned key={rotation} rotation={rotation} scale={rotation ? 0.8 : 1}>
      <Stroke
        d="M0 0v-50M-9-23l9 5l9-5M-8-30l8 5l8-5M-6-37l6 5l6-5M-4-43l4 4l4-4"
        stroke={rotation ? palette.green.shade : palette.green.base}
        width={3}
      />
    </Positioned>
  ));
}

function Sprout() {
  return (
    <>
      <Stroke d="M0-4v-20" stroke={palette.green.shade} width={3.5} />
      <Path
        d="M0-20C-14-19-21-26-21-36C-8-37 0-31 0-20z"
        fill={palette.green.base}
      />
      <Path
        d="M0-23C0-35 8-41 22-40C22-29 14-22 0-23z"
        fill={palette.green.shade}
      />
      <Path d="M-16 0q16-17 32 0z" fill={palette.walnut.base} />
    </>
  );
}

const CATEGORIES = {
  living: {
    color: palette.green,
    emblem: { sprite: Sprout, height: 40, scale: 1 },
    pictures: {
      snail: { sprite: Snail, height: 38, scale: 1 },
      fern: { sprite: Fern, height: 50, scale: 1.08 },
      bird: { sprite: Sparrow, height: 37, scale: 1.12 },
      butterfly: { sprite: Butterfly, height: 38, scale: 1.2 },
    },
  },
  nonliving: {
    color: palette.steel,
    emblem: { sprite: Stone, height: 27, scale: 0.9 },
    pictures: {
      key: { sprite: Key, height: 46, scale: 1.2 },
      stone: { sprite: Stone, height: 27, scale: 1.15 },
      chair: { sprite: Chair, height: 60, scale: 0.95 },
      ball: { sprite: StripedBall, height: 36, scale: 1.35 },
    },
  },
};

function CardBack({ category: { color, emblem }, picture }) {
  return (
    <Card {...CARD} color={lightenColor(color, 0.72)}>
      <Positioned x={-4} y={10}>
        <Picture {...emblem} />
      </Positioned>
      <Positioned x={18} y={-22} scale={0.4}>
        <Picture {...picture} />
      </Positioned>
    </Card>
  );
}

export const definition = {
  Engine: SortEngine,
  thumbnail: [
    { sprite: Fern, x: -22, y: -10, scale: 1.6 },
    { sprite: Snail, x: -32 },
    { sprite: Stone, x: 42 },
    { sprite: Key, x: 42, y: -25, rotation: 12 },
  ],
  parts: [
    {
      id: 'cards',
      background: (
        <>
          {Object.values(CATEGORIES).map(({ color, emblem }, index) => (
            <Positioned key={index} x={matAreas[index].x} y={34}>
              <Slab
                area={createArea(-76, -32, 152, 220)}
                color={color}
                thickness={3}
              />
              <Ellipse rx={38} ry={27} fill={lightenColor(color, 0.72).base} />
              <Picture {...emblem} />
            </Positioned>
          ))}
          <Tray area={supplyArea} />
        </>
      ),
      supplyArea,
      supplyPoses: splitArea(createArea(12, 237, 296, 150), 8, 4).map(
        (cell, index) => ({
          ...cell,
          rotation: 3 * getNoise(index),
          scale: 0.96,
        }),
      ),
      pieces: Object.entries(CATEGORIES).flatMap(([value, category]) =>
        Object.entries(category.pictures).map(([name, picture]) => ({
          ...CARD,
          id: name,
          value,
          label: names[name],
          drawing: (
            <Card {...CARD}>
              <Picture {...picture} />
            </Card>
          ),
          backDrawing: <CardBack category={category} picture={picture} />,
        })),
      ),
      targets: Object.keys(CATEGORIES).map((value, index) => ({
        id: value,
        value,
        label: names[value],
        area: matAreas[index],
        cells: splitArea(
          { x: matAreas[index].x, y: 140, width: 144, height: 150 },
          4,
          2,
        ),
      })),
    },
  ],
};
