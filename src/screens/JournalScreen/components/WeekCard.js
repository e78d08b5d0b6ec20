import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Icon, Touchable } from '../../../components';
import { addDays, countAuthors, getWeekStart } from '../../../domain';
import { selectToday, selectWeekObservations } from '../../../state';
import { createStyles, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

/** The previous week is offered until the current one has a note. */
function selectWeekToReview(state, childId, currentWeekStart) {
  const hasNotes = weekStart =>
    selectWeekObservations(state, childId, weekStart).length > 0;
  return (
    [currentWeekStart, addDays(currentWeekStart, -7)].find(hasNotes) ??
    currentWeekStart
  );
}

export function WeekCard({ childId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const currentWeekStart = getWeekStart(useSelector(selectToday));
  const weekStart = useSelector(state =>
    selectWeekToReview(state, childId, currentWeekStart),
  );
  const observations = useSelector(state =>
    selectWeekObservations(state, childId, weekStart),
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('WeeklyReview', { weekStart })}
      style={styles.card}
    >
      <View style={styles.text}>
        <AppText variant="subheading" style={styles.tinted}>
          {weekStart === currentWeekStart
            ? strings.journal.lookBack
            : strings.journal.lookBackOnLastWeek}
        </AppText>
        <AppText variant="caption" style={styles.tinted}>
          {strings.journal.weekSummary(
            observations.length,
            countAuthors(observations),
          )}
        </AppText>
      </View>
      <Icon name="arrow-forward" style={styles.tinted} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.areas.art.tint,
  },
  text: { flex: 1 },
  tinted: { color: colors.areas.art.text },
}));
