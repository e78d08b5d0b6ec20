import {
  resolveReflectionConflict,
  saveReflection,
  selectNotSavedItems,
  selectReflectionConflict,
  synchronize,
} from '..';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { CHILD_ID, buildReflection } from '../../testing/records';

const WEEK_START = '2027-01-11';
const SAVE_ROUTE = 'PUT /children/:id/reflections/:weekStart';

const saveText = (text, baseText = '') =>
  saveReflection({ childId: CHILD_ID, weekStart: WEEK_START, text, baseText });

const getConflict = runtime =>
  runtime.select(selectReflectionConflict, CHILD_ID, WEEK_START);

async function createConflict() {
  const runtime = await createTestRuntime();
  runtime.setConnected(false);
  await runtime.dispatch(saveText('Mine'));
  runtime.server.putRecord(
    'weeklyReflection',
    buildReflection({ text: 'Theirs' }),
  );
  runtime.setConnected(true);
  await runtime.dispatch(synchronize());
  return runtime;
}

/** Leaves one save with an unknown outcome, and a second one behind it. */
async function queueBehindSentSave({ dispatch, server }) {
  const restoreRoute = server.reject(SAVE_ROUTE, 503, 'service_unavailable');
  await dispatch(saveText('One'));
  await dispatch(synchronize());
  await dispatch(saveText('One two', 'One'));
  await dispatch(synchronize());
  restoreRoute();
}

it('coalesces unsent saves into one request', async () => {
  const { dispatch, server, setConnected } = await createTestRuntime();
  setConnected(false);
  await dispatch(saveText('One'));
  await dispatch(saveText('One two', 'One'));
  setConnected(true);
  await dispatch(synchronize());
  expect(server.listRequests(SAVE_ROUTE).map(({ body }) => body)).toEqual([
    { text: 'One two', baseVersion: 0 },
  ]);
});

it('bases a save on the sent save before it', async () => {
  const runtime = await createTestRuntime();
  await queueBehindSentSave(runtime);
  await runtime.dispatch(synchronize());
  expect(runtime.server.listRecords('weeklyReflection')).toMatchObject([
    { text: 'One two', version: 2 },
  ]);
});

it("does not let a following save overwrite another member's text", async () => {
  const runtime = await createTestRuntime();
  await queueBehindSentSave(runtime);
  runtime.server.putRecord(
    'weeklyReflection',
    buildReflection({ text: 'Theirs' }),
  );
  await runtime.dispatch(synchronize());
  expect(getConflict(runtime)).toMatchObject({
    localText: 'One two',
    remoteText: 'Theirs',
  });
});

it('keeps both texts when two members edit offline', async () => {
  expect(getConflict(await createConflict())).toMatchObject({
    localText: 'Mine',
    remoteText: 'Theirs',
  });
});

it('keeps both texts when the other text arrives during editing', async () => {
  const runtime = await createTestRuntime({
    records: { weeklyReflection: [buildReflection({ text: 'Theirs' })] },
  });
  await runtime.dispatch(saveText('Mine', ''));
  await runtime.dispatch(synchronize());
  expect(getConflict(runtime)).toMatchObject({
    localText: 'Mine',
    remoteText: 'Theirs',
  });
});

it('keeps one conflict when editing continues', async () => {
  const { dispatch, select } = await createConflict();
  await dispatch(saveText('Mine, longer', 'Mine'));
  expect(select(selectNotSavedItems)).toMatchObject([{ text: 'Mine, longer' }]);
});

it('replaces the conflict with the combined text', async () => {
  const runtime = await createConflict();
  await runtime.dispatch(
    resolveReflectionConflict(getConflict(runtime), 'Theirs and mine'),
  );
  await runtime.dispatch(synchronize());
  expect(getConflict(runtime)).toBeNull();
  expect(runtime.server.listRecords('weeklyReflection')).toMatchObject([
    { text: 'Theirs and mine' },
  ]);
});
