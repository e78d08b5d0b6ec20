import { getAgeMonths, suggestEnvironment } from './age';

it.each([
  ['2024-02-29', '2027-02-27', 35],
  ['2024-02-29', '2027-02-28', 36],
  ['2026-08-31', '2026-09-30', 1],
  ['2026-01-31', '2026-03-30', 1],
  ['2026-12-15', '2027-01-14', 0],
  ['2027-01-14', '2027-01-13', 0],
])(
  'counts a child born %s on %s as %i months',
  (birthDate, today, expected) => {
    expect(getAgeMonths(birthDate, today)).toBe(expected);
  },
);

it.each([
  ['2027-01-12', '0-3'],
  ['2027-01-13', '3-6'],
])(
  'on %s suggests %s for a third birthday on 2027-01-13',
  (today, expected) => {
    expect(suggestEnvironment('2024-01-13', today)).toBe(expected);
  },
);
