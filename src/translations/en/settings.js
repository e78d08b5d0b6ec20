export const settings = {
  title: 'Settings',

  editName: name => `Change your name, ${name}`,
  signedInWith: {
    apple: 'Signed in with Apple',
    google: 'Signed in with Google',
  },
  nameTitle: 'Your name',
  nameDescription:
    'Your family sees it beside your notes. “Mom” or “Grandpa Joe” works well.',
  name: 'Name',
  nameRequired: 'Enter the name your family knows you by.',

  notifications: 'Reminders and updates',
  reminder: 'Daily reminder',
  reminderDescription: 'A quiet nudge to write a note',
  reminderTime: 'Reminder time',
  weeklyEmail: 'Weekly email',
  weeklyEmailDescription: 'The week’s notes, on Sunday evening',

  records: 'Your records',
  units: 'Units for height and weight',
  export: 'Export records',
  exportDescription: 'Notes, photos and a journal to print',

  about: 'About',
  terms: 'Terms of Use',
  privacy: 'Privacy Policy',
  linkFailed: 'This phone couldn’t open that page.',

  account: 'Account',
  signOut: {
    thisPhone: {
      label: 'Sign out',
      title: 'Sign out of this phone?',
      message:
        'Your family’s records are cleared from this phone, and come back when you sign in again.',
      confirmLabel: 'Sign out of this phone',
    },
    allPhones: {
      label: 'Sign out of all phones',
      title: 'Sign out of all phones?',
      message:
        'Every phone and tablet that uses your account is signed out, this one too. Other members stay signed in.',
      confirmLabel: 'Sign out everywhere',
    },
  },

  deleteTitle: 'Delete your account',
  deleteDescription: 'Here is what happens if you go.',
  accountEffect: {
    title: 'Your account is erased',
    description:
      'Your name, email address and settings are deleted, and every phone is signed out.',
  },
  sharedFamilyEffect: {
    title: 'Your notes stay with the family',
    description:
      'The others keep your notes and photos, shown as “Former member”.',
  },
  soleFamilyEffect: familyName => ({
    title: 'Your family’s records are erased',
    description: `You’re the only member of “${familyName}”, so every profile, note, photo and record goes too.`,
  }),
  deleteMyAccount: 'Delete my account',
  deleteConfirmTitle: 'Delete your account for good?',
  deleteConfirmMessage: 'This can’t be undone.',
  deleteConfirmFamilyMessage: familyName =>
    `“${familyName}” and all its records are deleted with it. This can’t be undone.`,
  deleteConfirmTransferMessage: name =>
    `${name} becomes the family’s owner. This can’t be undone.`,
  confirmDelete: 'Delete for good',
  deleted: 'Your account was deleted',
};
