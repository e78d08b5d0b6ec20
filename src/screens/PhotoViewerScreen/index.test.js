import { act, screen } from '@testing-library/react-native';
import { synchronize } from '../../state';
import { buildObservation } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/userActions';

const OBSERVATION = buildObservation({
  photoState: 'uploaded',
  photoRef: 'photo-1',
});

const renderJournal = () =>
  renderApp({
    tab: 'JournalTab',
    screen: 'Journal',
    records: { observation: [OBSERVATION] },
  });

const findViewerUri = async () =>
  (await screen.findByLabelText('The note’s photo')).props.source.uri;

test('the viewer shows the full size', async () => {
  await renderJournal();
  await pressControl('Open the photo');
  expect(await findViewerUri()).toContain('cached-full');
});

test('offline, the viewer shows the cached thumbnail', async () => {
  const { setConnected } = await renderJournal();
  await screen.findByRole('button', { name: 'Open the photo' });
  await act(async () => setConnected(false));
  await pressControl('Open the photo');
  expect(await findViewerUri()).toContain('cached-thumbnail');
});

test('the viewer closes when its note is deleted', async () => {
  const { dispatch, navigation, server } = await renderJournal();
  await pressControl('Open the photo');
  server.deleteRecord('observation', OBSERVATION.id);
  await act(() => dispatch(synchronize()));
  expect(navigation.getCurrentRoute().name).toBe('Journal');
});
