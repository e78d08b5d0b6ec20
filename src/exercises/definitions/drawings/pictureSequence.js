import { Rect } from 'react-native-svg';
import { Dots } from '../../../illustrations/primitives';
import { palette } from '../../../theme';
import { strings } from '../../../translations';
import { createSlots } from '../../engines/order/orderState';
import { createArea, splitArea, toRectProps } from '../../geometry';
import { Clipped, Positioned, Slab } from '../../materials';

const CARD = { width: 60, height: 172 };
const CARD_COUNT = 5;
const boardArea = createArea(3, 2, 314, 208);
const supplyArea = createArea(3, 217, 314, 181);
const slotAreas = splitArea(createArea(10, 10, 300, CARD.height), CARD_COUNT);

/** Card `index` of a sequence: its slice of the 300 x 172 `panorama`, behind `children`. */
function SequenceCard({ panorama, index, children }) {
  return (
    <>
      <Clipped area={CARD} radius={3}>
        <Positioned x={-(index + 0.5) * CARD.width} y={-CARD.height / 2}>
          {panorama}
        </Positioned>
        {children}
      </Clipped>
      <Rect
        {...toRectProps(CARD)}
        rx={3}
        fill="none"
        stroke={palette.cream.base}
        strokeOpacity={0.6}
      />
    </>
  );
}

function SlotPips({ x, count }) {
  const points = splitArea({ x, y: 0, width: count * 9, height: 0 }, count).map(
    pip => `${pip.x},194`,
  );
  return (
    <Dots points={points.join(' ')} fill={palette.walnut.shade} diameter={6} />
  );
}

/** Returns an order part for five `pictures`, keyed by name in their correct order. */
export function createSequencePart({
  id,
  panorama,
  pictures,
  pictureY,
  matColor,
}) {
  return {
    id,
    background: (
      <>
        <Slab area={boardArea} radius={10} />
        {slotAreas.map(({ x }, index) => (
          <SlotPips key={x} x={x} count={index + 1} />
        ))}
        <Slab area={supplyArea} color={matColor} radius={10} thickness={3} />
      </>
    ),
    supplyArea,
    supplyPoses: slotAreas.map(({ x }, index) => ({
      x,
      y: supplyArea.y + (index % 2 ? 3 : -6),
      scale: 0.9,
    })),
    pieces: Object.entries(pictures).map(([name, picture], index) => ({
      ...CARD,
      id: name,
      value: index + 1,
      label: strings.materials.names[name],
      drawing: (
        <SequenceCard panorama={panorama} index={index}>
          <Positioned y={pictureY}>{picture}</Positioned>
        </SequenceCard>
      ),
    })),
    targets: createSlots(slotAreas, strings.materials.position),
  };
}
