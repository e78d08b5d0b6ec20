import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { SpriteGroup } from '../../../illustrations';
import { Dots, ShadedRect, Stroke } from '../../../illustrations/primitives';
import { WaterDrop } from '../../../illustrations/sprites';
import { palette } from '../../../theme';
import { lightenColor, mixColors, Positioned } from '../../materials';

const skin = mixColors(palette.clay, palette.wood, 0.4);

function Hand({ fill }) {
  return (
    <>
      <Stroke
        d="M-7-22l-2-14M-2-24l-.5-17M3-24l1-16M7.5-21l3-12M-7-12l-8-9"
        stroke={fill}
        width={5.4}
      />
      <Path d="M-10-25h20.5v10q0 6-4 9v6h-13v-6q-4-3-3.5-9z" fill={fill} />
      <Rect
        x={-9}
        y={-2}
        width={18}
        height={9}
        rx={3}
        fill={palette.green.base}
      />
    </>
  );
}

/** Two raised hands, `spread` from the center and tilted inward by `tilt` degrees. */
function Hands({ spread, tilt }) {
  return (
    <Positioned y={28} scale={0.98}>
      <G transform={`scale(-1 1) translate(${spread} 0) rotate(${-tilt})`}>
        <Hand fill={skin.shade} />
      </G>
      <Positioned x={spread} rotation={-tilt}>
        <Hand fill={skin.base} />
      </Positioned>
    </Positioned>
  );
}

function RunningFaucet() {
  return (
    <>
      <Stroke d="M0-52V6" stroke={palette.blue.base} width={8} />
      <Stroke d="M-1-44v14M1-22v12" stroke={palette.water.base} width={2} />
      <Stroke
        d="M-22-70h12q10 0 10 10v4"
        stroke={palette.steel.shade}
        width={10}
      />
      <Stroke d="M-14-74v-5m-6 0h12" stroke={palette.charcoal.base} width={3} />
    </>
  );
}

function Foam({ points, diameter }) {
  return (
    <>
      <Dots
        points={points}
        fill={palette.water.shade}
        diameter={diameter + 2.4}
      />
      <Dots points={points} fill={palette.white.base} diameter={diameter} />
    </>
  );
}

/** The steps in order, each 60 wide and centered on its card. */
export const handWashingSteps = {
  wetting: (
    <>
      <RunningFaucet />
      <Hands spread={15} tilt={4} />
      <Dots
        points="-13,-26 14,-29 -20,-34"
        fill={palette.blue.base}
        diameter={4.5}
      />
    </>
  ),
  soaping: (
    <>
      <Hands spread={15} tilt={4} />
      <Stroke d="M8-62v-11h-16v4" stroke={palette.charcoal.base} width={4} />
      <ShadedRect
        x={-4}
        y={-63}
        width={26}
        height={36}
        rx={7}
        color={palette.pink}
      />
      <Foam points="8,-45" diameter={10} />
      <SpriteGroup
        scene={[
          { sprite: WaterDrop, x: -12, y: -34, scale: 0.7, color: 'pink' },
        ]}
      />
      <Ellipse
        cx={-15}
        cy={11}
        rx={8}
        ry={6.5}
        fill={lightenColor(palette.pink, 0.4).base}
      />
    </>
  ),
  rubbing: (
    <>
      <Hands spread={13} tilt={26} />
      <Foam points="-15,-6 -6,-14 6,-15 15,-6 0,2 -12,12 13,11" diameter={12} />
      <Foam points="-12,-42 13,-58" diameter={16} />
      <Foam points="14,-33 -10,-69" diameter={8} />
    </>
  ),
  rinsing: (
    <>
      <RunningFaucet />
      <Hands spread={15} tilt={12} />
      <Foam
        points="-17,4 -12,10 16,8 0,20 -3,31 4,40 21,-24 -19,-28"
        diameter={8}
      />
    </>
  ),
  drying: (
    <>
      <Circle
        cy={-66}
        r={10}
        fill="none"
        stroke={palette.steel.shade}
        strokeWidth={3.5}
      />
      <Path d="M-8-61h16L26 6q-26 7-52 0z" fill={palette.yellow.base} />
      <Stroke
        d="M-2-54l-5 30M4-54l6 26"
        stroke={palette.yellow.shade}
        width={2}
      />
      <Hands spread={15} tilt={14} />
    </>
  ),
};
