const {
  addMember,
  addObservation,
  createFamily,
} = require('../../support/api');
const {
  deleteObservation,
  fill,
  interceptRequests,
  rejectRequests,
  restoreRequests,
  setOffline,
  signInAs,
  tap,
  tapTab,
  waitForText,
} = require('../steps');

async function createRecords() {
  const { owner, family, child } = await createFamily();
  const member = await addMember(family);
  const observation = await addObservation(owner, child, {
    note: 'Watered the fern.',
  });
  return { owner, member, child, observation };
}

const deleteChild = (_page, { owner, child }) =>
  owner.request('DELETE', `/children/${child.id}`);

async function openObservationFromPush(page, { member, child }) {
  await addObservation(member, child, { note: 'Asked for one more story.' });
  await page.waitForFunction(() =>
    window.previewControls.events.some(({ type }) => type === 'Notification'),
  );
  await page.evaluate(() => window.previewControls.pressNotification());
}

/** Returns the steps that serve `json` at `path` and reconnect, which revalidates the cached content. */
const replaceContent = (path, json) => [
  interceptRequests(path, route => route.fulfill({ json })),
  setOffline(true),
  setOffline(false),
];

/** Screens whose record has been deleted or withdrawn, or has not been synchronized yet. */
const missingRecords = {
  createRecords,
  states: {
    'ObservationForm-orphaned-draft': [
      signInAs('owner'),
      tapTab('Journal'),
      tap(/^Watered the fern/),
      tap('Edit note'),
      fill('Note', 'Watered the fern, then dried the floor by herself.'),
      waitForText('Draft kept'),
      tap('Close'),
      deleteObservation(),
      tap('Open the journal'),
      tap(/^Continue your draft/),
      waitForText('This note is gone'),
    ],
    'Observation-not-received': [
      tap('Close'),
      tapTab('Today'),
      tap(/^Inbox/),
      tap(/^Hear from your family/),
      rejectRequests('/sync'),
      openObservationFromPush,
      waitForText('This note isn’t here yet'),
    ],
    'Observation-not-received-offline': [
      setOffline(true),
      waitForText('as soon as this phone is online'),
    ],
    'GuideReader-withdrawn': [
      restoreRequests(),
      setOffline(false),
      tap('Back'),
      tap('Back'),
      tap('Guides'),
      tap(/tantrum/i),
      ...replaceContent('/guides', { guides: [] }),
      waitForText('It is no longer in the library.'),
    ],
    'ActivityDetail-withdrawn': [
      tap('Back'),
      tapTab('Activities'),
      tap(/^Pouring rice/),
      ...replaceContent('/catalog', { activities: [], exercises: [] }),
      waitForText('Your notes about it are still in the journal.'),
    ],
    'ChildForm-deleted': [
      tap('Back'),
      tapTab('Family'),
      tap('Mira’s profile'),
      deleteChild,
      waitForText('It was deleted from your family’s records.'),
    ],
  },
};

module.exports = { missingRecords };
