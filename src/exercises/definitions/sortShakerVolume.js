import { Rect } from 'react-native-svg';
import { SpriteGroup } from '../../illustrations';
import { Stroke } from '../../illustrations/primitives';
import { SoundShaker, SoundWaves } from '../../illustrations/sprites';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { SortEngine } from '../engines/sort/SortEngine';
import { createArea, splitArea } from '../geometry';
import { feltColors, lightenColor, Positioned, Rug, Tray } from '../materials';
import { shakerSounds } from '../sounds';

const { names, beside } = strings.materials;

const SHAKERS_PER_VOLUME = 3;
const VOLUMES = {
  loud: {
    label: names.loudShaker,
    waves: 'M24-8q5 8 0 16M30-15q9 15 0 30M36-22q13 22 0 44',
    waveWidth: 3.2,
    lining: lightenColor(palette.violet, 0.45),
  },
  soft: {
    label: names.softShaker,
    waves: 'M25-6q4 6 0 12',
    waveWidth: 2,
    lining: lightenColor(palette.water, 0.35),
  },
};
const trayAreas = splitArea(createArea(4, 0, 312, 224), 2, 1);
const supplyArea = createArea(4, 228, 312, 170);
const SAMPLE_X = 59;

function createShaker(id, volume, color) {
  return {
    id,
    sound: shakerSounds[volume],
    width: 36,
    height: 72,
    drawing: (
      <SpriteGroup
        scene={[{ sprite: SoundShaker, y: 36, scale: 1.3, color }]}
      />
    ),
    silhouette: <Rect x={-15} y={-36} width={31} height={72} rx={4} />,
  };
}

function SampleTray({ volume, area }) {
  const { waves, waveWidth, lining } = VOLUMES[volume];
  return (
    <>
      <Tray area={{ ...area, height: 108 }} lining={lining} />
      {[0, 180].map(rotation => (
        <Positioned key={rotation} x={SAMPLE_X} y={area.y} rotation={rotation}>
          <Stroke d={waves} stroke={palette.charcoal.base} width={waveWidth} />
        </Positioned>
      ))}
    </>
  );
}

export const definition = {
  Engine: SortEngine,
  thumbnail: [
    { sprite: SoundShaker, x: -40, scale: 1.3, color: 'blue' },
    { sprite: SoundShaker, x: 4, y: -3, scale: 1.3, rotation: 12 },
    { sprite: SoundWaves, x: 50, y: -30, scale: 1.5 },
  ],
  parts: [
    {
      id: 'shakers',
      background: (
        <>
          {Object.keys(VOLUMES).map((volume, index) => (
            <SampleTray key={volume} volume={volume} area={trayAreas[index]} />
          ))}
          <Rug area={supplyArea} color={feltColors.forest} />
        </>
      ),
      supplyArea,
      supplyPoses: splitArea(createArea(24, 237, 272, 150), 6, 3).map(
        ({ x, y }, index) => ({
          x: x + (index < 3 ? -20 : 20),
          y,
          rotation: index % 2 ? 5 : -5,
          scale: 0.96,
        }),
      ),
      pieces: Object.keys(VOLUMES).flatMap(volume =>
        Array.from({ length: SHAKERS_PER_VOLUME }, (_, index) => ({
          ...createShaker(`${volume}-${index}`, volume, 'red'),
          value: volume,
          label: names.shaker,
        })),
      ),
      targets: Object.entries(VOLUMES).map(([volume, { label }], index) => {
        const area = trayAreas[index];
        return {
          id: volume,
          value: volume,
          label: beside(label),
          area,
          cells: splitArea({ ...area, x: 208, width: 186 }, SHAKERS_PER_VOLUME),
          sample: {
            ...createShaker(`sample-${volume}`, volume, 'blue'),
            value: 'sample',
            label,
            supplyPose: { x: SAMPLE_X, y: area.y },
          },
        };
      }),
    },
  ],
};
