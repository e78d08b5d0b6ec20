import {
  markAllInboxItemsRead,
  markInboxItemRead,
  selectInboxItems,
  selectOperations,
  selectUnreadCount,
  synchronize,
} from '..';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { buildInboxItem } from '../../testing/records';

const RECORDS = {
  inboxItem: [
    buildInboxItem({ id: 'old', createdAt: '2026-12-01T12:00:00Z' }),
    buildInboxItem({ id: 'new' }),
  ],
};

it('marks one item read while offline', async () => {
  const { dispatch, select, setConnected } = await createTestRuntime({
    records: RECORDS,
  });
  setConnected(false);
  await dispatch(markInboxItemRead('old'));
  expect(select(selectInboxItems)).toMatchObject([
    { id: 'new', read: false },
    { id: 'old', read: true },
  ]);
});

it('clears the unread count while offline', async () => {
  const { dispatch, select, setConnected } = await createTestRuntime({
    records: RECORDS,
  });
  setConnected(false);
  expect(select(selectUnreadCount)).toBe(2);
  await dispatch(markAllInboxItemsRead());
  expect(select(selectUnreadCount)).toBe(0);
});

it('drops the read mark of an item that no longer exists', async () => {
  const { dispatch, select } = await createTestRuntime();
  await dispatch(markInboxItemRead('replaced-reminder'));
  await dispatch(synchronize());
  expect(select(selectOperations)).toEqual([]);
});
