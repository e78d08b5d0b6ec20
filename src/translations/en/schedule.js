import { formatCount } from './formatCount';

export const schedule = {
  title: 'Schedule',
  school: 'School',
  daySummary: (weekday, blockCount) =>
    `${weekday}, ${formatCount(blockCount, 'entry', 'entries')}`,
  freeDay: 'Nothing planned. A slow day is good for the shelf.',
  add: 'Add entry',
  schoolHours: 'School hours',
  noSchoolHours: 'None set',
  setSchoolHours: 'Set school hours',
  emptyTitle: 'The shape of the week',
  emptyMessage: name =>
    `Add what happens each week, so everyone who cares for ${name} knows the rhythm.`,

  schoolInProgress: end => `At school until ${end}`,
  schoolToday: hours => `School today, ${hours}`,
  schoolTomorrow: hours => `School tomorrow, ${hours}`,
  schoolOn: (weekday, hours) => `School on ${weekday}, ${hours}`,

  newTitle: 'New entry',
  editTitle: 'Edit entry',
  formDescription: name => `It repeats every week on ${name}’s schedule.`,
  entryTitle: 'Title',
  entryTitlePlaceholder: 'Swimming, library, nap',
  entryTitleRequired: 'Enter a title.',
  day: 'Day',
  start: 'Starts',
  end: 'Ends',
  endTooEarly: 'Choose a time after the start.',
  saved: weekday => `Saved for every ${weekday}`,
  delete: 'Delete entry',
  deleteTitle: 'Delete this entry?',
  deleteMessage: title =>
    `“${title}” will be removed from the schedule for everyone in the family.`,
};
