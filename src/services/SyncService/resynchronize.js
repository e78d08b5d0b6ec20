import { ENTITY_TYPES } from '../../config/entityTypes';
import { AppError } from '../../domain';
import { selectOperations, selectUser, selectUserId } from '../../state';
import { isAcknowledged, requeueOperation } from '../../state/operations';
import { changeQueue } from '../../state/thunks/changeQueue';
import { listLostChanges } from './lostChanges';

const getChangeKey = ({ entityType, entityId }) => `${entityType}:${entityId}`;

async function fetchAllChanges(api, signal) {
  const pages = [await api.getChanges(null, { signal })];
  while (pages.at(-1).hasMore) {
    pages.push(await api.getChanges(pages.at(-1).cursor, { signal }));
  }
  return { ...pages.at(-1), changes: pages.flatMap(page => page.changes) };
}

function listMissingRecords(replica, serverChanges) {
  const serverKeys = new Set(serverChanges.map(getChangeKey));
  return ENTITY_TYPES.flatMap(entityType =>
    Object.values(replica[entityType])
      .flat()
      .map(record => ({ entityType, entityId: record.id, record })),
  ).filter(change => !serverKeys.has(getChangeKey(change)));
}

/**
 * Resends the acknowledged operations, which the restore may have undone. Edits get new
 * idempotency keys: one acknowledged after the restore would otherwise be skipped as a
 * replay, and leave an earlier edit in effect.
 */
function planResending(state) {
  const acknowledged = selectOperations(state).filter(isAcknowledged);
  const isEdit = ({ type }) => type.startsWith('update');
  const edits = acknowledged.filter(isEdit);
  return {
    added: edits.map(({ type, payload, context, sequence }) => ({
      type,
      payload,
      context,
      sequence,
    })),
    updated: acknowledged
      .filter(operation => !isEdit(operation))
      .map(requeueOperation),
    removed: edits,
  };
}

async function offerLostChanges({ photos, store }, serverChanges) {
  const state = store.getState();
  const userId = selectUserId(state);
  const added = await listLostChanges({
    replica: state.replica,
    serverChanges,
    operations: selectOperations(state),
    userId,
    copyPhoto: photoRef => photos.importCachedPhoto(photoRef, userId),
  });
  await store.dispatch(changeQueue(() => ({ added })));
}

/**
 * Handles `cursor_expired`. Returns one page that turns the replica into the server's
 * state. The replica is untouched until then, so an interruption only repeats the work.
 */
export async function fetchReplacementPage(services, signal) {
  const { api, session, store } = services;
  const { familyId } = await api.getUser();
  if (familyId !== selectUser(store.getState()).familyId) {
    // Not awaited: a change of family waits for this loop to stop.
    session.refreshSession();
    throw new AppError(
      'not_a_member',
      'familyId was changed from another device.',
    );
  }
  const page = await fetchAllChanges(api, signal);
  const missingRecords = listMissingRecords(
    store.getState().replica,
    page.changes,
  );
  await store.dispatch(changeQueue(planResending));
  await offerLostChanges(services, page.changes);
  const deletions = missingRecords.map(change => ({ ...change, record: null }));
  return { ...page, changes: [...page.changes, ...deletions] };
}
