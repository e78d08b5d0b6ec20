const { createFamily } = require('../../support/api');
const {
  interceptRequests,
  rejectRequests,
  restartApp,
  setOffline,
  signInAs,
  suspendRequests,
  tap,
  tapTab,
  waitForSkeleton,
  waitForText,
} = require('../steps');

/** Reports more history after the first page, and never sends it. */
async function sendFirstPageOnly(route) {
  if (!new URL(route.request().url()).searchParams.get('cursor')) {
    const firstPage = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...firstPage, hasMore: true, remainingCount: 5 },
    });
  }
}

const loadingStates = {
  createRecords: createFamily,
  states: {
    'Today-error': [
      rejectRequests('/sync'),
      rejectRequests('/catalog'),
      rejectRequests('/guides'),
      signInAs('owner'),
      waitForText('Try again'),
    ],
    'Catalog-error': [tapTab('Activities')],
    'Catalog-offline': [setOffline(true), waitForText('Connect once')],
    'Today-first-sync': [
      suspendRequests('/catalog'),
      suspendRequests('/guides'),
      interceptRequests('/sync', sendFirstPageOnly),
      setOffline(false),
      restartApp(),
      waitForText('Bringing your older notes'),
      waitForText('On Mira’s shelf'),
    ],
    'Shelf-loading': [tap('Open shelf'), waitForSkeleton()],
    // A suspended request times out, so each restart issues a new one.
    'Guides-loading': [restartApp(), tap('Guides'), waitForSkeleton()],
    'Inbox-loading': [tap('Back'), tap('Inbox')],
    'Catalog-loading': [restartApp(), tapTab('Activities'), waitForSkeleton()],
    'Journal-loading': [tapTab('Journal'), waitForSkeleton()],
    'Guides-error': [
      rejectRequests('/catalog'),
      rejectRequests('/guides'),
      restartApp(),
      tap('Guides'),
      waitForText('This didn’t load'),
    ],
  },
};

module.exports = { loadingStates };
