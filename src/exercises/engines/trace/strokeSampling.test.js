import { getDistance } from '../../geometry';
import { POINT_SPACING, sampleStroke } from './strokeSampling';

const SEMICIRCLE = 'M-100 0A100 100 0 0 1 100 0';

test('points continue evenly around a corner', () => {
  expect(sampleStroke('M0 0H6V6')).toEqual([
    { x: 0, y: 0 },
    { x: 4, y: 0 },
    { x: 6, y: 2 },
    { x: 6, y: 6 },
  ]);
});

test('the spacing applies after scaling', () => {
  expect(sampleStroke('M0 0H4', { scale: 2, x: 10, y: 20 })).toEqual([
    { x: 10, y: 20 },
    { x: 14, y: 20 },
    { x: 18, y: 20 },
  ]);
});

test('points stay on a curve', () => {
  for (const point of sampleStroke(SEMICIRCLE)) {
    expect(getDistance({ x: 0, y: 0 }, point)).toBeCloseTo(100, 0);
  }
});

test('points on a curve are evenly spaced', () => {
  const points = sampleStroke(SEMICIRCLE);
  points.slice(1).forEach((point, index) => {
    expect(getDistance(points[index], point)).toBeCloseTo(POINT_SPACING, 1);
  });
});
