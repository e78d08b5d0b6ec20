import { strings } from '../translations';
import { hasSchoolOn, WEEKDAYS } from './schedule';

function getSchoolLine(child, weekday, formatTimeRange) {
  const { schoolStart, schoolEnd } = child;
  if (!schoolStart) {
    return '';
  }
  return hasSchoolOn(child, weekday)
    ? strings.device.widget.schoolHours(formatTimeRange(schoolStart, schoolEnd))
    : strings.device.widget.noSchool;
}

/**
 * Returns all the text of the home-screen widget. `schoolLines` has one entry per weekday,
 * Monday first, so the widget changes day without the app. Empty strings are not shown.
 */
export function buildWidgetSnapshot({ child, shelfItems, formatTimeRange }) {
  const { addChild, emptyShelf, shelfOf } = strings.device.widget;
  if (!child) {
    return {
      caption: strings.common.appName,
      title: addChild,
      schoolLines: WEEKDAYS.map(() => ''),
    };
  }
  return {
    caption: shelfOf(child.name),
    title: shelfItems[0]?.activity.title ?? emptyShelf,
    schoolLines: WEEKDAYS.map(weekday =>
      getSchoolLine(child, weekday, formatTimeRange),
    ),
  };
}
