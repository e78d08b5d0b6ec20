export const reflections = {
  title: 'Your reflection',
  field: 'Reflection',
  prompt: name =>
    `What held ${name}’s attention? What might you offer, or put away, next week?`,
  sharedHint: 'One reflection a week, shared by everyone in your family.',
  write: 'Write a reflection',
  edit: 'Edit reflection',
  saved: 'Saved',
  draft: 'Draft',

  conflictTitle: 'Two reflections',
  conflictMessage:
    'Someone else wrote about this week while you did. Both texts are here.',
  remoteText: 'What your family sees now',
  localText: 'What you wrote',
  cleared: 'The text was cleared.',
  combine: 'Combine both',
  combinedHint: 'Both texts are joined here. Edit them as you like, then save.',
  keepRemote: 'Keep only theirs',
  keepRemoteTitle: 'Discard what you wrote?',
  keepRemoteMessage:
    'Your text will be erased from this phone. Theirs stays as the week’s reflection.',
};
