import { buildObservation } from '../testing/records';
import {
  applyWeekChanges,
  createWeekFilter,
  listNewestRecords,
} from './weekPartitions';

const buildChange = date => ({
  record: buildObservation({ observedAt: `${date}T12:00:00Z` }),
});

const WEEKS = applyWeekChanges(
  {},
  ['2026-12-01', '2027-01-12', '2026-12-15'].map(buildChange),
);

it('filters only the changed week again after a save', () => {
  const predicate = jest.fn(() => true);
  const filterWeek = createWeekFilter(predicate);
  listNewestRecords(WEEKS, Infinity, filterWeek);
  predicate.mockClear();
  listNewestRecords(
    applyWeekChanges(WEEKS, [buildChange('2027-01-13')]),
    Infinity,
    filterWeek,
  );
  expect(predicate).toHaveBeenCalledTimes(2);
});

it('orders by instant, whatever the notation of the time', () => {
  const records = [
    '2027-01-12T10:00:00.5Z',
    '2027-01-12T10:00:00Z',
    '2027-01-12T11:00:00+02:00',
  ].map(observedAt => buildObservation({ observedAt }));
  const weeks = applyWeekChanges(
    {},
    records.map(record => ({ record })).reverse(),
  );
  expect(listNewestRecords(weeks, Infinity)).toEqual(records);
});

it.each([
  ['newest', '2027-01-17', 0],
  ['backdated', '2027-01-13', 1],
  ['oldest', '2027-01-11', 2],
])('inserts the %s record of a week in order', (_name, date, expectedIndex) => {
  const weeks = applyWeekChanges(WEEKS, [buildChange('2027-01-15')]);
  const change = buildChange(date);
  const week = applyWeekChanges(weeks, [change])['2027-01-11'];
  expect(week.indexOf(change.record)).toBe(expectedIndex);
});
