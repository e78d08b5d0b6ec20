export const onboarding = {
  tagline: 'Montessori at home, shared with everyone who cares for your child.',
  continueWith: {
    apple: 'Continue with Apple',
    google: 'Continue with Google',
  },
  disclaimer:
    'General education and guidance. Not medical advice or a developmental assessment.',
  sessionExpired:
    'Please sign in again. Anything you hadn’t sent yet is safe on this phone.',

  setupTitle: 'Set up your family',
  setupDescription:
    'One private space for your children, their shelf and your notes.',
  createFamily: 'Create family',
  createFamilyDescription:
    'Start fresh, then invite the others who care for your child.',
  joinFamily: 'Join with code',
  joinFamilyDescription: 'Someone in your family already uses Little Shelf.',
  signOut: 'Sign out',
  deleteAccount: 'Delete account',

  createTitle: 'Name your family',
  createDescription: 'Only the people you invite will see it.',
  familyName: 'Family name',
  familyNamePlaceholder: 'Our family',
  familyNameRequired: 'Enter a name for your family.',

  joinTitle: 'Join your family',
  joinDescription:
    'Anyone in the family can find the code on their Family tab.',
  inviteCode: 'Invite code',
  inviteCodeIncomplete: length => `A code has ${length} letters and numbers.`,
  inviteCodeHint:
    'A code lasts seven days. The family’s owner can make a new one.',
  join: 'Join family',

  removedTitle: familyName =>
    familyName
      ? `You’re no longer in “${familyName}”`
      : 'You’re no longer in this family',
  removedMessage:
    'Its records have been cleared from this phone. You can join again with a new code, or start a family of your own.',
  unsentText: 'Yours to copy and keep',
  continue: 'Continue',
};
