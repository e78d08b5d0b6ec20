import { Path } from 'react-native-svg';
import { Stroke } from '../../illustrations/primitives';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { PairMatchEngine } from '../engines/pairMatch/PairMatchEngine';
import { createArea, splitArea } from '../geometry';
import { Card, feltColors, mixColors, Positioned, Tray } from '../materials';

const { names, outlineOf } = strings.materials;

const LEAVES = {
  maple: {
    color: palette.red,
    outline:
      'M0-56L9-38L19-42L16-14L32-30L35-20L52-23L46-5L54 1L30 20L35 32L3 29H-3L-35 32L-30 20L-54 1L-46-5L-52-23L-35-20L-32-30L-16-14L-19-42L-9-38z',
    veins:
      'M0 56V-40M0 24L40-12M0 24L-40-12M0 25L24 26M0 25L-24 26M0-10l9-14M0-10l-9-14',
  },
  birch: {
    color: palette.yellow,
    outline:
      'M0-62L6-44L10-42L12-31L17-31L19-20L25-19L25-9L32-7L30 2L37 6L32 13L36 19L28 23Q16 36 0 39Q-16 36-28 23L-36 19L-32 13L-37 6L-30 2L-32-7L-25-9L-25-19L-19-20L-17-31L-12-31L-10-42L-6-44z',
    veins: 'M0 56V-40M-25 12L0 30L25 12M-20-5L0 13L20-5M-13-19L0-5L13-19',
  },
  willow: {
    color: mixColors(palette.green, palette.yellow, 0.35),
    outline: 'M38-56C34-20 24 20 0 44C-12 10 6-32 38-56z',
    veins: 'M0 44Q8-4 31-44M1 12L4 25L14 15M5-7L9 6L20-3M14-24L17-13L26-20',
  },
  linden: {
    color: palette.green,
    outline:
      'M2-46C10-32 46-28 46 8C46 36 16 46 0 28C-16 48-46 36-46 6C-46-26-12-32 2-46z',
    veins:
      'M0 56V20L1-32M0 26Q20 26 35 14M0 26Q-20 26-35 14M0 16Q18 6 28-10M0 16Q-18 6-28-10M-14-22L1-5L15-22',
  },
};
const SPECIES = Object.keys(LEAVES);
const supplyArea = createArea(6, 294, 308, 104);
const cardAreas = splitArea(createArea(3, 0, 314, 290), 4, 2);

function Leaf({ species }) {
  const { color, outline, veins } = LEAVES[species];
  return (
    <>
      <Stroke d={outline} fill={color.base} stroke={color.base} width={5} />
      <Stroke d={veins} stroke={color.shade} width={2.4} />
      <Stroke d="M0 34V56" stroke={color.shade} width={4.5} />
    </>
  );
}

function OutlineCard({ species }) {
  return (
    <Card width={150} height={139}>
      <Stroke d="M0 28V56" stroke={feltColors.forest.shade} width={3} />
      <Stroke
        d={LEAVES[species].outline}
        fill={palette.cream.base}
        stroke={feltColors.forest.shade}
        width={3}
      />
    </Card>
  );
}

function Thumbnail() {
  return (
    <>
      <Positioned x={-20} y={-48} scale={0.62}>
        <OutlineCard species="maple" />
      </Positioned>
      <Positioned x={30} y={-35} scale={0.62} rotation={18}>
        <Leaf species="maple" />
      </Positioned>
    </>
  );
}

export const definition = {
  Engine: PairMatchEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    {
      id: 'leaves',
      background: (
        <>
          {SPECIES.map((species, index) => (
            <Positioned key={species} {...cardAreas[index]}>
              <OutlineCard species={species} />
            </Positioned>
          ))}
          <Tray area={supplyArea} lining={feltColors.linen} />
        </>
      ),
      hidesEmptySlots: true,
      supplyArea,
      supplyPoses: splitArea(createArea(14, 298, 292, 96), 4).map(
        (cell, index) => ({
          ...cell,
          rotation: index % 2 ? 8 : -8,
          scale: 0.64,
        }),
      ),
      pieces: SPECIES.map(species => ({
        id: species,
        value: species,
        label: names[species],
        width: 108,
        height: 116,
        drawing: <Leaf species={species} />,
        silhouette: (
          <Path
            d={LEAVES[species].outline}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        ),
      })),
      targets: SPECIES.map((species, index) => ({
        id: species,
        value: species,
        label: outlineOf(names[species]),
        area: cardAreas[index],
        pose: cardAreas[index],
      })),
    },
  ],
};
