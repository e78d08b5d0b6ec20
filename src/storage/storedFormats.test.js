import {
  createObservationsSelector,
  selectDraft,
  selectNotSavedItems,
  selectUnitSystem,
} from '../state';
import { createTestRuntime } from '../testing/createTestRuntime';
import format1 from './fixtures/format1.json';

// Each fixture holds the same data as one release stored it. Never edit a released fixture.
it.each([[1, format1]])(
  'opens everything stored in format %i',
  async (_version, rows) => {
    const { restart, select, services, setConnected, stop } =
      await createTestRuntime();
    setConnected(false);
    await stop();
    services.keyValueStorage.rows.clear();
    await services.keyValueStorage.multiSet(
      Object.entries(rows).map(([key, value]) => [key, JSON.stringify(value)]),
    );

    await restart();

    expect(select(createObservationsSelector())).toMatchObject([
      { note: 'Queued', photoFileName: 'pending-user-1-photo-1.jpg' },
      { note: 'Confirmed' },
    ]);
    expect(select(selectNotSavedItems)).toMatchObject([{ text: 'Not saved' }]);
    expect(select(selectDraft, 'new')).toMatchObject({ note: 'Draft' });
    expect(select(selectUnitSystem)).toBe('imperial');
  },
);
