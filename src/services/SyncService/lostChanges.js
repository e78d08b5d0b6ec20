// Compares the replica with a restored server. The result is offered under "Not saved"
// and never sent unasked, because the difference can also mean that this phone is behind.
import { listReflectionSaves } from '../../state/operations';

const NOT_SAVED = { status: 'rejected', errorCode: 'missing_after_restore' };

/** In the order of recovery: a child must exist before its records. */
const RECOVERABLE_TYPES = {
  child: {
    createType: 'createChild',
    fieldNames: [
      'name',
      'birthDate',
      'environment',
      'schoolStart',
      'schoolEnd',
      'schoolWeekdays',
    ],
  },
  observation: {
    createType: 'createObservation',
    updateType: 'updateObservation',
    fieldNames: [
      'childId',
      'note',
      'activityId',
      'observedAt',
      'utcOffsetMinutes',
    ],
    initialFields: { photoState: 'none' },
  },
  growthRecord: {
    createType: 'createGrowthRecord',
    updateType: 'updateGrowthRecord',
    fieldNames: ['childId', 'date', 'heightCm', 'weightKg'],
  },
  scheduleEntry: {
    createType: 'createScheduleEntry',
    updateType: 'updateScheduleEntry',
    fieldNames: ['childId', 'weekday', 'start', 'end', 'title'],
  },
};

const pickFields = (record, fieldNames) =>
  Object.fromEntries(fieldNames.map(name => [name, record[name]]));

const listRecords = (replica, entityType) =>
  Object.values(replica[entityType]).flat();

function planRecordRecovery(entityType, record, serverRecord, queued) {
  const { createType, updateType, fieldNames, initialFields } =
    RECOVERABLE_TYPES[entityType];
  if (!serverRecord) {
    const payload = {
      ...pickFields(record, ['id', ...fieldNames]),
      ...initialFields,
    };
    return queued.some(({ type }) => type === createType)
      ? []
      : [{ type: createType, payload, ...NOT_SAVED }];
  }
  const lostFieldNames = fieldNames.filter(
    name =>
      record[name] !== serverRecord[name] &&
      !queued.some(({ payload }) => name in payload),
  );
  if (!updateType || lostFieldNames.length === 0) {
    return [];
  }
  const payload = pickFields(record, ['id', ...lostFieldNames]);
  const context = { childId: record.childId };
  return [{ type: updateType, payload, context, ...NOT_SAVED }];
}

async function planPhotoRecovery(record, serverRecord, queued, copyPhoto) {
  const isLost =
    record.photoRef &&
    record.photoRef !== serverRecord?.photoRef &&
    !queued.some(
      ({ type }) => type === 'uploadPhoto' || type === 'deletePhoto',
    );
  const photoFileName = isLost && (await copyPhoto(record.photoRef));
  if (!photoFileName) {
    return [];
  }
  const upload = {
    type: 'uploadPhoto',
    payload: { id: record.id, photoFileName },
    context: { childId: record.childId },
  };
  // The upload of a lost note waits for that note's Retry.
  return [serverRecord ? { ...upload, ...NOT_SAVED } : upload];
}

function planReflectionRecovery(
  { childId, weekStart, text },
  serverReflections,
  operations,
) {
  const serverText = serverReflections.find(
    reflection =>
      reflection.childId === childId && reflection.weekStart === weekStart,
  )?.text;
  const queuedTexts = listReflectionSaves(operations, {
    childId,
    weekStart,
  }).map(save => save.payload.text);
  if (
    [serverText ?? '', ...queuedTexts].some(keptText => keptText.includes(text))
  ) {
    return [];
  }
  return {
    type: 'saveReflection',
    payload: { childId, weekStart, text, baseVersion: 0 },
    ...NOT_SAVED,
    ...(serverText !== undefined && { errorCode: 'reflection_conflict' }),
  };
}

const isRecordDeletion = ({ type }) =>
  type.startsWith('delete') && type !== 'deletePhoto';

/**
 * Resolves with the operations that would return to the server what `replica` has and
 * `serverChanges` lack, except what `operations` already cover. Only its author can
 * write a note, so other members' notes are left to their phones.
 * `copyPhoto(photoRef)` resolves with the name of a pending file, or with null.
 */
export async function listLostChanges({
  replica,
  serverChanges,
  operations,
  userId,
  copyPhoto,
}) {
  const listServerRecords = entityType =>
    serverChanges
      .filter(change => change.entityType === entityType && change.record)
      .map(change => change.record);
  const lostChanges = [];
  for (const entityType of Object.keys(RECOVERABLE_TYPES)) {
    const serverRecordsById = new Map(
      listServerRecords(entityType).map(record => [record.id, record]),
    );
    const records = listRecords(replica, entityType).filter(
      record => entityType !== 'observation' || record.authorId === userId,
    );
    for (const record of records) {
      const serverRecord = serverRecordsById.get(record.id);
      const queued = operations.filter(
        ({ payload }) => payload.id === record.id,
      );
      if (!queued.some(isRecordDeletion)) {
        lostChanges.push(
          ...planRecordRecovery(entityType, record, serverRecord, queued),
          ...(await planPhotoRecovery(record, serverRecord, queued, copyPhoto)),
        );
      }
    }
  }
  const serverReflections = listServerRecords('weeklyReflection');
  return lostChanges.concat(
    listRecords(replica, 'weeklyReflection').flatMap(reflection =>
      planReflectionRecovery(reflection, serverReflections, operations),
    ),
  );
}

// The last two are the answers to a Retry that another phone's has preceded.
const RECOVERY_ERROR_CODES = [
  NOT_SAVED.errorCode,
  'duplicate_id',
  'reflection_conflict',
];
const UNCOMPARED_FIELD_NAMES = ['photoState', 'baseVersion'];

const matchesPayload = (record, payload) =>
  Object.entries(payload).every(
    ([name, value]) =>
      UNCOMPARED_FIELD_NAMES.includes(name) ||
      JSON.stringify(record[name]) === JSON.stringify(value),
  );

/** Returns the lost changes that pulled `changes` show another phone has sent again. */
export const listRecoveredChanges = (operations, changes) =>
  operations.filter(
    ({ errorCode, payload }) =>
      RECOVERY_ERROR_CODES.includes(errorCode) &&
      changes.some(({ record }) => record && matchesPayload(record, payload)),
  );
