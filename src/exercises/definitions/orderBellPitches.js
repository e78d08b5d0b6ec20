import { SpriteGroup } from '../../illustrations';
import { ShadedRect } from '../../illustrations/primitives';
import { MusicNote } from '../../illustrations/sprites';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { OrderEngine } from '../engines/order/OrderEngine';
import { createSlots } from '../engines/order/orderState';
import { createArea, splitArea } from '../geometry';
import { feltColors, lightenColor, Positioned, Slab } from '../materials';
import { bellSounds } from '../sounds';
import { createBellAppearance, StandBell } from './drawings/StandBell';

const NOTE_INDEXES = [0, 2, 4, 5, 7];
const STEP_RISE = 28;
const bell = createBellAppearance(0.98);
const wallArea = createArea(3, 2, 314, 256);
const supplyArea = createArea(3, 266, 314, 132);
const slotAreas = splitArea(createArea(10, 134, 300, bell.height), 5).map(
  (area, index) => ({ ...area, y: area.y - index * STEP_RISE }),
);

function Steps() {
  return slotAreas.map(({ x, y, width, height }) => {
    const top = y + height / 2;
    return (
      <ShadedRect
        key={x}
        x={x - width / 2}
        y={top}
        width={width}
        height={250 - top}
        rx={4}
        color={palette.wood}
      />
    );
  });
}

function Thumbnail() {
  return [0, 1, 2].map(index => {
    const stepHeight = 8 + index * 17;
    return (
      <Positioned key={index} x={(index - 1) * 42} y={-stepHeight}>
        <ShadedRect
          x={-21}
          width={42}
          height={stepHeight}
          rx={2}
          color={palette.wood}
        />
        <Positioned y={-30} scale={0.66}>
          <StandBell />
        </Positioned>
      </Positioned>
    );
  });
}

export const definition = {
  Engine: OrderEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    {
      id: 'scale',
      background: (
        <>
          <Slab
            area={wallArea}
            color={lightenColor(palette.violet, 0.35)}
            thickness={3}
          />
          <SpriteGroup
            scene={[
              { sprite: MusicNote, x: 40, y: 112, color: 'cream' },
              {
                sprite: MusicNote,
                x: 100,
                y: 84,
                scale: 0.85,
                color: 'cream',
              },
              {
                sprite: MusicNote,
                x: 160,
                y: 56,
                scale: 0.7,
                color: 'cream',
              },
            ]}
          />
          <Steps />
          <Slab area={supplyArea} color={feltColors.linen} thickness={3} />
        </>
      ),
      supplyArea,
      supplyPoses: slotAreas.map(({ x }, index) => ({
        x,
        y: supplyArea.y + (index % 2 ? 8 : -12),
      })),
      pieces: NOTE_INDEXES.map((noteIndex, index) => ({
        ...bell,
        id: bellSounds[noteIndex],
        value: index + 1,
        label: strings.materials.names.bell,
        sound: bellSounds[noteIndex],
      })),
      targets: createSlots(slotAreas, strings.materials.position),
    },
  ],
};
