import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

export function SafetyNotes({ notes }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Icon name="shield-checkmark-outline" size={20} color="warning" />
        <AppText
          role="heading"
          variant="bodyStrong"
          color="warning"
          style={styles.title}
        >
          {strings.activities.safety}
        </AppText>
      </View>
      {notes.map(note => (
        <AppText key={note} variant="bodySmall" color="warning">
          {note}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
