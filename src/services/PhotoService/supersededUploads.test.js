import {
  attachPhoto,
  importPhoto,
  removePhoto,
  synchronize,
} from '../../state';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { buildObservation } from '../../testing/records';
import { flushPromises } from '../../testing/sessionScenarios';

const UPLOAD_ROUTE = 'POST /observations/:id/photo';
const NOTE = buildObservation();

it('names every abandoned upload when a photo is removed', async () => {
  const { dispatch, server } = await createTestRuntime({
    records: { observation: [NOTE] },
  });
  server.respond(UPLOAD_ROUTE, () => new Promise(() => {}));
  for (const uri of ['file:///first.jpg', 'file:///second.jpg']) {
    await dispatch(attachPhoto(NOTE.id, await dispatch(importPhoto(uri))));
    await flushPromises();
  }

  await dispatch(removePhoto(NOTE.id));
  await dispatch(synchronize());

  const [first, second] = server
    .listRequests(UPLOAD_ROUTE)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(server.listRequests('DELETE /observations/:id/photo')).toMatchObject([
    { query: { supersededKeys: [first, second] } },
  ]);
});
