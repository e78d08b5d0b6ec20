import { StyleSheet, View } from 'react-native';
import { Scene } from '../../illustrations';
import { spacing } from '../../theme';
import { Badge } from './Badge';
import { Card } from './Card';

/** A grid tile: a scene with an optional `badge` ({ label, icon }) above its text. */
export function PictureTile({
  scene,
  area,
  badge,
  style,
  children,
  ...touchableProps
}) {
  return (
    <Card isFlush style={[styles.tile, style]} {...touchableProps}>
      <Scene scene={scene} area={area} style={styles.picture} />
      {badge && <Badge {...badge} style={styles.badge} />}
      <View style={styles.text}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  picture: { width: '100%', aspectRatio: 4 / 3 },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    maxWidth: '90%',
  },
  text: { gap: 2, padding: spacing.md, paddingTop: 10 },
});
