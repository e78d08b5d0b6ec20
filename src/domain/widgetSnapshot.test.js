import { buildActivity, buildChild } from '../testing/records';
import { buildWidgetSnapshot } from './widgetSnapshot';

const buildSnapshot = overrides =>
  buildWidgetSnapshot({
    child: buildChild(),
    shelfItems: [],
    formatTimeRange: (start, end) => `${start}–${end}`,
    ...overrides,
  });

test('shows the child’s name and the first shelf item', () => {
  const shelfItems = ['Folding cloths', 'Pouring water'].map(title => ({
    activity: buildActivity({ title }),
  }));

  expect(buildSnapshot({ shelfItems })).toMatchObject({
    caption: 'Mia’s shelf',
    title: 'Folding cloths',
  });
});

test('asks for an activity when the shelf is empty', () => {
  expect(buildSnapshot().title).toBe('Choose an activity');
});

test('shows "Add a child" without a child', () => {
  expect(buildSnapshot({ child: null }).title).toBe('Add a child');
});

test('has the school line of every weekday, Monday first', () => {
  const child = buildChild({
    schoolStart: '08:30',
    schoolEnd: '12:00',
    schoolWeekdays: [1, 4],
  });
  const [school, noSchool] = ['School 08:30–12:00', 'No school today'];

  expect(buildSnapshot({ child }).schoolLines).toEqual([
    school,
    noSchool,
    noSchool,
    school,
    noSchool,
    noSchool,
    noSchool,
  ]);
});

test('does not mention school for a child without school hours', () => {
  const child = buildChild({ schoolStart: null, schoolEnd: null });

  expect(buildSnapshot({ child }).schoolLines).toEqual(Array(7).fill(''));
});
