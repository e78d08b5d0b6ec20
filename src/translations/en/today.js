export const today = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  inbox: unreadCount =>
    unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox',

  suggestions: 'Suggested activities',
  reasons: {
    ready: name => `You marked ${name} as ready`,
    unsure: name => `Try it, and see if ${name} is ready`,
    recentArea: (name, area) => `Follows a recent ${area.toLowerCase()} note`,
    prerequisitesFinished: name => `Builds on what ${name} finished`,
    age: name => `A good fit for ${name}’s age`,
  },
  addSuggestion: title => `Add ${title} to the shelf`,
  notYet: 'Not yet',
  markNotYet: title => `Not yet for ${title}`,
  markedNotYet: title => `We’ll leave “${title}” for later`,
  noSuggestionsTitle: 'You’ve seen our ideas for now',
  noSuggestionsMessage: name =>
    `New ones appear as ${name} grows. Repeating a favorite is time well spent.`,

  shelfTitle: name => `On ${name}’s shelf`,
  seeAll: count => `See all ${count}`,
  openShelf: 'Open shelf',
  emptySlot: 'Add an activity',

  schedule: 'Schedule',
  guides: 'Guides',

  moveTitle: name => `${name} has turned three`,
  moveMessage:
    'The 3–6 activities and the calm exercises are ready whenever you are.',
  acceptMove: 'Move to 3–6',
  declineMove: 'Stay with 0–3',
};
