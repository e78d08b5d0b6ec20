import { useDerivedValue } from 'react-native-reanimated';
import { roundStroke } from '../../../illustrations/primitives';
import { palette } from '../../../theme';
import { createPolylinePath, EMPTY_PATH } from '../../geometry';
import { DerivedPath } from '../../stage';

const LEAD_POINT_COUNT = 12;
const SHAFT_POINT_COUNT = 5;
const TANGENT_POINT_COUNT = 2;
const ARROWHEAD_LENGTH = 12;
const ARROWHEAD_ANGLE = 0.75;

/** An arrow just ahead of the drawn line, outlined so that it shows on every material. */
export function DirectionArrow({ strokes, trace }) {
  const pathData = useDerivedValue(() => {
    const stroke = strokes[trace.value.strokeIndex];
    const tipIndex = trace.value.pointIndex + LEAD_POINT_COUNT;
    const tip = stroke?.[tipIndex];
    if (!tip) {
      return EMPTY_PATH;
    }
    const previous = stroke[tipIndex - TANGENT_POINT_COUNT];
    const direction = Math.atan2(tip.y - previous.y, tip.x - previous.x);
    const [leftCorner, rightCorner] = [-ARROWHEAD_ANGLE, ARROWHEAD_ANGLE].map(
      angle => ({
        x: tip.x - ARROWHEAD_LENGTH * Math.cos(direction + angle),
        y: tip.y - ARROWHEAD_LENGTH * Math.sin(direction + angle),
      }),
    );
    return (
      createPolylinePath(
        stroke.slice(tipIndex - SHAFT_POINT_COUNT, tipIndex + 1),
      ) + createPolylinePath([leftCorner, tip, rightCorner])
    );
  });

  return (
    <>
      <DerivedPath
        pathData={pathData}
        {...roundStroke}
        stroke={palette.white.base}
        strokeWidth={9}
      />
      <DerivedPath
        pathData={pathData}
        {...roundStroke}
        stroke={palette.orange.shade}
        strokeWidth={4.5}
      />
    </>
  );
}
