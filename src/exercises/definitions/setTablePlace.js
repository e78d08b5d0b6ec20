import { Path } from 'react-native-svg';
import { Stroke } from '../../illustrations/primitives';
import { palette } from '../../theme';
import { strings } from '../../translations';
import { expandToTouchTarget } from '../drag';
import { ShapeFitEngine } from '../engines/shapeFit/ShapeFitEngine';
import { getMisalignedPose } from '../engines/shapeFit/shapeFitState';
import { createArea } from '../geometry';
import { Positioned, Rug, Tray } from '../materials';
import { tableware } from './drawings/placeSetting';

const { names, outlineOf } = strings.materials;

const placematArea = createArea(6, 2, 308, 196);
const supplyArea = createArea(6, 206, 308, 192);

const LAYOUT = {
  plate: {
    pose: { x: 138, y: 124 },
    supplyPose: { x: 68, y: 300, scale: 0.86 },
  },
  fork: {
    pose: { x: 46, y: 128 },
    supplyPose: { x: 176, y: 240, rotation: 90 },
  },
  knife: {
    pose: { x: 222, y: 128 },
    supplyPose: { x: 178, y: 301, rotation: 90 },
  },
  spoon: {
    pose: { x: 282, y: 128 },
    supplyPose: { x: 176, y: 362, rotation: 90 },
  },
  glass: { pose: { x: 246, y: 40 }, supplyPose: { x: 268, y: 340 } },
  napkin: {
    pose: { x: 54, y: 40 },
    supplyPose: { x: 268, y: 262, rotation: 84 },
  },
};
const ITEMS = Object.keys(LAYOUT);

/** The plate could cover any other outline whole, so it rests to one side of it. */
function getMismatchPose(piece, target) {
  const { x, y } = target.pose;
  const { pose: platePose } = LAYOUT.plate;
  return piece.value === 'plate'
    ? { x: x + 58 * Math.sign(platePose.x - x), y: Math.max(y, 62) }
    : getMisalignedPose(piece, target);
}

function Thumbnail() {
  return (
    <Positioned y={-46} scale={0.6}>
      <Rug area={createArea(-108, -76, 216, 152)} color={palette.blue} />
      {tableware.plate.drawing}
      <Positioned x={-80}>{tableware.fork.drawing}</Positioned>
      <Positioned x={80}>{tableware.spoon.drawing}</Positioned>
    </Positioned>
  );
}

export const definition = {
  Engine: ShapeFitEngine,
  thumbnail: [{ sprite: Thumbnail }],
  parts: [
    {
      id: 'placemat',
      background: (
        <>
          <Rug area={placematArea} color={palette.blue} />
          <Tray area={supplyArea} />
        </>
      ),
      supplyArea,
      getMismatchPose,
      pieces: ITEMS.map(item => {
        const { outline, ...appearance } = tableware[item];
        return {
          ...appearance,
          id: item,
          value: item,
          label: names[item],
          supplyPose: LAYOUT[item].supplyPose,
          heldRotation: 0,
          silhouette: <Path d={outline} />,
        };
      }),
      targets: ITEMS.map(item => {
        const { outline, width, height } = tableware[item];
        const { pose } = LAYOUT[item];
        return {
          id: item,
          value: item,
          label: outlineOf(names[item]),
          area: expandToTouchTarget({ ...pose, width, height }),
          pose,
          drawing: (
            <Stroke
              d={outline}
              fill={palette.blue.shade}
              stroke={palette.cream.base}
              width={1.6}
              strokeDasharray="3.5 3.5"
            />
          ),
        };
      }),
    },
  ],
};
