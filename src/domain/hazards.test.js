import { buildActivity } from '../testing/records';
import { getHazardWarnings } from './hazards';

const CHILD = { name: 'Mia', ageMonths: 50 };
const BABY = { name: 'Leo', ageMonths: 9 };

it.each(['small_parts', 'magnets'])(
  'names a sibling under three for %s',
  hazard => {
    expect(
      getHazardWarnings(buildActivity({ hazards: [hazard, 'water'] }), CHILD, [
        CHILD,
        BABY,
      ]),
    ).toEqual([{ type: 'youngChild', hazards: [hazard], childNames: ['Leo'] }]);
  },
);

it('stops warning about small parts at the third birthday', () => {
  const children = [CHILD, { ...BABY, ageMonths: 36 }];
  expect(
    getHazardWarnings(
      buildActivity({ hazards: ['small_parts'] }),
      CHILD,
      children,
    ),
  ).toEqual([]);
});

it.each([
  ['belowAgeWindow', { minAgeMonths: 51 }],
  ['aboveAgeWindow', { maxAgeMonths: 49 }],
])('reports %s for a hazardous activity', (type, ageWindow) => {
  expect(
    getHazardWarnings(
      buildActivity({ hazards: ['sharp'], ...ageWindow }),
      CHILD,
      [CHILD],
    ),
  ).toEqual([{ type, hazards: ['sharp'], childNames: ['Mia'] }]);
});

it('does not warn outside the age window of an activity without hazards', () => {
  expect(getHazardWarnings(buildActivity(), BABY, [BABY])).toEqual([]);
});
