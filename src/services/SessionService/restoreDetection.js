// Restoring a backup erases the sessions and memberships created since. To the app that
// looks like a revocation or a removal, but the replica now holds the only copy of notes.
import { getRecordTimestamp } from '../../domain';

// At 500 characters a note, this keeps the removal notice's row under 500 KB.
const MAX_LISTED_NOTE_COUNT = 200;

/** Tests whether the server was restored after the last pull. Also true if it cannot be asked. */
export async function mayPredateRestore({ api, storage }, user) {
  const cursor = await storage.openReplica(user).readStoredCursor();
  if (!cursor) {
    return false;
  }
  try {
    return !(await api.getEpochStatus(cursor)).isCurrent;
  } catch (error) {
    return error.isRetryable;
  }
}

/** Reads the texts of the user's latest notes from the stored replica, oldest first. */
export async function readOwnNoteTexts({ storage }, user) {
  const replica = storage.openReplica(user);
  const { changes } = await replica.readRecentRecords();
  while (replica.hasUnreadRecords()) {
    changes.push(...(await replica.readOlderRecords()));
  }
  return changes
    .filter(
      ({ entityType, record }) =>
        entityType === 'observation' && record.authorId === user.id,
    )
    .map(({ record }) => record)
    .sort(
      (first, second) => getRecordTimestamp(first) - getRecordTimestamp(second),
    )
    .slice(-MAX_LISTED_NOTE_COUNT)
    .map(({ note }) => note);
}
