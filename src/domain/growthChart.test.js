import { buildGrowthRecord } from '../testing/records';
import { addDays } from './dates';
import { layOutGrowthChart } from './growthChart';

const layOutHeights = heightByDate =>
  layOutGrowthChart(
    Object.entries(heightByDate).map(([date, heightCm]) =>
      buildGrowthRecord({ date, heightCm }),
    ),
    'heightCm',
    'metric',
  );

test('has no chart without records', () => {
  expect(layOutHeights({})).toBeNull();
});

test('skips records that lack the measure', () => {
  expect(
    layOutHeights({ '2026-01-01': null, '2026-02-01': 90 }).points,
  ).toHaveLength(1);
});

test('centers a single record', () => {
  expect(layOutHeights({ '2026-01-01': 90 }).points).toMatchObject([
    { x: 0.5, y: 0.5 },
  ]);
});

test('spaces points by elapsed days', () => {
  const { points } = layOutHeights({
    '2026-01-11': 92,
    '2026-01-02': 91,
    '2026-01-01': 90,
  });

  expect(points.map(point => point.x)).toEqual([0, 0.1, 1]);
});

test('encloses the values in round ticks', () => {
  const { ticks } = layOutHeights({ '2025-07-01': 92, '2027-01-03': 103.5 });

  expect(ticks.map(tick => tick.value)).toEqual([90, 95, 100, 105]);
});

test('keeps 200 records inside the plot', () => {
  const entries = Array.from({ length: 200 }, (_, index) => [
    addDays('2021-01-01', index * 10),
    30 + index * 0.6,
  ]);

  const { points } = layOutHeights(Object.fromEntries(entries));

  expect(
    points.filter(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1),
  ).toHaveLength(200);
});

test('plots the whole accepted weight range in pounds', () => {
  const records = [1, 50].map(weightKg => buildGrowthRecord({ weightKg }));

  const { ticks } = layOutGrowthChart(records, 'weightKg', 'imperial');

  expect(ticks.map(tick => tick.value)).toEqual([0, 50, 100, 150]);
});
