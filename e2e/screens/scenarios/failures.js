const dayjs = require('dayjs');
const { addMember, createFamily } = require('../../support/api');
const {
  attachPhoto,
  fill,
  interceptRequests,
  rejectRequests,
  restoreRequests,
  setControl,
  setOffline,
  signInAs,
  tap,
  tapSwitch,
  tapTab,
  waitForText,
} = require('../steps');

async function createRecords() {
  const records = await createFamily();
  return { ...records, member: await addMember(records.family) };
}

function saveOwnerReflection(_page, { owner, child }) {
  const monday = dayjs().subtract(1, 'day').day(1).format('YYYY-MM-DD');
  return owner.request('PUT', `/children/${child.id}/reflections/${monday}`, {
    text: 'Anything with water held her longest.',
    baseVersion: 0,
  });
}

const removeMember = (_page, { owner, family, member }) =>
  owner.request('DELETE', `/families/${family.id}/members/${member.user.id}`);

const respondWithExport = fields =>
  interceptRequests('/exports{,/}', route =>
    route.fulfill({ json: { id: 'export', ...fields } }),
  );

const failures = {
  createRecords,
  states: {
    'ObservationForm-camera-denied': [
      signInAs('member'),
      tapTab('Journal'),
      tap('Write a note'),
      setControl('photoAccess', 'denied'),
      tap('Take a photo'),
    ],
    'ObservationForm-too-long': [
      fill('Note', 'She poured it again. '.repeat(25)),
    ],
    'ObservationForm-discard-sheet': [
      fill('Note', 'Watered the fern by herself.'),
      tap('Discard draft'),
    ],
    'Journal-draft': [tap('Keep editing'), tap('Close')],
    'Journal-failed-photo': [
      tap(/^Continue your draft/),
      setControl('photoAccess', 'granted'),
      attachPhoto(),
      rejectRequests('/observations/*/photo'),
      tap('Save'),
      waitForText('The photo didn’t upload'),
    ],
    'Observation-failed-photo': [tap(/^Watered the fern/)],
    'Observation-delete-sheet': [tap('Delete note')],
    'WeeklyReview-conflict': [
      tap('Close'),
      tap('Back'),
      tap(/^Look back/),
      tap('Write a reflection'),
      fill('Reflection', 'She returned to the cubes every day.'),
      saveOwnerReflection,
      tap('Save'),
      waitForText('Two reflections'),
    ],
    'WeeklyReview-discard-sheet': [tap('Keep only theirs')],
    'ReflectionForm-conflict': [tap('Close'), tap('Combine both')],
    'Settings-notifications-denied': [
      tap('Save'),
      tapTab('Family'),
      tap('Settings'),
      setControl('notificationAccess', 'denied'),
      tapSwitch('Daily reminder'),
      waitForText('Notifications are off'),
    ],
    'Export-preparing': [
      tap(/^Export records/),
      respondWithExport({ status: 'running', progress: 0.4 }),
      tap('Create export'),
      waitForText('Packing'),
    ],
    'Export-failed': [
      respondWithExport({ status: 'failed' }),
      waitForText('didn’t finish'),
    ],
    'Export-ready': [
      restoreRequests(),
      tap('Create export'),
      waitForText('Your export is ready'),
    ],
    'DisplayName-offline': [
      tap('Back'),
      setOffline(true),
      tap(/^Change your name/),
      tap('Save'),
      waitForText('needs a connection'),
    ],
    'Today-offline': [
      tap('Close'),
      tapTab('Today'),
      tap('Write a note'),
      fill('Note', 'Asked for one more story.'),
      tap('Save'),
      waitForText('You’re offline'),
    ],
    'FamilySetup-removal-notice': [
      removeMember,
      setOffline(false),
      waitForText('no longer in'),
    ],
    'CreateFamily-error': [
      tap('Continue'),
      tap('Create family'),
      fill('Family name', 'The Parks'),
      rejectRequests('/families'),
      tap('Continue'),
      waitForText('difficult moment'),
    ],
    'SignIn-session-expired': [
      rejectRequests('/families', 401, 'invalid_session'),
      tap('Continue'),
      waitForText('Please sign in again.'),
    ],
  },
};

module.exports = { failures };
