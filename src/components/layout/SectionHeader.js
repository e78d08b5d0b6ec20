import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../primitives/AppText';

export function SectionHeader({ title, actionLabel, onAction }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {actionLabel && (
        <Button
          variant="text"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  // The touch area overhangs the row, so the label aligns with the content's edge.
  action: { margin: -spacing.sm },
});
