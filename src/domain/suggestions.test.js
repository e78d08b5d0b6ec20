import {
  ACTIVITY_ID,
  TEST_NOW,
  buildActivity,
  buildObservation,
  buildReadinessMark,
  buildShelfItem,
} from '../testing/records';
import { getRecentAreas, getSuggestions } from './suggestions';

const DAY_MS = 24 * 60 * 60 * 1000;

const listSuggestions = ({
  activities = [buildActivity()],
  observations = [],
  ...overrides
}) =>
  getSuggestions({
    activities,
    child: { environment: '3-6', ageMonths: 50 },
    readinessMarks: [],
    shelfItems: [],
    recentAreas: getRecentAreas(activities, observations, TEST_NOW),
    ...overrides,
  });

const buildPastObservation = (ageMs, activityId = ACTIVITY_ID) =>
  buildObservation({
    activityId,
    observedAt: new Date(TEST_NOW - ageMs).toISOString(),
  });

describe('score', () => {
  it.each([
    ['no prerequisites', 1, 'age', {}],
    ['a mark of ready', 4, 'ready', { readinessMarks: [buildReadinessMark()] }],
    [
      'a mark of unsure',
      2,
      'unsure',
      { readinessMarks: [buildReadinessMark({ value: 'unsure' })] },
    ],
    [
      'a note on the same area 14 days ago',
      3,
      'recentArea',
      {
        activities: [buildActivity(), buildActivity({ id: 'other' })],
        observations: [buildPastObservation(14 * DAY_MS, 'other')],
      },
    ],
    [
      'an older note',
      1,
      'age',
      { observations: [buildPastObservation(14 * DAY_MS + 1)] },
    ],
    [
      'finished prerequisites',
      1,
      'prerequisitesFinished',
      {
        activities: [buildActivity({ prerequisiteIds: ['first'] })],
        shelfItems: [
          buildShelfItem({ activityId: 'first', status: 'finished' }),
        ],
      },
    ],
    [
      'a prerequisite still on the shelf',
      0,
      'age',
      {
        activities: [buildActivity({ prerequisiteIds: ['first'] })],
        shelfItems: [buildShelfItem({ activityId: 'first' })],
      },
    ],
  ])(
    'with %s is %i, for the reason %s',
    (_description, score, reason, overrides) => {
      expect(listSuggestions(overrides)[0]).toMatchObject({
        activity: { id: ACTIVITY_ID },
        score,
        reason,
      });
    },
  );
});

it.each([
  [
    'marked not yet',
    { readinessMarks: [buildReadinessMark({ value: 'not_yet' })] },
  ],
  ['on the shelf', { shelfItems: [buildShelfItem()] }],
  ['finished', { shelfItems: [buildShelfItem({ status: 'finished' })] }],
  ['locked', { activities: [buildActivity({ isLocked: true })] }],
  [
    'outside the age window',
    { activities: [buildActivity({ minAgeMonths: 51 })] },
  ],
])('excludes an activity that is %s', (_description, overrides) => {
  expect(listSuggestions(overrides)).toEqual([]);
});

it('breaks ties by catalog order', () => {
  const suggestions = listSuggestions({
    activities: ['b', 'c', 'a'].map(id => buildActivity({ id })),
  });
  expect(suggestions.map(({ activity }) => activity.id)).toEqual([
    'b',
    'c',
    'a',
  ]);
});

it('takes the three highest scores', () => {
  const suggestions = listSuggestions({
    activities: ['a', 'b', 'c', 'd'].map(id => buildActivity({ id })),
    readinessMarks: [buildReadinessMark({ activityId: 'd' })],
  });
  expect(suggestions.map(({ activity }) => activity.id)).toEqual([
    'd',
    'a',
    'b',
  ]);
});

it('includes a marked activity without hazards from outside the age window', () => {
  expect(
    listSuggestions({
      activities: [buildActivity({ minAgeMonths: 60 })],
      readinessMarks: [buildReadinessMark()],
    }),
  ).toHaveLength(1);
});

it.each(['small_parts', 'magnets'])(
  'never suggests %s under 36 months',
  hazard => {
    expect(
      listSuggestions({
        activities: [
          buildActivity({
            environment: '0-3',
            minAgeMonths: 30,
            hazards: [hazard],
          }),
        ],
        child: { environment: '0-3', ageMonths: 35 },
        readinessMarks: [buildReadinessMark()],
      }),
    ).toEqual([]);
  },
);
