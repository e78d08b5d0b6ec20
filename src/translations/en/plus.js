export const plus = {
  name: 'Little Shelf Plus',
  title: 'More to explore, together',
  activityTitle: title => `Open “${title}” with Plus`,
  childTitle: 'Room for every child',

  libraryBenefit: {
    title: activityCount =>
      activityCount > 0 ? `All ${activityCount} activities` : 'Every activity',
    description: 'Birth to six, with materials and steps',
  },
  childrenBenefit: {
    title: 'A profile for each child',
    description: 'Their own shelf, journal and ideas',
  },
  sharingBenefit: {
    title: 'One plan for the family',
    description: memberCount => `Shared by up to ${memberCount} caregivers`,
  },
  keptRecords:
    'If Plus ends, everything you saved stays, and so do the free activities.',

  pricePeriod: ' a month',
  cancelAnyTime: 'Cancel any time',
  subscribe: 'Subscribe',
  renewalTerms:
    'Plus is billed to your app store account and renews each month until you cancel in your store’s subscription settings, at least 24 hours before it renews.',
  confirmPurchase: 'Confirm purchase',
  restore: 'Restore purchases',
  activated: 'Your family has Plus',

  offline: {
    title: 'Connect to subscribe',
    message: 'The store needs a connection.',
  },
  unavailable: {
    title: 'Subscriptions are unavailable',
    message: 'The store isn’t offering Plus on this phone right now.',
  },
  member: {
    title: (ownerName = 'the owner') => `Ask ${ownerName} about Plus`,
    message: 'When your family’s owner subscribes, it opens for you too.',
  },
  outcomes: {
    cancelled: 'Purchase canceled. You weren’t charged.',
    refused:
      'The store didn’t accept the payment. Check your payment method, then try again.',
    unavailable: 'The store can’t be reached right now. You weren’t charged.',
    unconfirmed:
      'Your purchase went through, but we couldn’t confirm it yet. You won’t be charged again.',
    nothingToRestore:
      'There’s no active subscription to restore for this account.',
    restored: 'Your subscription is restored.',
  },

  sectionTitle: 'Subscription',
  freePlan: 'Free plan',
  freePlanDescription: 'See what Plus adds',
  endedOn: date => `Plus ended on ${date}`,
  activeUntil: date => `Paid until ${date}, for the whole family`,
  manageInStore:
    'Change or cancel Plus in your app store’s subscription settings.',
  managedBy: (ownerName = 'The owner') =>
    `${ownerName} manages your family’s subscription.`,
};
