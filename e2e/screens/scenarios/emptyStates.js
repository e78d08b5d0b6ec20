const dayjs = require('dayjs');
const { addChild, createAccount, listRecords } = require('../../support/api');
const {
  fill,
  restartApp,
  scrollToText,
  signInAs,
  tap,
  tapOption,
  tapSwitch,
  tapTab,
  waitForText,
} = require('../steps');

async function createRecords() {
  const owner = await createAccount('Mom');
  await owner.request('POST', '/families', { name: 'The Parks' });
  return { owner };
}

const addBaby = (_page, { owner }) =>
  addChild(owner, { name: 'Theo', ageMonths: 4 });

async function markFreeActivitiesNotYet(_page, { owner }) {
  const [child] = await listRecords(owner, 'child');
  const { activities } = await owner.request('GET', '/catalog');
  for (const { id } of activities.filter(activity => activity.isFree)) {
    await owner.request('PUT', `/children/${child.id}/readiness/${id}`, {
      value: 'not_yet',
    });
  }
}

const advancePastCodeExpiry = page =>
  page.clock.setSystemTime(dayjs().add(8, 'day').toDate());

const emptyStates = {
  createRecords,
  states: {
    'ChildForm-discard-sheet': [
      signInAs('owner'),
      fill('Name', 'Theo'),
      tap('Close'),
    ],
    'Today-no-child': [tap('Discard')],
    'Family-no-child': [tapTab('Family')],
    'Family-delete-sheet': [tap('Leave family')],
    'Journal-no-child': [tap('Close'), tapTab('Journal')],
    'Journal-empty': [addBaby, waitForText('Begin with a moment')],
    'WeeklyReview-empty': [tap(/^Look back/)],
    'Journal-no-results': [
      tap('Back'),
      tap('Search and filter'),
      fill('Search notes', 'zebra'),
    ],
    'Today-baby': [tapTab('Today')],
    'Inbox-empty': [tap('Inbox')],
    'Shelf-empty': [tap('Back'), tap('Open shelf')],
    'Shelf-finished-empty': [tapOption('Finished')],
    'Shelf-materials-empty': [tapOption('To gather')],
    'Schedule-empty': [tap('Back'), tap('Schedule')],
    'ScheduleEntryForm-invalid': [tap('Add entry'), tap('Save')],
    'Catalog-no-results': [
      tap('Close'),
      tapTab('Activities'),
      fill('Search by name or material', 'sandpaper'),
    ],
    'Growth-empty': [tapTab('Family'), tap('Theo’s growth')],
    'GrowthForm-invalid': [
      tap('Add record'),
      tapOption('cm and kg'),
      fill('Height (cm)', '200'),
      tap('Save'),
    ],
    'Growth-one-record': [
      fill('Height (cm)', '63,5'),
      tap('Save'),
      waitForText('63.5 cm'),
    ],
    'Growth-not-measured': [tapOption('Weight')],
    'Settings-reminder': [
      tap('Back'),
      tap('Settings'),
      tapSwitch('Daily reminder'),
      waitForText('Reminder time'),
    ],
    'Settings-all-phones-sheet': [tap('Sign out of all phones')],
    'DeleteAccount-only-member': [tap('Cancel'), tap('Delete account')],
    'Today-no-suggestions': [
      tap('Back'),
      tapTab('Today'),
      tap('Back'),
      markFreeActivitiesNotYet,
      waitForText('You’ve seen our ideas'),
    ],
    'Family-code-expired': [
      advancePastCodeExpiry,
      restartApp(),
      tapTab('Family'),
      scrollToText('has expired'),
    ],
  },
};

module.exports = { emptyStates };
