import { Rect } from 'react-native-svg';
import { SpriteGroup } from '../../illustrations';
import { Dots, ShadedRect, Stroke } from '../../illustrations/primitives';
import {
  AirSwirl,
  Bicycle,
  Bus,
  GrassTuft,
  ToyCar,
  ToyShip,
  Tractor,
} from '../../illustrations/sprites';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { SortEngine } from '../engines/sort/SortEngine';
import { createArea, splitArea, toRectProps } from '../geometry';
import {
  Card,
  feltColors,
  lightenColor,
  Picture,
  Positioned,
  Slab,
} from '../materials';
import {
  Airplane,
  Blimp,
  Canoe,
  Ferry,
  Helicopter,
  HotAirBalloon,
  Submarine,
} from './drawings/vehicles';

const { names } = strings.materials;

const CARD = { width: 92, height: 72 };
const ELEMENT_COLORS = {
  land: palette.walnut,
  water: palette.blue,
  air: palette.white,
};
const ELEMENTS = Object.keys(ELEMENT_COLORS);
const supplyArea = createArea(4, 242, 312, 156);
const columnAreas = splitArea(createArea(2, 0, 316, 236), 3);

function ElementJar({ element }) {
  return (
    <>
      <ShadedRect
        x={-27}
        y={-62}
        width={54}
        height={62}
        rx={11}
        color={lightenColor(palette.water, 0.6)}
      />
      {element === 'air' ? (
        <SpriteGroup scene={[{ sprite: AirSwirl, y: -14, scale: 1.3 }]} />
      ) : (
        <ShadedRect
          x={-23}
          y={-42}
          width={46}
          height={38}
          rx={8}
          color={ELEMENT_COLORS[element]}
        />
      )}
      {element === 'land' && (
        <>
          <Dots
            points="-13,-30 2,-24 -8,-13 6,-35"
            fill={palette.walnut.shade}
            diameter={5}
          />
          <SpriteGroup scene={[{ sprite: GrassTuft, y: -42, scale: 0.6 }]} />
        </>
      )}
      {element === 'water' && (
        <Stroke
          d="M-15-29q4-4 8 0t8 0t8 0M-11-17q4-4 8 0t8 0t8 0"
          stroke={palette.water.base}
          width={2.4}
        />
      )}
      <ShadedRect
        x={-23}
        y={-71}
        width={46}
        height={11}
        rx={3}
        color={palette.wood}
      />
    </>
  );
}

function VehicleCard({ picture, borderColor }) {
  return (
    <Card {...CARD} color={borderColor}>
      <Rect
        {...toRectProps({ ...CARD, y: -1 }, 7)}
        rx={4}
        fill={feltColors.linen.base}
      />
      <Picture {...picture} />
    </Card>
  );
}

const background = (
  <>
    {ELEMENTS.map((element, index) => (
      <Positioned key={element} x={columnAreas[index].x} y={74}>
        <Slab
          area={createArea(-50, -2, 100, 163)}
          color={ELEMENT_COLORS[element]}
          radius={11}
          thickness={3}
        />
        <ElementJar element={element} />
      </Positioned>
    ))}
    <Slab area={supplyArea} color={feltColors.sage} thickness={3} />
  </>
);

const targets = ELEMENTS.map((element, index) => ({
  id: element,
  value: element,
  label: names[element],
  area: columnAreas[index],
  cells: splitArea({ ...columnAreas[index], y: 153, height: 150 }, 2, 1),
}));

function createPart(id, vehicles) {
  return {
    id,
    background,
    supplyArea,
    targets,
    supplyPoses: splitArea(createArea(10, 246, 300, 144), 6, 3).map(
      (cell, index) => ({ ...cell, rotation: index % 2 ? 2 : -2, scale: 0.92 }),
    ),
    pieces: vehicles.map(({ name, element, ...picture }) => ({
      ...CARD,
      id: name,
      value: element,
      label: names[name],
      drawing: <VehicleCard picture={picture} borderColor={feltColors.linen} />,
      placedDrawing: (
        <VehicleCard picture={picture} borderColor={ELEMENT_COLORS[element]} />
      ),
    })),
  };
}

function Thumbnail() {
  return ELEMENTS.map((element, index) => (
    <Positioned key={element} x={(index - 1) * 45} scale={0.76}>
      <ElementJar element={element} />
    </Positioned>
  ));
}

export const definition = {
  Engine: SortEngine,
  thumbnail: [
    { sprite: Thumbnail },
    { sprite: ToyCar, x: -45, y: -54, scale: 0.62 },
    { sprite: ToyShip, y: -54, scale: 0.56 },
    { sprite: HotAirBalloon, x: 45, y: -58, scale: 0.85 },
  ],
  parts: [
    createPart('everyday', [
      {
        name: 'car',
        element: 'land',
        sprite: ToyCar,
        height: 38,
        scale: 1.15,
      },
      { name: 'bus', element: 'land', sprite: Bus, height: 24, scale: 1.8 },
      {
        name: 'sailboat',
        element: 'water',
        sprite: ToyShip,
        height: 75,
        scale: 0.69,
      },
      {
        name: 'ferry',
        element: 'water',
        sprite: Ferry,
        height: 43,
        scale: 1.08,
      },
      {
        name: 'airplane',
        element: 'air',
        sprite: Airplane,
        height: 39,
        scale: 1.05,
      },
      {
        name: 'helicopter',
        element: 'air',
        sprite: Helicopter,
        height: 41,
        scale: 1.05,
      },
    ]),
    createPart('unusual', [
      {
        name: 'tractor',
        element: 'land',
        sprite: Tractor,
        height: 28,
        scale: 1.7,
      },
      {
        name: 'bicycle',
        element: 'land',
        sprite: Bicycle,
        height: 25,
        scale: 1.8,
      },
      {
        name: 'submarine',
        element: 'water',
        sprite: Submarine,
        height: 42,
        scale: 1.08,
      },
      {
        name: 'canoe',
        element: 'water',
        sprite: Canoe,
        height: 38,
        scale: 1.05,
      },
      {
        name: 'hotAirBalloon',
        element: 'air',
        sprite: HotAirBalloon,
        height: 50,
        scale: 1.02,
      },
      { name: 'blimp', element: 'air', sprite: Blimp, height: 37, scale: 1.08 },
    ]),
  ],
};
