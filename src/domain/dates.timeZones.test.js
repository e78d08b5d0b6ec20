import { setTimeZone } from '../testing/timeZone';
import {
  formatLocalDate,
  getAuthorDate,
  getAuthorWeekStart,
  getWeekDates,
  parseLocalDate,
} from './dates';

// Santiago skips midnight when its clocks change, on 2027-09-05.
const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'America/Santiago',
  'Pacific/Auckland',
];

describe.each(TIME_ZONES)('on a phone in %s', timeZone => {
  beforeEach(() => {
    setTimeZone(timeZone);
    expect(new Date(2027, 0, 1).getTimezoneOffset()).not.toBe(0);
  });

  test('a birth date picked at 21:00 keeps its day', () => {
    expect(formatLocalDate(new Date(2022, 8, 1, 21))).toBe('2022-09-01');
  });

  test('a birth date that is opened and saved again is unchanged', () => {
    expect(formatLocalDate(parseLocalDate('2022-09-01'))).toBe('2022-09-01');
  });

  test('a note from Sunday night in Los Angeles is on that Sunday', () => {
    const note = {
      observedAt: '2027-01-10T22:30:00-08:00',
      utcOffsetMinutes: -480,
    };
    expect([getAuthorDate(note), getAuthorWeekStart(note)]).toEqual([
      '2027-01-10',
      '2027-01-04',
    ]);
  });

  test('a week with a clock change ends on its Sunday', () => {
    const sundays = ['2027-03-08', '2027-08-30', '2027-09-20'].map(weekStart =>
      getWeekDates(weekStart).at(-1),
    );
    expect(sundays).toEqual(['2027-03-14', '2027-09-05', '2027-09-26']);
  });
});
