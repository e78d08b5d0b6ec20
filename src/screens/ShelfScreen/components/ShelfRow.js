import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  AreaLabel,
  Card,
  HazardWarnings,
  Thumbnail,
  Touchable,
} from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useOpenActivity } from '../../../hooks/useOpenActivity';
import {
  selectActivityObservationCount,
  selectMemberById,
  selectToday,
  selectUserId,
} from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { formatShortDate } from '../../../utils/format';

function useStatusText(item) {
  const today = useSelector(selectToday);
  const userId = useSelector(selectUserId);
  const addedBy = useSelector(state => selectMemberById(state, item.addedBy));
  if (item.activity.isLocked) {
    return strings.shelf.locked;
  }
  if (item.isPending) {
    return strings.sync.waiting;
  }
  if (item.status === 'finished') {
    return strings.shelf.finishedOn(formatShortDate(item.finishedAt));
  }
  const dayCount = dayjs(today).diff(dayjs(item.addedAt).startOf('day'), 'day');
  if (dayCount > 0) {
    return strings.shelf.outFor(dayCount);
  }
  return addedBy && addedBy.userId !== userId
    ? strings.shelf.addedTodayBy(addedBy.displayName)
    : strings.shelf.addedToday;
}

export function ShelfRow({ item, trailing }) {
  const { activity } = item;
  const isLargeText = useIsLargeText();
  const openActivity = useOpenActivity();
  const statusText = useStatusText(item);
  const noteCount = useSelector(state =>
    selectActivityObservationCount(state, item.childId, activity.id),
  );
  const details =
    noteCount > 0
      ? `${statusText} · ${strings.shelf.noteCount(noteCount)}`
      : statusText;
  return (
    <Card isFlush>
      <View style={styles.row}>
        <Touchable
          aria-label={`${activity.title}, ${details}`}
          onPress={() => openActivity(activity)}
          style={[styles.row, styles.summary, trailing && styles.besideButton]}
        >
          {!isLargeText && (
            <Thumbnail scene={activity.illustration} area={activity.area} />
          )}
          <View style={styles.text}>
            <AreaLabel area={activity.area} />
            <AppText variant="bodyStrong">{activity.title}</AppText>
            <AppText variant="caption" color="textMuted">
              {details}
            </AppText>
          </View>
        </Touchable>
        {trailing}
      </View>
      {item.status === 'on_shelf' && (
        <HazardWarnings
          childId={item.childId}
          activityId={activity.id}
          style={styles.warning}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: spacing.md, padding: 10 },
  besideButton: { paddingRight: spacing.xs },
  text: { flex: 1, gap: 1 },
  warning: { margin: 10, marginTop: 0 },
});
