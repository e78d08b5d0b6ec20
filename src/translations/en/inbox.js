export const inbox = {
  title: 'Inbox',
  markAllRead: 'Mark all read',
  unread: 'Unread',
  emptyTitle: 'All quiet for now',
  emptyMessage:
    'When someone in your family writes a note or joins, you’ll find it here.',

  wroteNote: (authorName, childName) =>
    childName
      ? `${authorName} wrote about ${childName}`
      : `${authorName} wrote a note`,
  noteDeleted: 'This note has been deleted.',
  memberJoined: name => `${name} joined your family`,
  memberShares: 'They now share your shelf and journal.',
  memberLeft: 'They’re no longer in the family.',
  reminder: {
    title: 'What did you notice today?',
    body: 'A sentence or two is plenty.',
  },

  permissionTitle: 'Hear from your family',
  permissionMessage: 'Allow notifications to know when someone writes a note.',
  deniedTitle: 'Notifications are off',
  deniedMessage:
    'Allow them in your phone’s settings to get reminders. Your inbox works either way.',
};
