import { screen } from '@testing-library/react-native';
import {
  ACTIVITY_ID,
  buildChild,
  buildObservation,
  buildReflection,
  buildShelfEvent,
} from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { pickDateTime, pressControl } from '../../testing/userActions';

const renderReview = records =>
  renderApp({ tab: 'JournalTab', screen: 'WeeklyReview', records });

test('the week’s notes are counted by area', async () => {
  await renderReview({
    observation: [
      buildObservation({ activityId: ACTIVITY_ID }),
      buildObservation({ activityId: ACTIVITY_ID }),
      buildObservation({
        activityId: ACTIVITY_ID,
        observedAt: '2027-01-10T12:00:00Z',
      }),
    ],
  });
  expect(screen.getByLabelText('Practical life, 2 notes')).toBeOnTheScreen();
});

test('only a day with notes is a button', async () => {
  await renderReview({ observation: [buildObservation()] });
  expect(
    screen.getByRole('button', { name: /day, \d note/ }),
  ).toHaveAccessibleName('Wednesday, 1 note');
});

test('shelf changes name their weekdays', async () => {
  await renderReview({
    shelfEvent: [
      buildShelfEvent(),
      buildShelfEvent({ type: 'finished', occurredAt: '2027-01-12T12:00:00Z' }),
    ],
  });
  expect(screen.getByText('Added Monday · Finished Tuesday')).toBeOnTheScreen();
});

test('Previous week shows that week’s notes', async () => {
  await renderReview({
    observation: [
      buildObservation({
        note: 'She sang.',
        observedAt: '2027-01-10T12:00:00Z',
      }),
    ],
  });
  await pressControl('Previous week');
  expect(screen.getByText('She sang.')).toBeOnTheScreen();
});

test('picking a date shows its week', async () => {
  const { services } = await renderReview();
  await pickDateTime(services, 'Choose a week', new Date(2027, 0, 2));
  expect(screen.getByText('Dec 28 – Jan 3')).toBeOnTheScreen();
});

test('Next week is disabled in the current week', async () => {
  await renderReview();
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('a note started from an empty past week is dated in that week', async () => {
  await renderReview();
  await pressControl('Previous week');
  await pressControl('Write a note');
  expect(
    screen.getByRole('button', { name: 'Date, Sunday, January 10' }),
  ).toBeOnTheScreen();
});

test('a read-only child’s reflection is shown without Edit', async () => {
  await renderReview({
    child: [buildChild({ freeSlot: false })],
    weeklyReflection: [buildReflection()],
  });
  expect(screen.getByText('A calm week.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit reflection' })).toBeNull();
});
