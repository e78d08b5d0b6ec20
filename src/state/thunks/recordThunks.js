import { cleanText } from '../../domain';
import { getChangedFields } from '../../utils/getChangedFields';
import {
  selectAllGrowthRecords,
  selectAllScheduleEntries,
} from '../optimistic/records';
import { assertChildWritable, enqueueOperations } from './changeQueue';

/** Returns an id for a form to reuse, so that submitting twice creates one record. */
export const generateRecordId =
  () =>
  (_dispatch, _getState, { generateId }) =>
    generateId();

const findById = (records, id) => records.find(record => record.id === id);

const enqueueCreate = (type, selectRecords, fields) => async dispatch => {
  const payload = { ...fields, id: fields.id ?? dispatch(generateRecordId()) };
  await dispatch(
    enqueueOperations(state => {
      assertChildWritable(state, payload.childId);
      return findById(selectRecords(state), payload.id)
        ? {}
        : { added: [{ type, payload }] };
    }),
  );
  return payload.id;
};

/** Queues an update of those `fields` that differ from the record's, or a deletion without `fields`. */
const enqueueChange = (type, selectRecords, id, fields) =>
  enqueueOperations(state => {
    const record = findById(selectRecords(state), id);
    assertChildWritable(state, record?.childId);
    const changedFields = fields && getChangedFields(record, fields);
    if (changedFields && Object.keys(changedFields).length === 0) {
      return {};
    }
    const context = { childId: record?.childId };
    return { added: [{ type, payload: { ...changedFields, id }, context }] };
  });

export const createGrowthRecord = ({
  heightCm = null,
  weightKg = null,
  ...fields
}) =>
  enqueueCreate('createGrowthRecord', selectAllGrowthRecords, {
    ...fields,
    heightCm,
    weightKg,
  });

export const updateGrowthRecord = (id, fields) =>
  enqueueChange('updateGrowthRecord', selectAllGrowthRecords, id, fields);

export const deleteGrowthRecord = id =>
  enqueueChange('deleteGrowthRecord', selectAllGrowthRecords, id);

const cleanTitle = fields => ({
  ...fields,
  title: fields.title && cleanText(fields.title),
});

export const createScheduleEntry = fields =>
  enqueueCreate(
    'createScheduleEntry',
    selectAllScheduleEntries,
    cleanTitle(fields),
  );

export const updateScheduleEntry = (id, fields) =>
  enqueueChange(
    'updateScheduleEntry',
    selectAllScheduleEntries,
    id,
    cleanTitle(fields),
  );

export const deleteScheduleEntry = id =>
  enqueueChange('deleteScheduleEntry', selectAllScheduleEntries, id);
