import fc from 'fast-check';

import {
  addDays,
  getAuthorDate,
  getAuthorTime,
  getAuthorWeekStart,
  getWeekDates,
  getWeekStart,
  getWeekday,
} from './dates';

const SUNDAY_NIGHT_NOTE = {
  observedAt: '2027-01-11T06:30:00Z',
  utcOffsetMinutes: -480,
};

describe("an author's local time", () => {
  it('puts a late Sunday note on Sunday', () => {
    expect(getAuthorDate(SUNDAY_NIGHT_NOTE)).toBe('2027-01-10');
  });

  it('puts a late Sunday note in the week that is ending', () => {
    expect(getAuthorWeekStart(SUNDAY_NIGHT_NOTE)).toBe('2027-01-04');
  });

  it("shows the time on the author's clock", () => {
    expect(getAuthorTime(SUNDAY_NIGHT_NOTE)).toBe('22:30');
  });

  it('puts early January in a week that starts in December', () => {
    expect(
      getAuthorWeekStart({
        observedAt: '2027-01-03T23:30:00-06:00',
        utcOffsetMinutes: -360,
      }),
    ).toBe('2026-12-28');
  });

  it('puts an early Monday shelf event east of UTC in the new week', () => {
    expect(
      getAuthorWeekStart({
        occurredAt: '2027-01-10T12:00:00Z',
        utcOffsetMinutes: 780,
      }),
    ).toBe('2027-01-11');
  });
});

it('puts every date in a week that runs from Monday to Sunday', () => {
  fc.assert(
    fc.property(fc.nat(4000), dayCount => {
      const date = addDays('2020-01-01', dayCount);
      const weekDates = getWeekDates(getWeekStart(date));
      expect(weekDates).toContain(date);
      expect(weekDates.map(weekDate => new Date(weekDate).getUTCDay())).toEqual(
        [1, 2, 3, 4, 5, 6, 0],
      );
    }),
    { seed: 1 },
  );
});

it('numbers Sunday 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});
