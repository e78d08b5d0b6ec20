// A seeded stream of user actions. Each records its outcome in `phone.expected`.
const { randomUUID } = require('node:crypto');

const { expect } = require('@playwright/test');
const fc = require('fast-check');

const state = require('../../src/state');
const {
  USER_ACTIONS,
  selectShelfStatus,
} = require('../support/synchronizationActions');
const { importPhoto } = require('./phones');

const NOTE_PREFIX = 'Carried the tray';
const STEPS_PER_BATCH = 10;

async function createNoteWithPhoto(phone, { id, text, index }) {
  const { client, childId, expected } = phone;
  const width = 200 + index;
  const photoFileName = await importPhoto(phone, width);
  await client.dispatch(
    state.createObservation({ id, childId, note: text, photoFileName }),
  );
  expected.notes[id] = text;
  expected.photoWidths[id] = width;
}

// Applying either of the next two twice would show: as an extra shelf event, or as a conflict.
async function toggleShelfItem({ client, childId, expected, ownActivityId }) {
  const isOnShelf = client.select(selectShelfStatus, childId, ownActivityId);
  const changeShelf = isOnShelf ? state.removeFromShelf : state.addToShelf;
  await client.dispatch(changeShelf(childId, ownActivityId));
  expected.shelfEventCount += 1;
}

async function rewriteReflection(
  { client, childId, expected, weekStart },
  { text },
) {
  const baseText = expected.reflectionText;
  await client.dispatch(
    state.saveReflection({ childId, weekStart, text, baseText }),
  );
  expected.reflectionText = text;
}

const WEIGHTED_ACTIONS = [
  [9, USER_ACTIONS.createNote],
  [1, createNoteWithPhoto],
  [4, USER_ACTIONS.editNote],
  [1, USER_ACTIONS.deleteNote],
  [2, USER_ACTIONS.recordGrowth],
  [2, toggleShelfItem],
  [1, rewriteReflection],
].flatMap(([weight, action]) => Array(weight).fill(action));

const stepArbitrary = fc.record({
  runAction: fc.constantFrom(...WEIGHTED_ACTIONS),
  index: fc.nat(99),
});

/** Does what a parent does when a photo shows as failed after three attempts. */
async function retryFailedUploads({ client }) {
  const uploads = client
    .select(state.selectOperations)
    .filter(({ type, failureCount }) => type === 'uploadPhoto' && failureCount);
  for (const upload of uploads) {
    await client.dispatch(state.retryPhotoUpload(upload.payload.id));
  }
}

const selectUnconfirmedWriteCount = appState =>
  state
    .selectOperations(appState)
    .filter(
      ({ type, status }) => type !== 'uploadPhoto' && status !== 'rejected',
    ).length;

/** Writes in batches until `shouldStop()`. Each batch is sent and pulled before the next. */
async function runWriter(phone, seed, shouldStop) {
  for (let batchIndex = 0; !shouldStop(); batchIndex += 1) {
    const steps = fc.sample(stepArbitrary, {
      seed: seed * 10000 + batchIndex,
      numRuns: STEPS_PER_BATCH,
      unbiased: true,
    });
    for (const [stepIndex, { runAction, index }] of steps.entries()) {
      const text = `${NOTE_PREFIX} ${seed}.${batchIndex}.${stepIndex}`;
      await runAction(phone, { id: randomUUID(), text, index });
    }
    await expect
      .poll(() => phone.client.select(selectUnconfirmedWriteCount), {
        intervals: [50],
      })
      .toBe(0);
  }
}

const createExpectedRecords = () => ({
  notes: {},
  photoWidths: {},
  heights: {},
  shelfEventCount: 0,
  reflectionText: '',
});

module.exports = {
  NOTE_PREFIX,
  createExpectedRecords,
  retryFailedUploads,
  runWriter,
};
