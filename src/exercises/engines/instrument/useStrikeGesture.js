import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useStageScale } from '../../stage';
import { findKeyIndex } from './instrumentState';

/**
 * Calls the worklet `onStrike(keyIndex)` when a pointer lands on a key or slides onto one.
 * Unlike `usePointerTracking` it follows every pointer, because instruments take two hands.
 */
export function useStrikeGesture(keyBounds, onStrike) {
  const scale = useStageScale();
  const keyIndexByPointer = useSharedValue({});

  const trackTouch = ({ id, x, y }, heldIndex) => {
    'worklet';
    const keyIndex = findKeyIndex(
      keyBounds,
      { x: x / scale, y: y / scale },
      heldIndex,
    );
    keyIndexByPointer.value = { ...keyIndexByPointer.value, [id]: keyIndex };
    if (keyIndex >= 0 && keyIndex !== heldIndex) {
      onStrike(keyIndex);
    }
  };

  return Gesture.Manual()
    .withTestId('stage-gesture')
    .onTouchesDown(event => {
      'worklet';
      event.changedTouches.forEach(touch => trackTouch(touch, -1));
    })
    .onTouchesMove(event => {
      'worklet';
      event.changedTouches.forEach(touch =>
        trackTouch(touch, keyIndexByPointer.value[touch.id]),
      );
    })
    .onTouchesUp((event, stateManager) => {
      'worklet';
      if (event.numberOfTouches === 0) {
        stateManager.end();
      }
    });
}
