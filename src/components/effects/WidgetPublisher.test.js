import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../services/ServicesContext';
import {
  addToShelf,
  setSelectedChildId,
  signOut,
  synchronize,
} from '../../state';
import { createTestRuntime } from '../../testing/createTestRuntime';
import {
  ACTIVITY_ID,
  buildChild,
  buildUser,
  CHILD_ID,
} from '../../testing/records';
import { waitForPhase } from '../../testing/sessionScenarios';
import { WidgetPublisher } from './WidgetPublisher';

function renderPublisher({ services, store }) {
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <WidgetPublisher />
      </Provider>
    </ServicesContext>,
  );
}

const getSnapshot = ({ services }) =>
  services.widget.setSnapshot.mock.lastCall[0];

test('publishes an activity that was added offline', async () => {
  const runtime = await createTestRuntime();
  runtime.setConnected(false);
  renderPublisher(runtime);

  await act(() => runtime.dispatch(addToShelf(CHILD_ID, ACTIVITY_ID)));

  expect(getSnapshot(runtime).title).toBe('Pouring water');
});

test('follows the selected child', async () => {
  const runtime = await createTestRuntime({
    records: {
      child: [buildChild(), buildChild({ id: 'second-child', name: 'Leo' })],
    },
  });
  renderPublisher(runtime);

  await act(async () => runtime.dispatch(setSelectedChildId('second-child')));

  expect(getSnapshot(runtime).caption).toBe('Leo’s shelf');
});

test('formats school hours in the phone’s clock style', async () => {
  const runtime = await createTestRuntime({
    records: {
      child: [
        buildChild({
          schoolStart: '08:30',
          schoolEnd: '15:00',
          schoolWeekdays: [1],
        }),
      ],
    },
  });

  renderPublisher(runtime);

  expect(getSnapshot(runtime).schoolLines[0]).toMatch(
    /^School 8:30\sAM\s–\s3:00\sPM$/,
  );
});

test('clears the widget on sign-out', async () => {
  const runtime = await createTestRuntime();
  renderPublisher(runtime);

  await act(() => runtime.dispatch(signOut()));

  expect(getSnapshot(runtime)).toBeNull();
});

test('clears the widget on removal from the family', async () => {
  const runtime = await createTestRuntime();
  renderPublisher(runtime);
  runtime.server.reject('GET /sync', 403, 'not_a_member');
  runtime.server.respond('GET /me', () => buildUser({ familyId: null }));

  await act(async () => {
    await runtime.dispatch(synchronize());
    await waitForPhase(runtime, 'needsFamily');
  });

  expect(getSnapshot(runtime)).toBeNull();
});

test('leaves the widget unchanged when storage cannot be read', async () => {
  const runtime = await createTestRuntime();
  jest
    .spyOn(runtime.services.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Keychain is locked'));
  await runtime.restart();

  renderPublisher(runtime);

  expect(runtime.services.widget.setSnapshot).not.toHaveBeenCalled();
});
