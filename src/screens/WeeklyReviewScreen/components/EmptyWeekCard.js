import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Button,
  Card,
  HistoryLoadingState,
} from '../../../components';
import { addDays } from '../../../domain';
import { SpotIllustration } from '../../../illustrations';
import { selectIsHistoryLoaded, selectToday } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

export function EmptyWeekCard({ child, weekStart }) {
  const navigation = useNavigation();
  const isHistoryLoaded = useSelector(selectIsHistoryLoaded);
  const today = useSelector(selectToday);
  const sunday = addDays(weekStart, 6);
  if (!isHistoryLoaded) {
    return <HistoryLoadingState />;
  }
  return (
    <Card style={styles.card}>
      <SpotIllustration name="emptyWeek" size={140} />
      <AppText role="heading" variant="subheading" align="center">
        {strings.weeklyReview.emptyTitle}
      </AppText>
      <AppText variant="bodySmall" color="textMuted" align="center">
        {strings.weeklyReview.emptyMessage}
      </AppText>
      {!child.isReadOnly && (
        <Button
          variant="text"
          icon="add"
          label={strings.journal.writeNote}
          onPress={() =>
            navigation.navigate(
              'ObservationForm',
              sunday < today ? { date: sunday } : {},
            )
          }
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  action: { marginBottom: -spacing.sm },
});
