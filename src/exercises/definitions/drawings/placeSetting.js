import { Circle, Path } from 'react-native-svg';
import {
  ShadedCircle,
  ShadedRect,
  Stroke,
} from '../../../illustrations/primitives';
import { palette } from '../../../theme';
import { Slab } from '../../materials';

const FORK =
  'M-11-50h4l1 22h4v-22h4v22h4l1-22h4l1 28q0 9-8 13l2 53a6 6 0 0 1-12 0l2-53q-8-4-8-13z';
const KNIFE = 'M6-53V47a6 6 0 0 1-12 0L-3 4l-7-3C-12-24-7-53 6-53z';
const SPOON =
  'M0-48c9 0 15 10 15 20c0 8-5 14-12 17l3 53a6 6 0 0 1-12 0l3-53c-7-3-12-9-12-17c0-10 6-20 15-20z';
const NAPKIN = 'M-32-23h64v46h-64z';

const getCircleOutline = radius =>
  `M${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

function createUtensil(outline, highlight) {
  return {
    outline,
    width: 30,
    height: 106,
    drawing: (
      <>
        <Stroke
          d={outline}
          fill={palette.steel.base}
          stroke={palette.steel.shade}
          width={2.6}
        />
        <Stroke
          d={highlight}
          stroke={palette.white.base}
          width={2.5}
          opacity={0.8}
        />
        <ShadedRect
          x={-7.5}
          y={6}
          width={15}
          height={49}
          rx={6}
          color={palette.red}
        />
      </>
    ),
  };
}

/** Tableware seen from above. Each drawing covers the stitching along its own `outline`. */
export const tableware = {
  plate: {
    outline: getCircleOutline(54),
    width: 112,
    height: 112,
    drawing: (
      <>
        <Circle r={56} fill={palette.cream.base} />
        <Circle r={49} fill="none" stroke={palette.blue.base} strokeWidth={4} />
        <Circle r={37} fill={palette.cream.shade} />
        <Circle cx={1} cy={2} r={34.5} fill={palette.cream.base} />
      </>
    ),
  },
  fork: createUtensil(FORK, 'M-6-21q1 5 5 6'),
  knife: createUtensil(KNIFE, 'M-1-40q-4 14-4 34'),
  spoon: createUtensil(SPOON, 'M-3-41q-7 6-6 16'),
  glass: {
    outline: getCircleOutline(25),
    width: 54,
    height: 54,
    drawing: (
      <>
        <ShadedCircle r={27} color={palette.white} />
        <ShadedCircle r={21.5} color={palette.water} />
        <Stroke
          d="M-14-3a14 14 0 0 1 11-11"
          stroke={palette.white.base}
          width={3}
        />
      </>
    ),
  },
  napkin: {
    outline: NAPKIN,
    width: 68,
    height: 50,
    drawing: (
      <>
        <Slab
          area={{ width: 68, height: 50 }}
          color={palette.yellow}
          radius={3}
          thickness={4}
        />
        <Path
          d="M-20-25v46M0-25v46M20-25v46"
          stroke={palette.cream.base}
          strokeWidth={8}
          opacity={0.45}
        />
        <Path
          d="M-34-13h68M-34 8h68"
          stroke={palette.cream.base}
          strokeWidth={8}
          opacity={0.45}
        />
      </>
    ),
  },
};
