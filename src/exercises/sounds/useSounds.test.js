import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ServicesContext } from '../../services/ServicesContext';
import { useSounds } from './useSounds';

function renderUseSounds() {
  const soundBanks = [];
  const loadSounds = () => {
    soundBanks.push({ play: jest.fn(), release: jest.fn() });
    return soundBanks.at(-1);
  };
  const services = { sound: { loadSounds } };
  const hook = renderHook(() => useSounds(['bell_c5']), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  const [, setAppState] = AppState.addEventListener.mock.lastCall;
  return { ...hook, soundBanks, setAppState };
}

test('loads once across renders with an inline array', () => {
  const { rerender, soundBanks } = renderUseSounds();

  rerender();

  expect(soundBanks).toHaveLength(1);
});

test('releases the sounds on unmount', () => {
  const { unmount, soundBanks } = renderUseSounds();

  unmount();

  expect(soundBanks[0].release).toHaveBeenCalledTimes(1);
});

test('releases the sounds and plays nothing in the background', () => {
  const { result, setAppState, soundBanks } = renderUseSounds();

  setAppState('background');
  result.current('bell_c5');

  expect(soundBanks[0].release).toHaveBeenCalledTimes(1);
  expect(soundBanks[0].play).not.toHaveBeenCalled();
});

test('plays again after returning to the foreground', () => {
  const { result, setAppState, soundBanks } = renderUseSounds();

  setAppState('background');
  setAppState('active');
  result.current('bell_c5');

  expect(soundBanks[1].play).toHaveBeenCalledWith('bell_c5');
});
