import { buildChild } from '../testing/records';
import { getUpcomingSchoolBlock, groupOverlappingBlocks } from './schedule';

describe('getUpcomingSchoolBlock', () => {
  const child = buildChild({ schoolStart: '08:30', schoolEnd: '12:30' });

  test.each([
    [
      'is today’s before it starts',
      3,
      '07:00',
      { weekday: 3, dayOffset: 0, isInProgress: false },
    ],
    [
      'is in progress from its start',
      3,
      '08:30',
      { weekday: 3, dayOffset: 0, isInProgress: true },
    ],
    [
      'is tomorrow’s once it ends',
      3,
      '12:30',
      { weekday: 4, dayOffset: 1, isInProgress: false },
    ],
    [
      'skips the weekend',
      5,
      '13:00',
      { weekday: 1, dayOffset: 3, isInProgress: false },
    ],
  ])('%s', (_name, weekday, time, expectedBlock) => {
    expect(getUpcomingSchoolBlock(child, weekday, time)).toEqual(expectedBlock);
  });

  test('is a week away after the only school day', () => {
    expect(
      getUpcomingSchoolBlock({ ...child, schoolWeekdays: [3] }, 3, '13:00')
        .dayOffset,
    ).toBe(7);
  });

  test('is null without school hours', () => {
    expect(getUpcomingSchoolBlock(buildChild(), 3, '07:00')).toBeNull();
  });
});

describe('groupOverlappingBlocks', () => {
  const morning = { start: '09:00', end: '12:00' };

  test('keeps back-to-back blocks in separate groups', () => {
    const lunch = { start: '12:00', end: '13:00' };

    expect(groupOverlappingBlocks([morning, lunch])).toEqual([
      [[morning]],
      [[lunch]],
    ]);
  });

  test('puts overlapping blocks in as few lanes as possible', () => {
    const music = { start: '09:30', end: '10:00' };
    const snack = { start: '10:00', end: '10:30' };

    expect(groupOverlappingBlocks([morning, music, snack])).toEqual([
      [[morning], [music, snack]],
    ]);
  });
});
