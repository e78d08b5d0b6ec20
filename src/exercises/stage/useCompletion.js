import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const COMPLETION_TIMING = { duration: 700 };

/**
 * Calls `onComplete` when the shared value `isComplete` becomes true.
 * Returns a shared value that then animates from 0 to 1.
 */
export function useCompletion(isComplete, onComplete) {
  const completion = useSharedValue(0);

  useAnimatedReaction(
    () => isComplete.value,
    (isNowComplete, wasComplete) => {
      if (isNowComplete && !wasComplete) {
        completion.value = withTiming(1, COMPLETION_TIMING);
        scheduleOnRN(onComplete);
      }
    },
  );

  return completion;
}
