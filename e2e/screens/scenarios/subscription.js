const {
  addChild,
  addMember,
  addObservation,
  addShelfItem,
  createFamily,
  grantPlus,
} = require('../../support/api');
const {
  lapsePlus,
  rejectRequests,
  setControl,
  setOffline,
  signInAs,
  tap,
  tapOption,
  tapTab,
  waitForText,
} = require('../steps');

async function createRecords() {
  const { owner, family, child } = await createFamily();
  await grantPlus(owner);
  const sibling = await addChild(owner, {
    name: 'Theo',
    ageMonths: 14,
    schoolStart: '09:00',
    schoolEnd: '12:00',
  });
  await addShelfItem(owner, child, 'slicing-cucumber');
  await addShelfItem(owner, child, 'pouring-rice');
  await addShelfItem(owner, sibling, 'ball-drop-box');
  await addObservation(owner, sibling, {
    note: 'Dropped the ball eleven times.',
  });
  return { owner, member: await addMember(family) };
}

const subscription = {
  createRecords,
  states: {
    'ActivityDetail-hazard': [signInAs('owner'), tap(/^Pouring rice/)],
    'ActivityDetail-locked': [
      tap('Back'),
      tap(/^Peeling and slicing/),
      lapsePlus(),
      waitForText('About Plus'),
    ],
    'Shelf-locked': [tap('Back'), tap('Open shelf')],
    'Paywall-shelf-item': [
      tap(/^Peeling and slicing/),
      waitForText('Cancel any time'),
    ],
    'Paywall-refused': [
      setControl('storeResult', 'refused'),
      tap('Subscribe'),
      waitForText('didn’t accept'),
    ],
    'Paywall-offline': [setOffline(true), waitForText('Connect to subscribe')],
    'Paywall-unconfirmed': [
      setOffline(false),
      setControl('storeResult', 'purchased'),
      rejectRequests('/family/plus'),
      tap('Subscribe'),
      waitForText('Confirm purchase'),
    ],
    'Shelf-read-only': [
      lapsePlus(),
      tap('Close'),
      tap(/^Switch child/),
      tapOption('Theo'),
    ],
    'Paywall-unavailable': [
      setControl('storeResult', 'unavailable'),
      tap(/is read-only/),
      waitForText('Subscriptions are unavailable'),
    ],
    'Today-read-only': [tap('Close'), tap('Back')],
    'ObservationForm-read-only': [tap('Write a note')],
    'Schedule-read-only': [tap('Close'), tap('Schedule')],
    'Catalog-locked': [tapTab('Activities')],
    'Journal-read-only': [tapTab('Journal')],
    'ChildForm-read-only': [tapTab('Family'), tap('Theo’s profile')],
    'ChildForm-delete-sheet': [tap('Delete profile')],
    'Growth-read-only': [tap('Close'), tap('Close'), tap('Theo’s growth')],
    'Settings-sign-out-sheet': [tap('Back'), tap('Settings'), tap('Sign out')],
    'Paywall-member': [
      tap('Sign out of this phone'),
      signInAs('member'),
      tapTab('Family'),
      tap('Add a child'),
    ],
  },
};

module.exports = { subscription };
