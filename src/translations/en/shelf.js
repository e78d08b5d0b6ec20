import { formatCount } from './formatCount';

function formatDuration(dayCount) {
  return dayCount < 14
    ? formatCount(dayCount, 'day')
    : formatCount(Math.floor(dayCount / 7), 'week');
}

export const shelf = {
  title: 'Shelf',
  sections: {
    current: 'On the shelf',
    finished: 'Finished',
    materials: 'To gather',
  },

  add: 'Add to shelf',
  offerAgain: 'Offer again',
  offerAgainFor: title => `Offer ${title} again`,
  finish: 'Finished',
  markFinished: 'Mark as finished',
  remove: 'Remove',
  removeFromShelf: 'Remove from shelf',
  moveUp: 'Move up',
  moveDown: 'Move down',
  arrange: title => `Arrange ${title}`,
  gestureHint: 'Hold a handle to reorder. Swipe left to finish or remove.',

  added: title => `“${title}” is on the shelf`,
  finished: title => `“${title}” is finished`,
  removed: title => `“${title}” was removed`,

  addedToday: 'Added today',
  addedTodayBy: name => `Added today by ${name}`,
  outFor: dayCount => `Out for ${formatDuration(dayCount)}`,
  noteCount: count => formatCount(count, 'note').replace(' ', '\u00A0'),
  finishedOn: date => `Finished ${date}`,
  locked: 'Opens with Plus',
  showEarlier: 'Show earlier activities',

  emptyTitle: 'Room for something new',
  emptyMessage: name =>
    `Two or three activities are plenty to begin with. Choose one that fits what ${name} is doing now.`,
  browse: 'Browse activities',
  noneFinishedTitle: 'Nothing put away yet',
  noneFinishedMessage: name =>
    `When ${name} has had enough of an activity, mark it finished. It waits here until you offer it again.`,
  noMaterialsTitle: 'Nothing to gather',
  noMaterialsMessage:
    'Put an activity on the shelf, and everything it needs is listed here.',
  shareMaterials: 'Share this list',
  materialsHeading: name => `To gather for ${name}’s shelf`,
};
