import {
  Bus,
  CrescentMoon,
  HorseshoeMagnet,
  Mitten,
  Snail,
  Sock,
  Sparrow,
  StripedBall,
  Sun,
} from '../../illustrations/sprites';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { SortEngine } from '../engines/sort/SortEngine';
import { createArea, splitArea } from '../geometry';
import { Letter } from '../handwriting';
import {
  Card,
  feltColors,
  Picture,
  Positioned,
  Slab,
  Tray,
} from '../materials';

const { letter, names } = strings.materials;

const CARD = { width: 144, height: 104 };
const PICTURES = {
  m: {
    moon: { sprite: CrescentMoon, height: 38, scale: 2.1 },
    mitten: { sprite: Mitten, height: 41, scale: 2 },
    magnet: { sprite: HorseshoeMagnet, height: 66, scale: 1.2 },
  },
  s: {
    sun: { sprite: Sun, height: 44, scale: 2 },
    sock: { sprite: Sock, height: 46, scale: 1.8 },
    snail: { sprite: Snail, height: 38, scale: 1.6 },
  },
  b: {
    ball: { sprite: StripedBall, height: 36, scale: 2.1 },
    bus: { sprite: Bus, height: 25, scale: 2.5 },
    bird: { sprite: Sparrow, height: 37, scale: 1.8 },
  },
};
const SYMBOLS = Object.keys(PICTURES);
const supplyArea = createArea(66, 266, 188, 132);
const matAreas = splitArea(createArea(4, 2, 312, 258), 3);

function PictureCard({ picture, symbol }) {
  return (
    <Card {...CARD}>
      <Positioned x={symbol ? -17 : 0} y={-1}>
        <Picture {...picture} />
      </Positioned>
      {symbol && (
        <Positioned x={49} y={-20}>
          <Letter symbol={symbol} xHeight={21} color={palette.charcoal.base} />
        </Positioned>
      )}
    </Card>
  );
}

function LetterBoard({ symbol }) {
  return (
    <Card width={88} height={54} color={palette.pink}>
      <Positioned y={6}>
        <Letter symbol={symbol} xHeight={23} color={palette.charcoal.base} />
      </Positioned>
    </Card>
  );
}

const pieces = SYMBOLS.flatMap(symbol =>
  Object.entries(PICTURES[symbol]).map(([name, picture]) => ({
    ...CARD,
    id: name,
    value: symbol,
    label: names[name],
    heldRotation: 0,
    pileArea: supplyArea,
    drawing: <PictureCard picture={picture} />,
    placedDrawing: <PictureCard picture={picture} symbol={symbol} />,
  })),
);

function Thumbnail() {
  return [
    ['m', 'mitten'],
    ['s', 'sun'],
  ].map(([symbol, name], index) => (
    <Positioned key={symbol} x={index * 66 - 33} y={-23}>
      <Positioned y={-46} scale={0.7}>
        <LetterBoard symbol={symbol} />
      </Positioned>
      <Positioned scale={0.43}>
        <PictureCard picture={PICTURES[symbol][name]} />
      </Positioned>
    </Positioned>
  ));
}

export const definition = {
  Engine: SortEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    {
      id: 'msb',
      background: (
        <>
          {matAreas.map((area, index) => (
            <Positioned key={area.x} x={area.x}>
              <Slab
                area={{ ...area, x: 0, width: 99 }}
                color={feltColors.sage}
                radius={11}
                thickness={3}
              />
              <Positioned y={34}>
                <LetterBoard symbol={SYMBOLS[index]} />
              </Positioned>
            </Positioned>
          ))}
          <Tray area={supplyArea} lining={palette.walnut} />
        </>
      ),
      supplyArea,
      // Equal bounds, so that every touch on the deck picks its top card.
      supplyPoses: pieces.map((_, index) => ({
        x: supplyArea.x,
        y: supplyArea.y - 2,
        rotation: index % 2 ? 2.5 : -2.5,
      })),
      pieces,
      targets: SYMBOLS.map((symbol, index) => ({
        id: symbol,
        value: symbol,
        label: letter(symbol),
        area: matAreas[index],
        cells: splitArea({ ...matAreas[index], y: 159, height: 192 }, 3, 1).map(
          cell => ({ ...cell, scale: 0.59 }),
        ),
      })),
    },
  ],
};
