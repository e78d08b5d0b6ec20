import {
  createGrowthRecord,
  createScheduleEntry,
  deleteGrowthRecord,
  deleteScheduleEntry,
  selectGrowthRecords,
  selectScheduleEntries,
  synchronize,
  updateGrowthRecord,
  updateScheduleEntry,
} from '..';
import { createTestRuntime } from '../../testing/createTestRuntime';
import {
  CHILD_ID,
  buildGrowthRecord,
  buildScheduleEntry,
} from '../../testing/records';

describe.each([
  {
    entityType: 'growthRecord',
    storedRecord: buildGrowthRecord(),
    newFields: { childId: CHILD_ID, date: '2027-01-12', weightKg: 16.5 },
    changes: { heightCm: 103 },
    thunks: {
      createRecord: createGrowthRecord,
      updateRecord: updateGrowthRecord,
      deleteRecord: deleteGrowthRecord,
    },
    selectRecords: selectGrowthRecords,
  },
  {
    entityType: 'scheduleEntry',
    storedRecord: buildScheduleEntry(),
    newFields: {
      childId: CHILD_ID,
      weekday: 3,
      start: '09:00',
      end: '10:00',
      title: 'Library',
    },
    changes: { title: 'Park' },
    thunks: {
      createRecord: createScheduleEntry,
      updateRecord: updateScheduleEntry,
      deleteRecord: deleteScheduleEntry,
    },
    selectRecords: selectScheduleEntries,
  },
])(
  '$entityType',
  ({ entityType, storedRecord, newFields, changes, thunks, selectRecords }) => {
    async function createOfflineRuntime() {
      const runtime = await createTestRuntime({
        records: { [entityType]: [storedRecord] },
      });
      runtime.setConnected(false);
      return runtime;
    }

    it('lists a new record in order while offline', async () => {
      const { dispatch, select } = await createOfflineRuntime();
      await dispatch(thunks.createRecord(newFields));
      expect(select(selectRecords, CHILD_ID)).toMatchObject([
        { ...newFields, isPending: true },
        storedRecord,
      ]);
    });

    it('shows an edit while offline', async () => {
      const { dispatch, select } = await createOfflineRuntime();
      await dispatch(thunks.updateRecord(storedRecord.id, changes));
      expect(select(selectRecords, CHILD_ID)).toMatchObject([
        { ...storedRecord, ...changes },
      ]);
    });

    it('hides a deleted record while offline', async () => {
      const { dispatch, select } = await createOfflineRuntime();
      await dispatch(thunks.deleteRecord(storedRecord.id));
      expect(select(selectRecords, CHILD_ID)).toEqual([]);
    });

    it('sends only the changed fields', async () => {
      const { dispatch, server, setConnected } = await createOfflineRuntime();
      await dispatch(
        thunks.updateRecord(storedRecord.id, { ...storedRecord, ...changes }),
      );
      setConnected(true);
      await dispatch(synchronize());
      expect(
        server.listRequests('PATCH /:collection/:id').map(({ body }) => body),
      ).toEqual([changes]);
    });
  },
);
