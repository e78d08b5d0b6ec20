import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Blocks Android's Back and every other removal of the screen. Returns the function that leaves it. */
export function useGuardedExit() {
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(true, ({ data }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isExitAllowedRef.current = true;
    navigation.goBack();
  }, [navigation]);
}
