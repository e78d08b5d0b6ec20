import { StyleSheet } from 'react-native';
import { AppText, Card, ListRow, Thumbnail } from '../../../components';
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
        <ListRow
          key={activity.id}
          leading={
            <Thumbnail
              scene={activity.illustration}
              area={activity.area}
              size={48}
            />
          }
          title={activity.title}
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
