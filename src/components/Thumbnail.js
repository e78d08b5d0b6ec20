import { StyleSheet, View } from 'react-native';
import { Scene } from '../illustrations';
import { radii } from '../theme';

export function Thumbnail({ scene, area, size = 72 }) {
  const dimensions = { width: size, height: size };
  return (
    <View style={[styles.frame, dimensions]}>
      <Scene scene={scene} area={area} style={dimensions} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.input, overflow: 'hidden' },
});
