import { Path, Rect } from 'react-native-svg';
import { Stroke } from '../../illustrations/primitives';
import { Bubbles, SoapBar } from '../../illustrations/sprites';
import { palette } from '../../theme';
import { OrderEngine } from '../engines/order/OrderEngine';
import { lightenColor, Positioned } from '../materials';
import { handWashingSteps } from './drawings/handWashingSteps';
import { createSequencePart } from './drawings/pictureSequence';

// The stripe crosses each card edge at a different height.
const STRIPE =
  'M0 170C25 170 35 135 60 135S95 156 120 156S155 145 180 145S215 167 240 167S275 128 300 128';

const panorama = (
  <>
    <Rect
      width={300}
      height={172}
      fill={lightenColor(palette.water, 0.55).base}
    />
    <Path
      d="M0 32h300M0 64h300M0 96h300"
      stroke={palette.cream.base}
      strokeWidth={1.2}
    />
    <Rect y={128} width={300} height={44} fill={palette.yellow.base} />
    <Path d={`${STRIPE}V172H0z`} fill={palette.red.base} />
    <Stroke d={STRIPE} stroke={palette.cream.base} width={3.5} />
  </>
);

function Thumbnail() {
  return (
    <Positioned x={-16} y={-34} scale={0.92}>
      {handWashingSteps.rinsing}
    </Positioned>
  );
}

export const definition = {
  Engine: OrderEngine,
  thumbnail: [
    { sprite: Thumbnail },
    { sprite: SoapBar, x: 42, scale: 1.2 },
    { sprite: Bubbles, x: 42, y: -24, scale: 1.2 },
  ],
  parts: [
    createSequencePart({
      id: 'steps',
      panorama,
      pictures: handWashingSteps,
      matColor: palette.blue,
    }),
  ],
};
