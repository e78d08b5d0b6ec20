import { buildActivity } from '../testing/records';
import { searchActivities } from './catalog';

const ACTIVITIES = [
  buildActivity({
    id: 'pouring',
    title: 'Pouring water',
    materials: ['A child’s pitcher'],
  }),
  buildActivity({
    id: 'bowl',
    title: 'Papier-mâché bowl',
    area: 'art',
    materials: ['Water'],
    durationMinutes: 20,
    minAgeMonths: 60,
  }),
  buildActivity({
    id: 'mobile',
    title: 'A mobile',
    environment: '0-3',
    materials: [],
    minAgeMonths: 0,
    maxAgeMonths: 2,
  }),
];

it.each([
  [
    'everything for a blank query',
    { query: '  ' },
    ['pouring', 'bowl', 'mobile'],
  ],
  ['a term in titles and materials', { query: 'WATER' }, ['pouring', 'bowl']],
  ['a title typed without accents', { query: 'mache' }, ['bowl']],
  ['a curly apostrophe typed straight', { query: "child's" }, ['pouring']],
  ['all terms in any order', { query: 'pitcher pouring' }, ['pouring']],
  ['one environment', { environment: '0-3' }, ['mobile']],
  ['one area', { area: 'art' }, ['bowl']],
  ['10 minutes or less', { maxDurationMinutes: 10 }, ['pouring', 'mobile']],
  [
    "what fits a child's age",
    { child: { environment: '3-6', ageMonths: 48 } },
    ['pouring'],
  ],
])('finds %s', (_description, filter, expectedIds) => {
  expect(
    searchActivities(ACTIVITIES, filter).map(activity => activity.id),
  ).toEqual(expectedIds);
});
