import { cleanText } from '../../domain';
import {
  selectAllGrowthRecords,
  selectAllScheduleEntries,
} from '../optimistic/records';
import {
  assertChildWritable,
  enqueueOperations,
  getChangedFields,
} from './changeQueue';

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

/** `getFields(record)` returns the payload without its id, or null to queue nothing. */
const enqueueChange = (type, selectRecords, id, getFields = () => ({})) =>
  enqueueOperations(state => {
    const record = findById(selectRecords(state), id);
    assertChildWritable(state, record?.childId);
    const fields = getFields(record);
    return fields
      ? {
          added: [
            {
              type,
              payload: { ...fields, id },
              context: { childId: record?.childId },
            },
          ],
        }
      : {};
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
  enqueueChange('updateGrowthRecord', selectAllGrowthRecords, id, record =>
    getChangedFields(record, fields),
  );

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
  enqueueChange('updateScheduleEntry', selectAllScheduleEntries, id, entry =>
    getChangedFields(entry, cleanTitle(fields)),
  );

export const deleteScheduleEntry = id =>
  enqueueChange('deleteScheduleEntry', selectAllScheduleEntries, id);
