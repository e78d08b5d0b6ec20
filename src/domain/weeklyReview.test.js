import {
  buildActivity,
  buildObservation,
  buildShelfEvent,
} from '../testing/records';
import {
  countObservationsByArea,
  groupShelfEventsByActivity,
  summarizeWeekDays,
} from './weeklyReview';

const ACTIVITIES_BY_ID = {
  pouring: buildActivity({ id: 'pouring', area: 'practical' }),
  painting: buildActivity({ id: 'painting', area: 'art' }),
};

const countAreas = activityIds =>
  countObservationsByArea(
    activityIds.map(activityId => buildObservation({ activityId })),
    ACTIVITIES_BY_ID,
  );

describe('summarizeWeekDays', () => {
  test('puts a note on its author’s day when UTC has reached the next week', () => {
    const observation = buildObservation({
      activityId: 'painting',
      observedAt: '2027-01-03T23:30:00-06:00',
      utcOffsetMinutes: -360,
    });

    expect(
      summarizeWeekDays('2026-12-28', [observation], ACTIVITIES_BY_ID).at(-1),
    ).toEqual({ date: '2027-01-03', areas: ['art'] });
  });
});

describe('countObservationsByArea', () => {
  test('orders areas by count', () => {
    expect(countAreas(['pouring', 'painting', 'painting'])).toEqual([
      { area: 'art', count: 2 },
      { area: 'practical', count: 1 },
    ]);
  });

  test('counts notes without a known activity last', () => {
    expect(countAreas([null, 'retired-activity', 'pouring'])).toEqual([
      { area: 'practical', count: 1 },
      { area: null, count: 2 },
    ]);
  });
});

describe('groupShelfEventsByActivity', () => {
  test('lists an activity once, with all of its events', () => {
    const events = [
      buildShelfEvent({ activityId: 'pouring' }),
      buildShelfEvent({ activityId: 'pouring', type: 'finished' }),
    ];

    expect(groupShelfEventsByActivity(events, ACTIVITIES_BY_ID)).toEqual([
      { activity: ACTIVITIES_BY_ID.pouring, events },
    ]);
  });

  test('omits an activity that is not in the catalog', () => {
    expect(
      groupShelfEventsByActivity(
        [buildShelfEvent({ activityId: 'retired-activity' })],
        ACTIVITIES_BY_ID,
      ),
    ).toEqual([]);
  });
});
