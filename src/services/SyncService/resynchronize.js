import { ENTITY_TYPES } from '../../config/entityTypes';
import { AppError } from '../../domain';
import { selectOperations, selectUser, selectUserId } from '../../state';
import { isAcknowledged, requeueOperation } from '../../state/operations';
import { changeQueue } from '../../state/thunks/changeQueue';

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

/** Resends what the restore may have undone, and lists the user's lost notes as "Not saved". */
function planRecovery(state, missingRecords) {
  const operations = selectOperations(state);
  const queuedIds = new Set(
    operations
      .filter(
        ({ type }) =>
          type === 'createObservation' || type === 'deleteObservation',
      )
      .map(({ payload }) => payload.id),
  );
  const added = missingRecords
    .filter(
      ({ entityType, record }) =>
        entityType === 'observation' &&
        record.authorId === selectUserId(state) &&
        !queuedIds.has(record.id),
    )
    .map(
      ({
        record: { id, childId, note, activityId, observedAt, utcOffsetMinutes },
      }) => ({
        type: 'createObservation',
        payload: {
          id,
          childId,
          note,
          activityId,
          observedAt,
          utcOffsetMinutes,
          photoState: 'none',
        },
        status: 'rejected',
        errorCode: 'missing_after_restore',
      }),
    );
  return {
    added,
    updated: operations.filter(isAcknowledged).map(requeueOperation),
  };
}

/**
 * Handles `cursor_expired`. Returns one page that turns the replica into the server's
 * state. The replica is untouched until then, so an interruption only repeats the work.
 */
export async function fetchReplacementPage({ api, session, store }, signal) {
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
  await store.dispatch(
    changeQueue(state => planRecovery(state, missingRecords)),
  );
  const deletions = missingRecords.map(change => ({ ...change, record: null }));
  return { ...page, changes: [...page.changes, ...deletions] };
}
