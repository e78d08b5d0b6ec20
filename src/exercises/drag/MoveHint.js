import { useEffect } from 'react';
import {
  interpolate,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { TouchMarker } from '../stage';

const DELAY_MS = 1500;
const DURATION_MS = 2800;
const REPEAT_COUNT = 3;
// Fractions of one repetition.
const VISIBLE_RANGE = [0.01, 0.99];
const TRAVEL_RANGE = [0.1, 0.9];

/** A touch marker that demonstrates one move. With reduced motion it stays hidden. */
export function MoveHint({
  from: { x: fromX, y: fromY },
  to: { x: toX, y: toY },
}) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.value = withDelay(
      DELAY_MS,
      withRepeat(withTiming(1, { duration: DURATION_MS }), REPEAT_COUNT),
    );
  }, [progress]);

  const marker = useDerivedValue(() => ({
    x: interpolate(progress.value, TRAVEL_RANGE, [fromX, toX], 'clamp'),
    y: interpolate(progress.value, TRAVEL_RANGE, [fromY, toY], 'clamp'),
    isVisible:
      progress.value > VISIBLE_RANGE[0] && progress.value < VISIBLE_RANGE[1],
  }));

  return <TouchMarker marker={marker} />;
}
