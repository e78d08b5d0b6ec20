import { Circle } from 'react-native-svg';
import { Sun, ToyCat, ToyPig } from '../../illustrations/sprites';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { ShapeFitEngine } from '../engines/shapeFit/ShapeFitEngine';
import { createArea, splitArea } from '../geometry';
import { Letter } from '../handwriting';
import {
  Card,
  feltColors,
  lightenColor,
  mixColors,
  paleWood,
  Picture,
  Positioned,
  Slab,
  Tray,
} from '../materials';

const { letter, letterSpace } = strings.materials;

const X_HEIGHT = 48;
const boardArea = createArea(6, 140, 308, 140);
const supplyArea = createArea(6, 286, 308, 112);
const spaceAreas = splitArea({ ...boardArea, y: 204, width: 252 }, 3);

function LooseLetter({ symbol }) {
  const color = 'aeiou'.includes(symbol)
    ? palette.blue
    : mixColors(palette.pink, palette.red, 0.25);
  return (
    <>
      <Letter
        symbol={symbol}
        xHeight={X_HEIGHT}
        strokeWidth={33}
        color={color.shade}
      />
      <Positioned x={-0.5} y={-1}>
        <Letter
          symbol={symbol}
          xHeight={X_HEIGHT}
          strokeWidth={26}
          color={color.base}
        />
      </Positioned>
    </>
  );
}

function Hollow({ symbol }) {
  return (
    <>
      <Letter
        symbol={symbol}
        xHeight={X_HEIGHT}
        strokeWidth={32}
        color={palette.walnut.base}
      />
      <Positioned y={1}>
        <Letter
          symbol={symbol}
          xHeight={X_HEIGHT}
          strokeWidth={27}
          color={palette.wood.shade}
        />
      </Positioned>
    </>
  );
}

function createPart(word, distractorLetter, picture) {
  return {
    id: word,
    background: (
      <>
        <Positioned x={160} y={68}>
          <Card width={184} height={132}>
            <Circle r={58} fill={lightenColor(palette.water, 0.5).base} />
            <Picture {...picture} />
          </Card>
        </Positioned>
        <Slab area={boardArea} color={paleWood} />
        <Tray area={supplyArea} lining={feltColors.linen} />
      </>
    ),
    supplyArea,
    supplyPoses: splitArea(createArea(14, 286, 292, 110), 4).map(
      (cell, index) => ({
        ...cell,
        rotation: index % 2 ? 6 : -6,
        scale: 0.78,
      }),
    ),
    pieces: [...word, distractorLetter].map(symbol => ({
      id: symbol,
      value: symbol,
      label: letter(symbol),
      width: 64,
      height: 116,
      drawing: <LooseLetter symbol={symbol} />,
      silhouette: (
        <Letter symbol={symbol} xHeight={X_HEIGHT} strokeWidth={32} />
      ),
    })),
    targets: [...word].map((symbol, index) => ({
      id: symbol,
      value: symbol,
      label: letterSpace(index + 1, word),
      area: spaceAreas[index],
      pose: spaceAreas[index],
      drawing: <Hollow symbol={symbol} />,
    })),
  };
}

function Thumbnail() {
  return (
    <Positioned y={-22} scale={0.53}>
      <Slab area={createArea(-116, -62, 232, 104)} color={palette.cream} />
      {[...'cat'].map((symbol, index) => (
        <Positioned key={symbol} x={(index - 1) * 68}>
          <LooseLetter symbol={symbol} />
        </Positioned>
      ))}
    </Positioned>
  );
}

export const definition = {
  Engine: ShapeFitEngine,
  thumbnail: [{ sprite: ToyCat, y: -56, scale: 0.76 }, { sprite: Thumbnail }],
  parts: [
    createPart('cat', 's', { sprite: ToyCat, height: 66, scale: 1.6 }),
    createPart('sun', 't', { sprite: Sun, height: 44, scale: 2.5 }),
    createPart('pig', 'u', { sprite: ToyPig, height: 50, scale: 1.8 }),
  ],
};
