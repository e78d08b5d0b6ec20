import { palette } from '../../theme';
import { strings } from '../../translations';
import { PairMatchEngine } from '../engines/pairMatch/PairMatchEngine';
import { createArea, splitArea } from '../geometry';
import {
  feltColors,
  mixColors,
  Positioned,
  Rug,
  Slab,
  Tray,
} from '../materials';
import { bellSounds } from '../sounds';
import { createBellAppearance, StandBell } from './drawings/StandBell';

const { names, whiteBell } = strings.materials;

const BELL_SCALE = 1.12;
const cabinetArea = createArea(4, 2, 204, 396);
const supplyArea = createArea(216, 2, 100, 396);
const shelfAreas = splitArea(createArea(4, 8, 204, 384), 3, 1);

function createPart(id, noteIndexes) {
  return {
    id,
    background: (
      <>
        <Tray
          area={cabinetArea}
          lining={mixColors(palette.green, palette.charcoal, 0.8)}
        />
        {shelfAreas.map(({ x, y }) => (
          <Slab
            key={y}
            area={{ x, y: y + 57, width: 194, height: 11 }}
            radius={2}
            thickness={3}
          />
        ))}
        <Rug area={supplyArea} color={feltColors.linen} />
      </>
    ),
    supplyArea,
    supplyPoses: shelfAreas.map(({ y }) => ({ x: supplyArea.x, y })),
    pieces: noteIndexes.map(noteIndex => {
      const sound = bellSounds[noteIndex];
      return {
        ...createBellAppearance(BELL_SCALE),
        id: sound,
        value: sound,
        label: names.brownBell,
        sound,
      };
    }),
    targets: noteIndexes.map((noteIndex, index) => {
      const sound = bellSounds[noteIndex];
      const area = shelfAreas[index];
      const label = whiteBell(index + 1);
      return {
        id: sound,
        value: sound,
        label: strings.materials.beside(label),
        area,
        pose: { x: area.x + 44, y: area.y },
        sample: {
          ...createBellAppearance(BELL_SCALE, palette.white),
          id: `sample-${sound}`,
          value: 'sample',
          label,
          sound,
          supplyPose: { x: area.x - 44, y: area.y },
        },
      };
    }),
  };
}

function Thumbnail() {
  return (
    <>
      <Positioned x={-32} y={-45}>
        <StandBell standColor={palette.white} />
      </Positioned>
      <Positioned x={32} y={-45}>
        <StandBell />
      </Positioned>
    </>
  );
}

export const definition = {
  Engine: PairMatchEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [createPart('wide', [7, 3, 0]), createPart('close', [5, 4, 2])],
};
