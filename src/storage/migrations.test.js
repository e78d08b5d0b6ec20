import { createMemoryStorage } from '../testing/deviceDoubles';
import { createJsonStorage } from './jsonStorage';
import { migrateStorage } from './migrations';

const appendStep = step => async storage =>
  storage.writeRow('steps', [...(await storage.readRow('steps')), step]);
const MIGRATIONS = [appendStep('1 to 2'), appendStep('2 to 3')];

async function createStorageAtVersion(version) {
  const storage = createJsonStorage(createMemoryStorage(), 'test:');
  await storage.writeRows([
    ['formatVersion', version],
    ['steps', []],
  ]);
  return storage;
}

it.each([
  [null, []],
  [1, ['1 to 2', '2 to 3']],
  [2, ['2 to 3']],
  [3, []],
])('from stored version %s runs %j', async (version, expectedSteps) => {
  const storage = await createStorageAtVersion(version);
  await migrateStorage(storage, MIGRATIONS);
  expect(await storage.readAllRows()).toEqual({
    formatVersion: 3,
    steps: expectedSteps,
  });
});

it('resumes at the migration that failed', async () => {
  const storage = await createStorageAtVersion(1);
  await expect(
    migrateStorage(storage, [
      MIGRATIONS[0],
      () => Promise.reject(new Error('Disk full')),
    ]),
  ).rejects.toThrow();
  await migrateStorage(storage, MIGRATIONS);
  expect(await storage.readRow('steps')).toEqual(['1 to 2', '2 to 3']);
});

it('refuses a format written by a newer release', async () => {
  await expect(
    migrateStorage(await createStorageAtVersion(4), MIGRATIONS),
  ).rejects.toThrow('formatVersion 4');
});
