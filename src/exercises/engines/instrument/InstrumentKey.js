import {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import { MovingDrawing } from '../../stage';

const OSCILLATION_COUNT = 4;

/** A bell or drum that vibrates and sends out a ring whenever `strikeCounts[index]` increases. */
export function InstrumentKey({
  instrumentKey,
  material,
  index,
  strikeCounts,
}) {
  const { center, radius, color } = instrumentKey;
  const { Key, swingDegrees, squashRatio, vibrationMs } = material;
  const progress = useSharedValue(1);

  useAnimatedReaction(
    () => strikeCounts.value[index],
    (count, previousCount) => {
      if (count > (previousCount ?? 0)) {
        progress.value = 0;
        progress.value = withTiming(1, {
          duration: vibrationMs,
          easing: Easing.linear,
        });
      }
    },
  );

  const keyStyle = useAnimatedStyle(() => {
    const displacement =
      (1 - progress.value) ** 2 *
      Math.sin(2 * Math.PI * OSCILLATION_COUNT * progress.value);
    return {
      transform: [
        { rotate: `${(swingDegrees * displacement).toFixed(2)}deg` },
        { scale: 1 - squashRatio * displacement },
      ],
    };
  });
  const ringStyle = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - progress.value),
    transform: [{ scale: 1 + 0.5 * progress.value }],
  }));

  return (
    <>
      <MovingDrawing {...center} radius={radius + 4} style={ringStyle}>
        <Circle
          r={radius}
          fill={color.base}
          fillOpacity={0.4}
          stroke={color.base}
          strokeWidth={4}
        />
      </MovingDrawing>
      <MovingDrawing {...center} radius={radius + 20} style={keyStyle}>
        <Key radius={radius} color={color} />
      </MovingDrawing>
    </>
  );
}
