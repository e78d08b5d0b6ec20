import { StyleSheet } from 'react-native';
import { ActivityRow, AppText, Card } from '../../../components';
import { getAuthorDate, getWeekday } from '../../../domain';
import { useOpenActivity } from '../../../hooks/useOpenActivity';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

const describeEvent = event =>
  strings.weeklyReview.shelfEvents[event.type](
    strings.common.weekdays[getWeekday(getAuthorDate(event))],
  );

export function ShelfChanges({ shelfChanges }) {
  const openActivity = useOpenActivity();
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {strings.weeklyReview.shelfTitle}
      </AppText>
      {shelfChanges.map(({ activity, events }) => (
        <ActivityRow
          key={activity.id}
          activity={activity}
          thumbnailSize={48}
          description={events.map(describeEvent).join(' · ')}
          onPress={() => openActivity(activity)}
          style={styles.row}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
