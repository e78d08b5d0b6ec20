import {
  convertToAmounts,
  getAcceptedRange,
  parseMeasurement,
  validateMeasurement,
} from './units';

const parseKilograms = text =>
  parseMeasurement('weightKg', { kg: text }, 'metric');

test.each(['6,5', ' 6.5 ', '06.50'])('reads "%s" as 6.5', text => {
  expect(parseKilograms(text)).toBe(6.5);
});

test.each(['6,5,1', '6 5', '-6', '1e1', '.', 'six'])(
  'rejects "%s" as not a number',
  text => {
    expect(validateMeasurement('weightKg', parseKilograms(text))).toBe(
      'notANumber',
    );
  },
);

test('reads blank text as no value', () => {
  expect(parseKilograms('  ')).toBeNull();
});

test.each([
  ['weightKg', 6500],
  ['weightKg', 0],
  ['heightCm', 200],
  ['heightCm', 29.9],
])('rejects %s of %d as out of range', (measure, value) => {
  expect(validateMeasurement(measure, value)).toBe('outOfRange');
});

test.each([
  ['weightKg', { lb: '14', oz: '6' }, { lb: 14, oz: 6 }],
  ['weightKg', { lb: '7', oz: '6,2' }, { lb: 7, oz: 6.2 }],
  ['weightKg', { lb: '30.5', oz: '' }, { lb: 30, oz: 8 }],
  ['heightCm', { ft: '', in: '40.25' }, { ft: 3, in: 4.25 }],
])(
  'shows an imperial %s of %j without drift',
  (measure, textByUnit, expectedAmounts) => {
    const storedValue = parseMeasurement(measure, textByUnit, 'imperial');

    expect(convertToAmounts(measure, storedValue, 'imperial')).toEqual(
      expectedAmounts,
    );
  },
);

test.each([
  ['weightKg', 6.8, { lb: 15, oz: 0 }],
  ['heightCm', 121.9, { ft: 4, in: 0 }],
])(
  'carries a rounded %s of %d into the larger unit',
  (measure, value, expectedAmounts) => {
    expect(convertToAmounts(measure, value, 'imperial')).toEqual(
      expectedAmounts,
    );
  },
);

test('states an imperial range whose ends are accepted', () => {
  expect(getAcceptedRange('weightKg', 'imperial')).toEqual([
    { lb: 2, oz: 4 },
    { lb: 110, oz: 3 },
  ]);
});
