import { Path, Rect } from 'react-native-svg';
import { Stroke } from '../../illustrations/primitives';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { PatternEngine } from '../engines/pattern/PatternEngine';
import { createArea, splitArea, toRectProps } from '../geometry';
import { feltColors, mixColors, Positioned, Tray } from '../materials';

const { colors, strip, weavingGap } = strings.materials;

const STRIP = { width: 30, height: 182 };
const WEFT_COUNT = 7;
const GAP_INDEXES = [1, 3, 5, 7];
const PILE_ROTATIONS = [-8, 8, 0];

const loomArea = createArea(4, 2, 312, 250);
const matArea = { x: 160, y: 125, width: 288, height: STRIP.height };
const supplyArea = createArea(6, 260, 308, 138);
const stripeAreas = splitArea(matArea, 9);
const crossingAreas = splitArea(
  { x: 0, y: 0, width: STRIP.width + 2, height: STRIP.height },
  WEFT_COUNT,
  1,
);

/** The weft, across one stripe, at every row whose index has the given `parity`. */
function Weft({ parity, opacity }) {
  const pathData = crossingAreas
    .filter((_, index) => index % 2 === parity)
    .map(({ y, width }) => `M${-width / 2} ${y}h${width}`)
    .join('');
  return (
    <Path
      d={pathData}
      stroke={feltColors.linen.base}
      strokeWidth={6}
      opacity={opacity}
    />
  );
}

function Strip({ colorName }) {
  const color = palette[colorName];
  return (
    <>
      <Rect
        {...toRectProps({ ...STRIP, height: STRIP.height + 4 })}
        fill={color.base}
      />
      <Path
        d="M-8-91V91M0-88V91M8-91V91"
        stroke={color.shade}
        strokeWidth={1.2}
        strokeDasharray="6 3"
      />
    </>
  );
}

function WovenStrip({ colorName, parity }) {
  return (
    <>
      <Strip colorName={colorName} />
      <Weft parity={parity} />
    </>
  );
}

function Stripe({ colorName, isGap }) {
  return (
    <>
      {[0, 180].map(rotation => (
        <Positioned key={rotation} rotation={rotation}>
          <Rect
            x={-15}
            y={-101}
            width={30}
            height={10.5}
            fill={palette[colorName].base}
          />
          <Stroke
            d="M-12-100v-11M-4-100v-13M4-100v-11M12-100v-13"
            stroke={palette[colorName].base}
            width={5.5}
          />
        </Positioned>
      ))}
      <Weft parity={0} opacity={0.35} />
      <Weft parity={1} opacity={0.35} />
      {!isGap && <WovenStrip colorName={colorName} parity={0} />}
    </>
  );
}

function createPile(colorName, pileArea) {
  return PILE_ROTATIONS.map((rotation, index) => ({
    ...STRIP,
    id: `${colorName}-${index}`,
    value: colorName,
    label: strip(colors[colorName]),
    pileArea,
    supplyPose: {
      x: pileArea.x + rotation,
      y: pileArea.y,
      rotation,
      scale: 0.6,
    },
    drawing: <Strip colorName={colorName} />,
    placedDrawing: <WovenStrip colorName={colorName} parity={1} />,
  }));
}

function createPart(id, repeatingUnit) {
  const stripes = stripeAreas.map(
    (_, index) => repeatingUnit[index % repeatingUnit.length],
  );
  const colorNames = [...new Set(repeatingUnit)];
  const pileAreas = splitArea({ ...supplyArea, width: 288 }, colorNames.length);
  return {
    id,
    background: (
      <>
        <Tray
          area={loomArea}
          lining={mixColors(palette.walnut, palette.charcoal, 0.55)}
        />
        <Tray area={supplyArea} lining={feltColors.linen} />
      </>
    ),
    supplyArea,
    fixedItems: stripes.map((colorName, index) => ({
      pose: stripeAreas[index],
      drawing: (
        <Stripe colorName={colorName} isGap={GAP_INDEXES.includes(index)} />
      ),
    })),
    pieces: colorNames.flatMap((colorName, index) =>
      createPile(colorName, pileAreas[index]),
    ),
    targets: GAP_INDEXES.map((stripeIndex, index) => ({
      id: String(index + 1),
      label: weavingGap(colors[stripes[stripeIndex]]),
      area: {
        ...stripeAreas[stripeIndex],
        width: 64,
        height: loomArea.height - 4,
      },
      values: [stripes[stripeIndex]],
      cells: [stripeAreas[stripeIndex]],
    })),
  };
}

function Thumbnail() {
  return (
    <Positioned y={-51} scale={0.44}>
      {['red', 'yellow', 'blue', 'red', 'yellow', 'blue', 'red', 'yellow'].map(
        (colorName, index) => (
          <Positioned key={index} x={(index - 3.5) * 32}>
            <Stripe colorName={colorName} isGap />
            {index !== 5 && (
              <WovenStrip colorName={colorName} parity={index % 2} />
            )}
          </Positioned>
        ),
      )}
    </Positioned>
  );
}

export const definition = {
  Engine: PatternEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    createPart('repeating', ['red', 'yellow', 'blue']),
    createPart('mirrored', [
      'green',
      'pink',
      'violet',
      'orange',
      'green',
      'orange',
      'violet',
      'pink',
    ]),
  ],
};
