import { Ellipse, Path } from 'react-native-svg';
import { Dots, ShadedCircle, Stroke } from '../../../illustrations/primitives';
import { palette } from '../../../theme';
import { lightenColor } from '../../materials';

/** Each form fits 60 x 64 and stands on y = 32. */
const FORMS = {
  sphere: {
    outline: 'M-28 4a28 28 0 1 0 56 0a28 28 0 1 0-56 0z',
    side: 'M17-18.3A28 28 0 0 1-8 30.8A35 35 0 0 0 17-18.3z',
    top: 'M-19-4q2-12 14-14q3 3-1 5q-6 2-8 9q-3 3-5 0z',
  },
  cube: {
    outline: 'M-28-12l12-12h44v44l-12 12h-44z',
    side: 'M16-12l12-12v44l-12 12z',
    top: 'M-28-12l12-12h44l-12 12z',
  },
  cone: {
    outline: 'M0-32L25 25a25 7 0 0 1-50 0z',
    side: 'M0-32L25 25q-1 5-15 6.4z',
    top: 'M-3-17l-13 41l4 1z',
  },
  cylinder: {
    outline: 'M-20-25a20 7 0 0 1 40 0v50a20 7 0 0 1-40 0z',
    side: 'M9-25h11v50q-1 4.5-11 6.2z',
    top: 'M-20-25a20 7 0 1 0 40 0a20 7 0 1 0-40 0z',
  },
};

export function SolidSilhouette({ form, ...paint }) {
  return <Path d={FORMS[form].outline} {...paint} />;
}

export function Solid({ form, color = palette.blue }) {
  return (
    <>
      <SolidSilhouette form={form} fill={color.base} />
      <Path d={FORMS[form].side} fill={color.shade} />
      <Path d={FORMS[form].top} fill={lightenColor(color, 0.4).base} />
    </>
  );
}

/** The household object that has each form. */
export const householdObjects = {
  sphere: {
    name: 'ball',
    drawing: (
      <>
        <Solid form="sphere" color={palette.red} />
        <Path
          d="M-28 3Q0 13 26.5-5l1.5 12Q0 25-26 14.5z"
          fill={palette.cream.base}
        />
        <Dots
          points="-16,11.5 0,12 16,7.5"
          fill={palette.yellow.shade}
          diameter={6}
        />
      </>
    ),
  },
  cube: {
    name: 'box',
    drawing: (
      <>
        <Solid form="cube" color={palette.green} />
        <Path
          d="M-10 32v-44l12-12h8l-12 12v44zM-28 6h44l12-12v8l-12 12h-44z"
          fill={palette.yellow.base}
        />
        <Stroke
          d="M0-18c-16-10-18 4 0 0c16-10 18 4 0 0"
          stroke={palette.yellow.shade}
          width={3}
        />
      </>
    ),
  },
  cone: {
    name: 'partyHat',
    drawing: (
      <>
        <Solid form="cone" color={palette.violet} />
        <Dots
          points="1,-10 -6,4 8,7 -1,17 14,19 -14,19 0,-30"
          fill={palette.yellow.base}
          diameter={6}
        />
        <Dots
          points="-22,26 -15,28 -8,29 0,29.5 8,29 15,28 22,26"
          fill={palette.pink.base}
          diameter={7.5}
        />
      </>
    ),
  },
  cylinder: {
    name: 'can',
    drawing: (
      <>
        <Solid form="cylinder" color={palette.steel} />
        <Path
          d="M-20-18a20 7 0 0 0 40 0v37a20 7 0 0 1-40 0z"
          fill={palette.yellow.base}
        />
        <ShadedCircle cy={9} r={11} color={palette.red} />
        <Stroke
          d="M-5-2l5 2l5-2M0 0v-5"
          stroke={palette.green.shade}
          width={2.5}
        />
        <Ellipse
          cy={-25}
          rx={6}
          ry={2.2}
          fill="none"
          stroke={palette.steel.shade}
          strokeWidth={1.5}
        />
      </>
    ),
  },
};
