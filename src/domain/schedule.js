export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function hasSchoolOn(child, weekday) {
  return Boolean(child.schoolStart) && child.schoolWeekdays.includes(weekday);
}

/** Returns the school block in progress or the next one, as `{ weekday, dayOffset, isInProgress }`, or null. */
export function getUpcomingSchoolBlock(child, currentWeekday, currentTime) {
  for (
    let dayOffset = currentTime < child.schoolEnd ? 0 : 1;
    dayOffset <= 7;
    dayOffset += 1
  ) {
    const weekday = WEEKDAYS[(currentWeekday - 1 + dayOffset) % 7];
    if (hasSchoolOn(child, weekday)) {
      return {
        weekday,
        dayOffset,
        isInProgress: dayOffset === 0 && currentTime >= child.schoolStart,
      };
    }
  }
  return null;
}

/** Returns the entries and the school block (`isSchool`) of one weekday, by start time. */
export function getDayBlocks(child, entries, weekday) {
  const schoolBlocks = hasSchoolOn(child, weekday)
    ? [
        {
          id: 'school',
          isSchool: true,
          start: child.schoolStart,
          end: child.schoolEnd,
        },
      ]
    : [];
  return [
    ...schoolBlocks,
    ...entries.filter(entry => entry.weekday === weekday),
  ].sort((first, second) => first.start.localeCompare(second.start));
}

/**
 * Splits blocks, sorted by start, into groups that follow each other in time. A group is an
 * array of lanes to show side by side, and a lane is an array of blocks that do not overlap.
 */
export function groupOverlappingBlocks(blocks) {
  const groups = [];
  for (const block of blocks) {
    const lanes = groups.at(-1) ?? [];
    const freeLanes = lanes.filter(lane => lane.at(-1).end <= block.start);
    if (freeLanes.length === lanes.length) {
      groups.push([[block]]);
    } else if (freeLanes.length > 0) {
      freeLanes[0].push(block);
    } else {
      lanes.push([block]);
    }
  }
  return groups;
}

export function convertTimeToHours(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours + minutes / 60;
}
