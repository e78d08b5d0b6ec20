import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';

/**
 * Returns a stable `playSound(name)`. The sounds stay loaded while the
 * component is mounted and the app is not in the background.
 */
export function useSounds(soundNames) {
  const { sound } = useServices();
  const soundBankRef = useRef(null);
  // Compared by value, so callers can pass an inline array.
  const serializedNames = JSON.stringify([...new Set(soundNames)].sort());

  useEffect(() => {
    const names = JSON.parse(serializedNames);
    if (names.length === 0) {
      return undefined;
    }

    function releaseSounds() {
      soundBankRef.current?.release();
      soundBankRef.current = null;
    }

    function handleAppState(appState) {
      if (appState === 'background') {
        releaseSounds();
      } else {
        soundBankRef.current ??= sound.loadSounds(names);
      }
    }

    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => {
      subscription.remove();
      releaseSounds();
    };
  }, [serializedNames, sound]);

  return useCallback(name => soundBankRef.current?.play(name), []);
}
