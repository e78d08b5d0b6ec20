const { createAccount } = require('../../support/api');
const {
  fill,
  restartApp,
  setControl,
  signInAs,
  tap,
  waitForText,
} = require('../steps');

const failSecureStorageReads = page =>
  page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function getItemOrThrow(key) {
      if (key.startsWith('secure/')) {
        throw new Error(`Simulated read failure for key "${key}"`);
      }
      return getItem.call(this, key);
    };
  });

const onboarding = {
  createRecords: async () => ({ owner: await createAccount('Mom') }),
  states: {
    SignIn: [waitForText('Continue with Apple')],
    'SignIn-error': [
      setControl('signInResult', 'fails'),
      tap('Continue with Apple'),
      waitForText('didn’t go through'),
    ],
    FamilySetup: [
      setControl('signInResult', 'succeeds'),
      signInAs('owner'),
      waitForText('Set up your family'),
    ],
    JoinFamily: [tap('Join with code')],
    'JoinFamily-error': [
      fill('Invite code', 'AAAAAA'),
      tap('Join family'),
      waitForText('Code not valid'),
    ],
    CreateFamily: [tap('Back'), tap('Create family')],
    'ChildForm-new': [
      fill('Family name', 'The Parks'),
      tap('Continue'),
      waitForText('New child'),
    ],
    'ChildForm-invalid': [tap('Add child')],
    StorageError: [
      failSecureStorageReads,
      restartApp(),
      waitForText('Your records didn’t open'),
    ],
  },
};

module.exports = { onboarding };
