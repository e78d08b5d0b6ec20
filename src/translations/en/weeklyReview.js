import { formatCount } from './formatCount';

export const weeklyReview = {
  title: 'Weekly review',
  titleWithYear: year => `Weekly review · ${year}`,
  dateFormats: { monthAndDay: 'MMMM D', shortMonthAndDay: 'MMM D', day: 'D' },
  chooseWeek: 'Choose a week',
  changeWeek: weekRange => `Choose a week, ${weekRange} shown`,
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  noteCount: (label, count) => `${label}, ${formatCount(count, 'note')}`,

  areasTitle: name => `What drew ${name} in`,
  withoutActivity: 'Other notes',
  shelfTitle: 'Shelf changes',
  shelfEvents: {
    added: weekday => `Added ${weekday}`,
    finished: weekday => `Finished ${weekday}`,
    removed: weekday => `Removed ${weekday}`,
  },
  notesTitle: 'Day by day',
  emptyTitle: 'No notes this week',
  emptyMessage: 'Some weeks are lived more than written down.',
};
