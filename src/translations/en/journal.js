import { formatCount } from './formatCount';

function formatWeekSummary(noteCount, authorCount) {
  if (noteCount === 0) {
    return 'No notes yet this week';
  }
  const notes = formatCount(noteCount, 'note');
  return authorCount > 1
    ? `${notes} from ${authorCount} of you`
    : `${notes} so far`;
}

export const journal = {
  title: 'Journal',
  writeNote: 'Write a note',
  lookBack: 'Look back on this week',
  lookBackOnLastWeek: 'Look back on last week',
  weekSummary: formatWeekSummary,
  draftWithoutText: 'No words yet',
  emptyTitle: 'Begin with a moment',
  emptyMessage: name =>
    `What did ${name} choose, repeat or say today? A sentence is enough.`,
  readOnlyEmptyTitle: 'No notes here',
  readOnlyEmptyMessage: name =>
    `With Plus, you can write in ${name}’s journal again.`,

  openSearch: 'Search and filter',
  closeSearch: 'Close search',
  search: 'Search notes',
  withPhoto: 'With a photo',
  byAuthor: name => `By ${name}`,
  noResultsTitle: 'No notes match',
  noResultsMessage: 'Try another word, or fewer filters.',
  clearFilters: 'Show all notes',

  editNote: 'Edit note',
  deleteNote: 'Delete note',
  deleteTitle: 'Delete this note?',
  deleteMessage: hasPhoto =>
    `${hasPhoto ? 'The note and its photo' : 'The note'} will be removed for everyone in the family. This can’t be undone.`,
  confirmDelete: 'Delete for everyone',
  deleted: 'Note deleted',
  childJournal: name => `${name}’s journal`,
  linkedActivity: 'The activity',
  openJournal: 'Open the journal',
  deletedTitle: 'This note is gone',
  deletedMessage: 'It was deleted from your family’s journal.',
  notReceivedTitle: 'This note isn’t here yet',
  notReceivedOffline: 'It will appear as soon as this phone is online.',
  notReceivedError: 'We couldn’t fetch it just now. Nothing is lost.',
};
