import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Icon } from '../../../components';
import {
  formatLocalTime,
  getUpcomingSchoolBlock,
  getWeekday,
} from '../../../domain';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { selectNow, selectToday } from '../../../state';
import { strings } from '../../../translations';
import { formatTime, formatTimeRange } from '../../../utils/format';

function describeBlock(
  { schoolStart, schoolEnd },
  { weekday, dayOffset, isInProgress },
) {
  if (isInProgress) {
    return strings.schedule.schoolInProgress(formatTime(schoolEnd));
  }
  const hours = formatTimeRange(schoolStart, schoolEnd);
  if (dayOffset === 0) {
    return strings.schedule.schoolToday(hours);
  }
  return dayOffset === 1
    ? strings.schedule.schoolTomorrow(hours)
    : strings.schedule.schoolOn(strings.common.weekdays[weekday], hours);
}

export function UpcomingSchool({ child }) {
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const today = useSelector(selectToday);
  const now = useSelector(selectNow);
  const block = getUpcomingSchoolBlock(
    child,
    getWeekday(today),
    formatLocalTime(now),
  );
  if (!block) {
    return null;
  }
  return (
    <View style={styles.row}>
      {!isLargeText && (
        <Icon name="school-outline" size={18} color="textMuted" />
      )}
      <AppText
        variant={isNarrowScreen ? 'bodySmall' : 'body'}
        color="textMuted"
        style={styles.text}
      >
        {describeBlock(child, block)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
