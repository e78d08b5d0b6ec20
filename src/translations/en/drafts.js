export const drafts = {
  statuses: { stored: 'Draft kept', failed: 'No space to keep this draft' },
  continue: 'Continue your draft',
  orphanedTitle: 'Your unfinished edit',
  discard: 'Discard draft',
  discardTitle: 'Discard this draft?',
  discardMessage:
    'Everything here that you haven’t saved will be erased from this phone.',
};
