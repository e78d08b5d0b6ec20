const dayjs = require('dayjs');
const {
  addMember,
  addObservation,
  addShelfItem,
  createFamily,
} = require('../../support/api');
const {
  createJpeg,
  deleteObservation,
  rejectRequests,
  setOffline,
  signInAs,
  tap,
  tapTab,
  waitForText,
} = require('../steps');

const CHILD_NAME = 'Alexandria Wilhelmina Featherstone-Okoro';
const MEMBER_NAME = 'Grandmother Bartholomea Vandersloot-Diaz';
const GROWTH_RECORD_COUNT = 200;

async function createRecords() {
  const { owner, family, child } = await createFamily({
    name: CHILD_NAME,
    ageMonths: 36,
    environment: '0-3',
  });
  const member = await addMember(family, MEMBER_NAME);
  await addShelfItem(member, child, 'object-picture-matching');
  const observation = await addObservation(member, child, {
    note: 'Matched every card, then lined the animals up by size.',
    activityId: 'object-picture-matching',
  });
  for (let index = 0; index < GROWTH_RECORD_COUNT; index += 1) {
    const growthFraction = Math.sqrt(1 - index / GROWTH_RECORD_COUNT);
    await owner.request('POST', '/growth-records', {
      childId: child.id,
      date: dayjs()
        .subtract(5 * index, 'day')
        .format('YYYY-MM-DD'),
      heightCm: 55 + 40 * growthFraction,
      weightKg: 5 + 9 * growthFraction,
    });
  }
  return { owner, member, observation };
}

async function uploadPhoto(_page, { member, observation }) {
  const body = new FormData();
  body.append('file', new Blob([await createJpeg()], { type: 'image/jpeg' }));
  await member.request('POST', `/observations/${observation.id}/photo`, body);
}

/** Names of 40 characters and a long growth history. */
const largeInputs = {
  createRecords,
  states: {
    'Today-third-birthday': [
      signInAs('owner'),
      waitForText('has turned three'),
    ],
    'Today-long-name': [tap('Move to 3–6'), waitForText(/^Exercises$/)],
    'ActivityDetail-long-name': [tap(/, A good fit/)],
    'Shelf-long-name': [tap('Back'), tap('Open shelf')],
    'Inbox-long-name': [tap('Back'), tap(/^Inbox/)],
    'Catalog-long-name': [tapTab('Activities')],
    'Family-long-name': [tapTab('Family')],
    'Family-member-sheet': [tap(`Manage ${MEMBER_NAME}`)],
    'Family-transfer-sheet': [tap('Make owner')],
    'Family-remove-sheet': [
      tap('Close'),
      tap(`Manage ${MEMBER_NAME}`),
      tap('Remove from family'),
    ],
    'Family-new-code-sheet': [tap('Close'), tap('New code')],
    'Family-leave-sheet': [tap('Close'), tap('Leave family')],
    'Growth-200-records': [tap('Close'), tap(`${CHILD_NAME}’s growth`)],
    'GrowthForm-delete-sheet': [
      tap(new RegExp(dayjs().format('MMM D, YYYY'))),
      tap('Delete record'),
    ],
    'Journal-long-name': [tap('Close'), tap('Close'), tapTab('Journal')],
    'WeeklyReview-long-name': [tap(/^Look back/)],
    'Observation-long-name': [tap('Back'), tap(/^Matched every card/)],
    'Observation-photo-error': [
      rejectRequests('/observations/*/photo'),
      uploadPhoto,
      waitForText('This photo didn’t load'),
    ],
    'Observation-photo-offline': [
      setOffline(true),
      waitForText('This photo will appear'),
    ],
    'Observation-deleted': [
      setOffline(false),
      deleteObservation(),
      waitForText('This note is gone'),
    ],
  },
};

module.exports = { largeInputs };
