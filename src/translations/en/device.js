/** Text that the system shows outside the app. */
export const device = {
  channels: { family: 'Family updates', reminders: 'Daily reminder' },
  widget: {
    addChild: 'Add a child',
    emptyShelf: 'Choose an activity',
    shelfOf: name => `${name}’s shelf`,
    schoolHours: timeRange => `School ${timeRange}`,
    noSchool: 'No school today',
  },
};
