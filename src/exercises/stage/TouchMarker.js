import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import { palette } from '../../theme';
import { MovingDrawing } from './MovingDrawing';
import { useStageScale } from './Stage';

/** A slowly pulsing dot that shows where to touch. `marker` is a shared `{ x, y, isVisible }`. */
export function TouchMarker({ marker }) {
  const scale = useStageScale();
  const pulseScale = useSharedValue(1);

  useEffect(() => {
    pulseScale.value = withRepeat(
      withTiming(1.2, { duration: 1100 }),
      -1,
      true,
    );
  }, [pulseScale]);

  const style = useAnimatedStyle(() => ({
    opacity: marker.value.isVisible ? 1 : 0,
    transform: [
      { translateX: marker.value.x * scale },
      { translateY: marker.value.y * scale },
      { scale: pulseScale.value },
    ],
  }));

  return (
    <MovingDrawing radius={24} style={style}>
      <Circle r={23} fill={palette.white.base} opacity={0.4} />
      <Circle cy={1.5} r={14} fill={palette.charcoal.base} opacity={0.2} />
      <Circle r={13} fill={palette.white.base} />
      <Circle r={8} fill={palette.orange.base} />
    </MovingDrawing>
  );
}
