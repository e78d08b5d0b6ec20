const { createFamily } = require('../../support/api');
const {
  attachPhoto,
  fill,
  rejectRequests,
  setOffline,
  signInAs,
  tap,
  tapTab,
  waitForText,
} = require('../steps');

const freePlan = {
  createRecords: createFamily,
  states: {
    Paywall: [
      signInAs('owner'),
      tapTab('Family'),
      tap('Add a child'),
      waitForText('Cancel any time'),
    ],
    'ObservationForm-photo': [
      tap('Close'),
      tapTab('Journal'),
      setOffline(true),
      tap('Write a note'),
      fill('Note', 'Watered the fern by herself.'),
      attachPhoto(),
    ],
    'Journal-pending': [tap('Save'), waitForText('Photo will upload')],
    PhotoViewer: [tap('Open the photo')],
    'Journal-not-saved': [
      tap('Close'),
      rejectRequests('/observations', 403, 'forbidden'),
      setOffline(false),
      waitForText('not saved'),
    ],
    NotSaved: [tap(/not saved/)],
    'NotSaved-discard-sheet': [tap('Discard')],
    'NotSaved-empty': [tap('Discard'), waitForText('Nothing left')],
  },
};

module.exports = { freePlan };
