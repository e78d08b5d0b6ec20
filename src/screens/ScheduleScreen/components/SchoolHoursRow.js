import { ListGroup, ListRow } from '../../../components';
import { strings } from '../../../translations';
import { formatTimeRange } from '../../../utils/format';

export function SchoolHoursRow({ child, onPress }) {
  const { schoolStart, schoolEnd, schoolWeekdays } = child;
  const weekdayNames = schoolWeekdays
    .map(weekday => strings.common.shortWeekdays[weekday])
    .join(', ');
  return (
    <ListGroup>
      <ListRow
        icon="school-outline"
        title={strings.schedule.schoolHours}
        description={
          schoolStart
            ? `${weekdayNames}\n${formatTimeRange(schoolStart, schoolEnd)}`
            : strings.schedule.noSchoolHours
        }
        onPress={onPress}
      />
    </ListGroup>
  );
}
