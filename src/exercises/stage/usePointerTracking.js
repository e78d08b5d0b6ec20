import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import {
  INITIAL_TRACKING,
  trackPointerCancel,
  trackPointerDown,
  trackPointerMove,
  trackPointerUp,
} from './pointerTracking';
import { useStageScale } from './Stage';

/**
 * Returns a gesture for `StageTouchArea` that follows one pointer. Pointers that
 * fail `hitTest` are ignored. A pointer that rests on a target is canceled in favor
 * of another that moves or taps; a pointer that has moved is never replaced.
 *
 * Every handler must be a worklet, and receives `{ x, y }` in stage units:
 * `hitTest(point)`, `onStart(point)`, `onMove(point)`, then either
 * `onEnd(point, isTap)` or `onCancel()`.
 */
export function usePointerTracking(handlers) {
  const scale = useStageScale();
  const tracking = useSharedValue(INITIAL_TRACKING);

  const applyTouches = (event, trackPointer) => {
    'worklet';
    for (const { id, x, y } of event.changedTouches) {
      const pointer = { id, x: x / scale, y: y / scale };
      tracking.value = trackPointer(tracking.value, pointer, handlers);
    }
  };

  return Gesture.Manual()
    .withTestId('stage-gesture')
    .onTouchesDown(event => {
      'worklet';
      applyTouches(event, trackPointerDown);
    })
    .onTouchesMove(event => {
      'worklet';
      applyTouches(event, trackPointerMove);
    })
    .onTouchesUp((event, stateManager) => {
      'worklet';
      applyTouches(event, trackPointerUp);
      if (event.numberOfTouches === 0) {
        stateManager.end();
      }
    })
    .onTouchesCancelled(event => {
      'worklet';
      applyTouches(event, trackPointerCancel);
    });
}
