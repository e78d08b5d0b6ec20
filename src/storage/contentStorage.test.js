import { createMemoryStorage } from '../testing/deviceDoubles';
import { buildActivity } from '../testing/records';
import { createStorage } from '.';

const CATALOG = {
  etag: 'first',
  lists: {
    activities: Array.from({ length: 190 }, (_, index) =>
      buildActivity({ id: `activity-${index}` }),
    ),
    exercises: [],
  },
};

const openCatalog = keyValueStorage =>
  createStorage({ keyValueStorage }).openContent('catalog');

it('reads back a catalog of several chunks in order', async () => {
  const catalogStorage = openCatalog(createMemoryStorage());
  await catalogStorage.writeContent(CATALOG);
  expect(await catalogStorage.readContent()).toEqual(CATALOG);
});

it('reports no catalog after an interrupted write', async () => {
  const keyValueStorage = createMemoryStorage();
  const catalogStorage = openCatalog(keyValueStorage);
  await catalogStorage.writeContent(CATALOG);
  jest
    .spyOn(keyValueStorage, 'multiSet')
    .mockRejectedValueOnce(new Error('Disk full'));
  await expect(
    catalogStorage.writeContent({ ...CATALOG, etag: 'second' }),
  ).rejects.toThrow();
  expect(await catalogStorage.readContent()).toBeNull();
});
