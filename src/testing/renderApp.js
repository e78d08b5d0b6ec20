import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { AppShell } from '../AppShell';
import { navigateToTabScreen } from '../navigation/navigateToTabScreen';
import { createTestRuntime } from './createTestRuntime';
import { TEST_NOW } from './records';

/**
 * Renders the whole app on `createTestRuntime(runtimeOptions)` and opens `screen`,
 * inside `tab` when the screen belongs to a tab's stack. Timers are fake and advance only
 * inside `findBy` and `waitFor`, so toasts, animations and timeouts ignore the machine's speed.
 */
export async function renderApp({
  tab,
  screen,
  params,
  ...runtimeOptions
} = {}) {
  jest.useFakeTimers({
    now: TEST_NOW,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const runtime = await createTestRuntime(runtimeOptions);
  const navigation = createNavigationContainerRef();
  render(
    <AppShell
      store={runtime.store}
      services={runtime.services}
      navigationRef={navigation}
    />,
  );
  await act(async () => {
    if (tab) {
      navigateToTabScreen(navigation, tab, screen, params);
    } else if (screen) {
      navigation.navigate(screen, params);
    }
  });
  return { ...runtime, navigation };
}
