import { screen } from '@testing-library/react-native';
import { buildActivity } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { enterText, pressControl } from '../../testing/userActions';

const ACTIVITIES = [
  buildActivity(),
  buildActivity({
    id: 'painting',
    title: 'Painting',
    area: 'art',
    durationMinutes: 20,
  }),
  buildActivity({ id: 'bows', title: 'Tying bows', minAgeMonths: 60 }),
  buildActivity({
    id: 'rattle',
    title: 'A rattle',
    environment: '0-3',
    minAgeMonths: 3,
    maxAgeMonths: 8,
  }),
];

const listTitles = () =>
  screen
    .getAllByRole('button', { name: /about \d+ minutes/ })
    .map(tile => tile.props.accessibilityLabel.split(',')[0]);

beforeEach(async () => {
  await renderApp({ activities: ACTIVITIES });
  await pressControl('Activities', 'tab');
});

test('opens on the child’s environment', () => {
  expect(listTitles()).toEqual(['Pouring water', 'Painting', 'Tying bows']);
});

test.each([
  ['Art', 'radio', ['Painting']],
  ['Fits Mia’s age', 'checkbox', ['Pouring water', 'Painting']],
  ['10 minutes or less', 'checkbox', ['Pouring water', 'Tying bows']],
])('filters by "%s"', async (label, role, expectedTitles) => {
  await pressControl(label, role);

  expect(listTitles()).toEqual(expectedTitles);
});

test('a search with matches only in the other environment leads to them', async () => {
  await enterText('Search by name or material', 'rattle');

  await pressControl('Show 1 for ages 0–3');

  expect(listTitles()).toEqual(['A rattle']);
});
