import fs from 'node:fs';
import path from 'node:path';

import { parse } from 'smol-toml';

import { getSuggestions } from './suggestions';

const ACTIVITY_DIRECTORY = path.join(
  __dirname,
  '../../server/littleshelf/catalog/content/activities',
);

function readActivity(fileName) {
  const file = parse(
    fs.readFileSync(path.join(ACTIVITY_DIRECTORY, fileName), 'utf8'),
  );
  return {
    id: path.basename(fileName, '.toml'),
    catalogOrder: file.catalog_order,
    environment: file.environment,
    area: file.area,
    minAgeMonths: file.min_age_months,
    maxAgeMonths: file.max_age_months,
    isFree: file.is_free,
    prerequisiteIds: file.prerequisite_ids,
    hazards: Object.keys(file.safety).filter(key => key !== 'general'),
  };
}

const ACTIVITIES = fs
  .readdirSync(ACTIVITY_DIRECTORY)
  .map(readActivity)
  .sort((first, second) => first.catalogOrder - second.catalogOrder);

const listSuggestedActivities = (
  child,
  { hasPlus = true, readinessMarks = [] },
) =>
  getSuggestions({
    activities: ACTIVITIES.map(activity => ({
      ...activity,
      isLocked: !activity.isFree && !hasPlus,
    })),
    child: { environment: child.ageMonths < 36 ? '0-3' : '3-6', ...child },
    readinessMarks,
    shelfItems: [],
    recentAreas: new Set(),
  }).map(suggestion => suggestion.activity);

const isSuggestedWhenMarked = (child, activityId, value) =>
  listSuggestedActivities(child, {
    readinessMarks: [{ activityId, value }],
  }).some(({ id }) => id === activityId);

const listFreeSuggestionsForAge = (child, ageMonths) =>
  listSuggestedActivities(child, { hasPlus: false }).filter(
    activity =>
      activity.minAgeMonths <= ageMonths && ageMonths <= activity.maxAgeMonths,
  );

it('gives a free family three age-appropriate suggestions at every age from 0 to 84 months', () => {
  const agesWithFewerSuggestions = Array.from(Array(85).keys()).filter(
    ageMonths =>
      listFreeSuggestionsForAge({ ageMonths }, Math.min(ageMonths, 72)).length <
      3,
  );
  expect(agesWithFewerSuggestions).toEqual([]);
});

it('counts an older child kept in 0-3 as 36 months', () => {
  const activities = listFreeSuggestionsForAge(
    { ageMonths: 44, environment: '0-3' },
    36,
  );
  expect(activities.map(activity => activity.environment)).toEqual([
    '0-3',
    '0-3',
    '0-3',
  ]);
});

it.each([
  [20, false],
  [42, true],
])(
  'offers scissors marked ready to a %i-month-old in 3-6: %s',
  (ageMonths, expected) => {
    expect(
      isSuggestedWhenMarked(
        { ageMonths, environment: '3-6' },
        'cutting-on-a-line',
        'ready',
      ),
    ).toBe(expected);
  },
);

it.each([
  [0, true],
  [9, false],
])(
  'offers a mobile marked ready at birth to a %i-month-old: %s',
  (ageMonths, expected) => {
    expect(
      isSuggestedWhenMarked({ ageMonths }, 'black-and-white-mobile', 'ready'),
    ).toBe(expected);
  },
);

it('brings no hazardous activity forward in age for a mark of unsure', () => {
  const hazardousActivities = ACTIVITIES.filter(
    activity => activity.hazards.length > 0 && activity.minAgeMonths > 0,
  );
  expect(hazardousActivities).not.toHaveLength(0);
  expect(
    hazardousActivities.filter(({ id, minAgeMonths }) =>
      isSuggestedWhenMarked({ ageMonths: minAgeMonths - 1 }, id, 'unsure'),
    ),
  ).toEqual([]);
});
