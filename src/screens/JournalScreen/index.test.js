import { act, screen } from '@testing-library/react-native';
import { createObservation, importPhoto, synchronize } from '../../state';
import { buildOwnerScenario, DAD_ID } from '../../testing/familyScenarios';
import {
  ACTIVITY_ID,
  buildChild,
  buildObservation,
  CHILD_ID,
} from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { enterText, pressControl } from '../../testing/userActions';

const OBSERVATIONS = [
  buildObservation({ note: 'She spilled nothing.', activityId: ACTIVITY_ID }),
  buildObservation({
    note: 'She stirred the purée.',
    authorId: DAD_ID,
    observedAt: '2027-01-12T17:40:00Z',
  }),
  buildObservation({
    note: 'She found a snail.',
    photoState: 'pending',
    observedAt: '2027-01-05T09:00:00Z',
  }),
];

const renderJournal = records =>
  renderApp({
    tab: 'JournalTab',
    screen: 'Journal',
    records: {
      ...buildOwnerScenario().records,
      observation: OBSERVATIONS,
      ...records,
    },
  });

const listTexts = elements => elements.map(element => element.props.children);
const listNotes = () => listTexts(screen.queryAllByText(/^She /));

test('notes are grouped by day, newest first', async () => {
  await renderJournal();
  expect(listTexts(screen.getAllByRole('heading'))).toEqual([
    'Journal',
    'Today',
    'Yesterday',
    'Tuesday, January 5',
  ]);
});

test('the week card counts this week’s notes and authors', async () => {
  await renderJournal();
  expect(screen.getByText('2 notes from 2 of you')).toBeOnTheScreen();
});

test('an empty journal invites a first note', async () => {
  await renderJournal({ observation: [] });
  expect(screen.getByText('Begin with a moment')).toBeOnTheScreen();
});

test('a departed member’s note shows "Former member"', async () => {
  await renderJournal({ observation: [buildObservation({ authorId: null })] });
  expect(screen.getByText('Former member · 11:00 AM')).toBeOnTheScreen();
});

test('a read-only child’s journal offers no new note', async () => {
  await renderJournal({ child: [buildChild({ freeSlot: false })] });
  expect(screen.getByText(/profile is read-only/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Write a note' })).toBeNull();
});

test('a long journal mounts only the rows near the viewport', async () => {
  await renderJournal({
    observation: Array.from({ length: 300 }, () =>
      buildObservation({ note: 'She sang.' }),
    ),
  });
  expect(screen.getAllByText('She sang.').length).toBeLessThan(25);
});

describe('search', () => {
  beforeEach(async () => {
    await renderJournal();
    await pressControl('Search and filter');
  });

  test('ignores case, accents and outer spaces', async () => {
    await enterText('Search notes', ' PUREE ');
    expect(listNotes()).toEqual(['She stirred the purée.']);
  });

  test.each([
    ['Practical life', 'She spilled nothing.'],
    ['By Dad', 'She stirred the purée.'],
    ['With a photo', 'She found a snail.'],
  ])(
    'the filter "%s" keeps only its note',
    async (filterName, expectedNote) => {
      await pressControl(filterName, 'checkbox');
      expect(listNotes()).toEqual([expectedNote]);
    },
  );

  test('without a match, one press restores every note', async () => {
    await enterText('Search notes', 'zebra');
    await pressControl('Show all notes');
    expect(listNotes()).toHaveLength(OBSERVATIONS.length);
  });
});

describe('photos', () => {
  test('an upload shows its progress', async () => {
    const { dispatch, server } = await renderJournal({ observation: [] });
    server.respond(
      'POST /observations/:id/photo',
      ({ onUploadProgress }) =>
        new Promise(() => onUploadProgress({ progress: 0.4 })),
    );
    const photoFileName = await dispatch(importPhoto('file:///picked.jpg'));

    await act(() =>
      dispatch(
        createObservation({
          childId: CHILD_ID,
          note: 'She sang.',
          photoFileName,
        }),
      ),
    );

    expect(
      await screen.findByRole('progressbar', {
        name: 'Uploading photo',
        value: { now: 40 },
      }),
    ).toBeOnTheScreen();
  });

  test('a failed download can be retried', async () => {
    const { dispatch, server } = await renderJournal({ observation: [] });
    const restoreRoute = server.reject(
      'GET /observations/:id/photo',
      503,
      'service_unavailable',
    );
    server.putRecord(
      'observation',
      buildObservation({ photoState: 'uploaded', photoRef: 'photo-1' }),
    );
    await act(() => dispatch(synchronize()));
    await screen.findByText('This photo didn’t load');

    restoreRoute();
    await pressControl('Try again');

    expect(
      await screen.findByRole('button', { name: 'Open the photo' }),
    ).toBeOnTheScreen();
  });
});
