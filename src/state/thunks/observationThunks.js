import {
  cleanText,
  getAuthorWeekStart,
  getRecordTimestamp,
  getUtcOffsetMinutes,
} from '../../domain';
import { getChangedFields } from '../../utils/getChangedFields';
import { listUnsentUploads } from '../operations';
import { selectObservationWeeks } from '../optimistic/observations';
import { selectObservationById } from '../selectors/observationSelectors';
import { selectOperations } from '../selectors/queueSelectors';
import { findRecordInWeek } from '../weekPartitions';
import { assertChildWritable, enqueueOperations } from './changeQueue';
import { clearDraft } from './draftThunks';

// The API's limit. Any earlier upload has long finished.
const MAX_SUPERSEDED_KEY_COUNT = 20;

function getTimeFields(instant) {
  const date = new Date(instant);
  return {
    observedAt: date.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(date),
  };
}

/** `weekStart` lets the optimistic view find the observation without a scan. */
const getContext = observation =>
  observation
    ? {
        childId: observation.childId,
        weekStart: getAuthorWeekStart(observation),
      }
    : {};

// `observation` is null once another member has deleted it. The edit is still
// queued, so that its text reaches the "Not saved" list.
function planUpdate(
  id,
  observation,
  { childId, note, activityId, observedAt },
) {
  const hasNewTime =
    observedAt &&
    !(
      observation &&
      new Date(observedAt).getTime() === getRecordTimestamp(observation)
    );
  const changes = {
    ...getChangedFields(observation, {
      childId,
      activityId,
      note: note && cleanText(note),
    }),
    ...(hasNewTime && getTimeFields(observedAt)),
  };
  return Object.keys(changes).length > 0
    ? {
        added: [
          {
            type: 'updateObservation',
            payload: { id, ...changes },
            context: getContext(observation),
          },
        ],
      }
    : {};
}

function planCreate(state, payload, photoFileName) {
  const { id, childId, note, activityId } = payload;
  assertChildWritable(state, childId);
  const context = getContext(payload);
  const savedObservation = findRecordInWeek(
    selectObservationWeeks(state),
    id,
    context.weekStart,
  );
  if (savedObservation) {
    return planUpdate(id, savedObservation, { childId, note, activityId });
  }
  const added = [{ type: 'createObservation', payload }];
  if (photoFileName) {
    added.push({
      type: 'uploadPhoto',
      payload: { id, photoFileName },
      context,
    });
  }
  return { added };
}

/** Resolves with the id. Saving twice with one `fields.id` creates one observation. */
export const createObservation =
  (fields, { draftKey } = {}) =>
  async (dispatch, _getState, { generateId, getNow }) => {
    const payload = {
      id: fields.id ?? generateId(),
      childId: fields.childId,
      note: cleanText(fields.note),
      activityId: fields.activityId ?? null,
      photoState: fields.photoFileName ? 'pending' : 'none',
      ...getTimeFields(fields.observedAt ?? getNow()),
    };
    await dispatch(
      enqueueOperations(state =>
        planCreate(state, payload, fields.photoFileName),
      ),
    );
    if (draftKey) {
      await dispatch(clearDraft(draftKey));
    }
    return payload.id;
  };

export const updateObservation =
  (id, fields, { draftKey } = {}) =>
  async dispatch => {
    await dispatch(
      enqueueOperations(state => {
        const observation = selectObservationById(state, id);
        assertChildWritable(state, observation?.childId);
        assertChildWritable(state, fields.childId);
        return planUpdate(id, observation, fields);
      }),
    );
    if (draftKey) {
      await dispatch(clearDraft(draftKey));
    }
  };

/** Queues an operation that makes the observation's unsent photo obsolete. */
const supersedeUpload = (type, payload) =>
  enqueueOperations(state => {
    const observation = selectObservationById(state, payload.id);
    const unsentUploads = listUnsentUploads(
      selectOperations(state),
      payload.id,
    );
    assertChildWritable(state, observation?.childId);
    if (
      payload.photoFileName &&
      payload.photoFileName === observation?.photoFileName
    ) {
      return {};
    }
    // Aborting a request does not stop the server, so it is told which uploads to refuse.
    const supersededKeys = unsentUploads
      .flatMap(upload => [...(upload.payload.supersededKeys ?? []), upload.id])
      .slice(-MAX_SUPERSEDED_KEY_COUNT);
    return {
      added: [
        {
          type,
          payload: { ...payload, supersededKeys },
          context: getContext(observation),
        },
      ],
      removed: unsentUploads,
    };
  });

export const deleteObservation = id =>
  supersedeUpload('deleteObservation', { id });

export const attachPhoto = (id, photoFileName) =>
  supersedeUpload('uploadPhoto', { id, photoFileName });

export const removePhoto = id => supersedeUpload('deletePhoto', { id });
