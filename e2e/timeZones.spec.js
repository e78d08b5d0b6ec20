// Runs here because Jest cannot change the time zone of its own process.
const { expect, test } = require('@playwright/test');

const {
  formatLocalDate,
  getAuthorDate,
  getAuthorWeekStart,
  getWeekDates,
  parseLocalDate,
} = require('../src/domain');

// Santiago skips midnight when its clocks change, on 2027-09-05.
const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'America/Santiago',
  'Pacific/Auckland',
];
const ORIGINAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

test.afterEach(() => {
  process.env.TZ = ORIGINAL_TIME_ZONE;
});

for (const timeZone of TIME_ZONES) {
  test.describe(`on a phone in ${timeZone}`, () => {
    test.beforeEach(() => {
      process.env.TZ = timeZone;
      expect(new Date().getTimezoneOffset()).not.toBe(0);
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
      const sundays = ['2027-03-08', '2027-08-30', '2027-09-20'].map(
        weekStart => getWeekDates(weekStart).at(-1),
      );
      expect(sundays).toEqual(['2027-03-14', '2027-09-05', '2027-09-26']);
    });
  });
}
