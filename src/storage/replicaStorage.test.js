import { createMemoryStorage } from '../testing/deviceDoubles';
import {
  buildChild,
  buildObservation,
  buildReflection,
  buildUser,
} from '../testing/records';
import { createStorage } from '.';

const buildChange = (entityType, record) => ({
  entityType,
  entityId: record.id,
  record,
});

const buildNoteChanges = count =>
  Array.from({ length: count }, (_, index) =>
    buildChange('observation', buildObservation({ id: `note-${index}` })),
  );

const openReplica = (keyValueStorage, user = buildUser()) =>
  createStorage({ keyValueStorage }).openReplica(user);

async function writePage(replica, changes, cursor) {
  await replica.writeChanges(changes);
  await replica.writeCursor({ cursor, hasMore: false });
}

async function createStoredReplica(changes) {
  const keyValueStorage = createMemoryStorage();
  const replica = openReplica(keyValueStorage);
  await writePage(replica, changes, 'first');
  return { keyValueStorage, replica };
}

async function readAllRecords(replica) {
  const { changes } = await replica.readRecentRecords();
  while (replica.hasUnreadRecords()) {
    changes.push(...(await replica.readOlderRecords()));
  }
  return changes.map(change => change.record);
}

it('reads back 20,000 notes', async () => {
  const { keyValueStorage } = await createStoredReplica(
    buildNoteChanges(20000),
  );
  const records = await readAllRecords(openReplica(keyValueStorage));
  expect(new Set(records.map(record => record.id)).size).toBe(20000);
});

it('keeps every row under 500 KB with the largest possible records', async () => {
  const text = '\u0001'.repeat(1000);
  const { keyValueStorage } = await createStoredReplica(
    Array.from({ length: 300 }, () =>
      buildChange('weeklyReflection', buildReflection({ text })),
    ),
  );
  const rowSizes = Array.from(keyValueStorage.rows.values(), row =>
    Buffer.byteLength(row),
  );
  expect(Math.max(...rowSizes)).toBeLessThan(500 * 1000);
});

it('writes about as many bytes for a new note at 20,000 notes as at 200', async () => {
  async function countWrittenBytes(noteCount) {
    const { keyValueStorage, replica } = await createStoredReplica(
      buildNoteChanges(noteCount),
    );
    const multiSet = jest.spyOn(keyValueStorage, 'multiSet');
    await writePage(
      replica,
      [buildChange('observation', buildObservation({ id: 'new' }))],
      'second',
    );
    return JSON.stringify(multiSet.mock.calls).length;
  }
  expect(
    (await countWrittenBytes(20000)) / (await countWrittenBytes(200)),
  ).toBeLessThan(1.25);
});

it('reads only 200 of 20,000 notes before Today', async () => {
  const { keyValueStorage } = await createStoredReplica(
    buildNoteChanges(20000),
  );
  expect(
    (await openReplica(keyValueStorage).readRecentRecords()).changes,
  ).toHaveLength(200);
});

it('reads the first and the latest notes that arrived before Today', async () => {
  const { keyValueStorage } = await createStoredReplica(buildNoteChanges(1000));
  const { changes } = await openReplica(keyValueStorage).readRecentRecords();
  expect(changes.map(({ record }) => record.id)).toEqual(
    expect.arrayContaining(['note-0', 'note-999']),
  );
});

it('replaces an edited record instead of adding a copy', async () => {
  const { keyValueStorage, replica } = await createStoredReplica(
    buildNoteChanges(120),
  );
  const editedNote = buildObservation({ id: 'note-3', note: 'Edited.' });
  await writePage(replica, [buildChange('observation', editedNote)], 'second');
  const records = await readAllRecords(openReplica(keyValueStorage));
  expect(records.filter(record => record.id === 'note-3')).toEqual([
    editedNote,
  ]);
});

it('removes a deleted record', async () => {
  const [change] = buildNoteChanges(1);
  const { keyValueStorage, replica } = await createStoredReplica([change]);
  await writePage(replica, [{ ...change, record: null }], 'second');
  expect(await readAllRecords(openReplica(keyValueStorage))).toEqual([]);
});

it.each([{ id: 'user-2' }, { familyId: 'family-2' }])(
  'shows no records to %j',
  async overrides => {
    const { keyValueStorage } = await createStoredReplica([
      buildChange('child', buildChild()),
    ]);
    expect(
      await readAllRecords(openReplica(keyValueStorage, buildUser(overrides))),
    ).toEqual([]);
  },
);
