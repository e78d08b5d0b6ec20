// User actions for the synchronization property test and the fault tests. Each one records
// any outcome that it expects in `phone.expected`, and can be repeated after a crash.
const state = require('../../src/state');

const WEEK_START = '2027-01-04';

/** Picks a key of `records` by `index`, or returns undefined if there is none. */
const pickId = (records, index) =>
  Object.keys(records)[index % Object.keys(records).length];

const selectShelfStatus = (appState, childId, activityId) =>
  state.selectShelfItem(appState, childId, activityId)?.status ?? null;

/** Moves an activity to a status chosen by `index`, and sometimes undoes the move. */
async function changeShelf({ client, childId }, activityId, index) {
  const thunks = [
    state.addToShelf,
    state.finishShelfItem,
    state.addToShelf,
    state.removeFromShelf,
  ];
  const shelfChange = await client.dispatch(
    thunks[index % thunks.length](childId, activityId),
  );
  if (index % 3 === 0) {
    await client.dispatch(state.undoShelfChange(shelfChange));
  }
}

const USER_ACTIONS = {
  async createNote({ client, childId, expected }, { id, text, index }) {
    const observedAt = new Date(2026, 11, 1 + (index % 28), 12);
    await client.dispatch(
      state.createObservation({ id, childId, note: text, observedAt }),
    );
    expected.notes[id] = text;
  },

  async editNote({ client, expected }, { text, index }) {
    const id = pickId(expected.notes, index);
    if (id) {
      const observedAt = new Date(2026, 10, 1 + (index % 28), 12);
      await client.dispatch(
        state.updateObservation(id, { note: text, observedAt }),
      );
      expected.notes[id] = text;
    }
  },

  async deleteNote({ client, expected }, { index }) {
    const id = pickId(expected.notes, index);
    if (id) {
      await client.dispatch(state.deleteObservation(id));
      delete expected.notes[id];
    }
  },

  async recordGrowth({ client, childId, expected }, { id, index }) {
    const heightCm = 40 + index;
    const existingId =
      index % 2 === 0 ? pickId(expected.heights, index) : undefined;
    await client.dispatch(
      existingId
        ? state.updateGrowthRecord(existingId, { heightCm })
        : state.createGrowthRecord({
            id,
            childId,
            date: '2025-06-01',
            heightCm,
          }),
    );
    expected.heights[existingId ?? id] = heightCm;
  },

  async changeOwnShelfItem(phone, { index }) {
    await changeShelf(phone, phone.ownActivityId, index);
    phone.expected.shelfStatus = phone.client.select(
      selectShelfStatus,
      phone.childId,
      phone.ownActivityId,
    );
  },

  changeSharedShelfItem: (phone, { index }) =>
    changeShelf(phone, phone.sharedActivityId, index),

  async reverseShelf({ client, childId }) {
    const activityIds = client
      .select(state.selectShelfItems, childId)
      .map(item => item.activityId);
    await client.dispatch(state.reorderShelf(childId, activityIds.reverse()));
  },

  async appendToReflection({ client, childId, expected }, { text }) {
    const baseText =
      client.select(state.selectReflection, childId, WEEK_START)?.text ?? '';
    if (!baseText.includes(text)) {
      await client.dispatch(
        state.saveReflection({
          childId,
          weekStart: WEEK_START,
          baseText,
          text: `${baseText} ${text}`,
        }),
      );
    }
    expected.reflectionWords.push(text);
  },
};

module.exports = { USER_ACTIONS, selectShelfStatus };
