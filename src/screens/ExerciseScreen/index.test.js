import { act, fireEvent, screen } from '@testing-library/react-native';
import { showToast } from '../../components';
import { selectExerciseOpenedDates } from '../../state';
import { renderApp } from '../../testing/renderApp';
import { layOutStage } from '../../testing/stageTouches';

const renderExercise = runtimeOptions =>
  renderApp({
    screen: 'Exercise',
    params: { exerciseId: 'trace-letters-cmat' },
    ...runtimeOptions,
  });

function leaveByAccessibilityAction() {
  return act(async () => {
    fireEvent(
      screen.getByRole('button', { name: 'Hold to leave' }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'leave' },
      },
    );
  });
}

test('Back does not leave', async () => {
  const { navigation } = await renderExercise();

  act(() => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe('Exercise');
});

test('the accessibility action leaves', async () => {
  await renderExercise();

  await leaveByAccessibilityAction();

  expect(screen.queryByText('With an adult')).toBeNull();
});

test('no toast appears over the exercise', async () => {
  await renderExercise();

  act(() => showToast('Saved'));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('toasts appear again after the exit', async () => {
  await renderExercise();
  await leaveByAccessibilityAction();

  act(() => showToast('Saved'));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('opening records the date', async () => {
  const { store } = await renderExercise();

  expect(selectExerciseOpenedDates(store.getState())).toEqual({
    'trace-letters-cmat': '2027-01-13',
  });
});

test('plays with an empty catalog', async () => {
  await renderExercise({ activities: [], exercises: [] });

  layOutStage();

  expect(screen.getByRole('button', { name: 'Trace c' })).toBeOnTheScreen();
});

test('"Again" before the end keeps the current letter', async () => {
  await renderExercise();
  fireEvent.press(screen.getByRole('radio', { name: 'a' }));

  fireEvent.press(screen.getByRole('button', { name: 'Again' }));

  expect(screen.getByText(/as in apple/)).toBeOnTheScreen();
});
