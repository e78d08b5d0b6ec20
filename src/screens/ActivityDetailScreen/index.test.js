import { screen } from '@testing-library/react-native';
import {
  ACTIVITY_ID,
  buildActivity,
  buildChild,
  buildObservation,
  buildShelfItem,
} from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/userActions';

const renderDetail = options =>
  renderApp({
    screen: 'ActivityDetail',
    params: { activityId: ACTIVITY_ID },
    ...options,
  });

test('small parts warn about a sibling under three by name', async () => {
  await renderDetail({
    activities: [buildActivity({ hazards: ['small_parts'] })],
    records: {
      child: [
        buildChild(),
        buildChild({
          id: 'child-2',
          name: 'Theo',
          birthDate: '2026-06-01',
          environment: '0-3',
        }),
      ],
    },
  });

  expect(screen.getByText(/Keep it out of reach of Theo/)).toBeOnTheScreen();
});

test('hazards are named when the child is below the age window', async () => {
  await renderDetail({
    activities: [buildActivity({ hazards: ['sharp'], minAgeMonths: 60 })],
  });

  expect(
    screen.getByText(/older than Mia, and involves sharp tools/),
  ).toBeOnTheScreen();
});

test('lists only the notes on this activity', async () => {
  await renderDetail({
    records: {
      observation: [
        buildObservation({ note: 'Linked note', activityId: ACTIVITY_ID }),
        buildObservation({ note: 'Other note', activityId: null }),
      ],
    },
  });

  expect(screen.getByText(/(Linked|Other) note/)).toHaveTextContent(
    'Linked note',
  );
});

test('a finished activity can be offered again', async () => {
  await renderDetail({
    records: { shelfItem: [buildShelfItem({ status: 'finished' })] },
  });

  await pressControl('Offer again');

  expect(screen.getByRole('button', { name: 'On shelf' })).toBeOnTheScreen();
});

test('the step-by-step view shows one step at a time', async () => {
  await renderDetail();

  await pressControl('Show step by step');
  await pressControl('Next');

  expect(screen.getByText('Lift the full pitcher.')).toBeOnTheScreen();
  expect(screen.queryByText('Pour slowly.')).toBeNull();
});

test('a locked activity shows its safety notes in place of its steps', async () => {
  await renderDetail({ activities: [buildActivity({ isFree: false })] });

  expect(screen.getByText('Wipe up spills right away.')).toBeOnTheScreen();
  expect(screen.queryByText('Pour slowly.')).toBeNull();
});
