import { screen, waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { buildScheduleEntry } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import {
  enterText,
  pickDateTime,
  pressControl,
} from '../../testing/userActions';

function renderSchedule({ uses24hourClock = false } = {}) {
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  const scheduleEntry = [
    buildScheduleEntry(),
    buildScheduleEntry({ weekday: 5, title: 'Library' }),
  ];
  return renderApp({
    tab: 'TodayTab',
    screen: 'Schedule',
    records: { scheduleEntry },
  });
}

test.each([
  [false, '4:00 PM – 5:00 PM'],
  [true, '16:00 – 17:00'],
])(
  'with uses24hourClock %s, today’s entry shows "%s"',
  async (uses24hourClock, expectedText) => {
    await renderSchedule({ uses24hourClock });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('selecting a day shows its entries', async () => {
  await renderSchedule();

  await pressControl('Friday, 1 entry', 'radio');

  expect(screen.getByText(/Library|Swimming/)).toHaveTextContent('Library');
});

test('an edit shows in the list', async () => {
  await renderSchedule();
  await pressControl(/Swimming/);

  await enterText('Title', 'Dance');
  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: /Dance/ }),
  ).toBeOnTheScreen();
});

test('an entry must end after it starts', async () => {
  const { services } = await renderSchedule();
  await pressControl(/Swimming/);

  await pickDateTime(services, 'Ends', '2027-01-13 16:00');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose a time after the start.',
  );
});

test('an entry is deleted after a confirmation', async () => {
  const { server } = await renderSchedule();
  await pressControl(/Swimming/);

  await pressControl('Delete entry');
  await pressControl('Delete');

  await waitFor(() =>
    expect(server.listRecords('scheduleEntry')).toMatchObject([
      { title: 'Library' },
    ]),
  );
});
