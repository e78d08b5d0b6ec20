import { StyleSheet, View } from 'react-native';
import { useStageScale } from './Stage';

/** Exposes `bounds`, in stage units, as a screen reader button that calls `onActivate`. */
export function AccessibleRegion({ bounds, label, onActivate, ...viewProps }) {
  const scale = useStageScale();
  const frame = {
    left: bounds.x * scale,
    top: bounds.y * scale,
    width: bounds.width * scale,
    height: bounds.height * scale,
  };
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      style={[styles.region, frame]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ region: { position: 'absolute' } });
