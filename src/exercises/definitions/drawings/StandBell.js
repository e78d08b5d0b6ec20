import { Circle, Path } from 'react-native-svg';
import { ShadedRect, Stroke } from '../../../illustrations/primitives';
import { palette } from '../../../theme';
import { Positioned } from '../../materials';

const BELL =
  'M-21 14C-14 7-15-2-14-10C-13-21-7-26 0-26S13-21 14-10C15-2 14 7 21 14z';
const FRAME = 'M-25.5 38V-22C-25.5-50 25.5-50 25.5-22V38z';

/** A bell that hangs in a wooden stand, 56 x 92 and centered on the origin. */
export function StandBell({ standColor = palette.walnut }) {
  return (
    <>
      <Stroke d="M0-42v14" stroke={palette.yellow.shade} width={3} />
      <Stroke d={FRAME} stroke={standColor.base} width={4.5} />
      <ShadedRect
        x={-28}
        y={33}
        width={56}
        height={13}
        rx={3}
        color={standColor}
      />
      <Circle cy={-27} r={4.5} fill={palette.yellow.shade} />
      <Circle cy={20} r={5.5} fill={palette.orange.shade} />
      <Path d={BELL} fill={palette.yellow.base} />
      <Path
        d="M2-26C8-25 13-20 14-10C15-2 14 7 21 14H11C5 2 11-16 2-26z"
        fill={palette.yellow.shade}
      />
      <Stroke d="M-19.5 15h39" stroke={palette.yellow.shade} width={4.5} />
      <Stroke
        d="M-9-3q0-12 4-16"
        stroke={palette.cream.base}
        width={3}
        opacity={0.8}
      />
    </>
  );
}

/** Returns the size, drawing and silhouette of a piece that is a bell at `scale`. */
export function createBellAppearance(scale, standColor) {
  return {
    width: 56 * scale,
    height: 92 * scale,
    drawing: (
      <Positioned scale={scale}>
        <StandBell standColor={standColor} />
      </Positioned>
    ),
    silhouette: (
      <Positioned scale={scale}>
        <Path d={`${BELL}M-28 33h56v13h-56z`} />
        <Stroke d={FRAME} width={4.5} />
      </Positioned>
    ),
  };
}
