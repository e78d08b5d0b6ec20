import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { STAGE_HEIGHT, STAGE_WIDTH } from '../exercises/stage';

/** Lays out the rendered `Stage`, which mounts its children. */
export function layOutStage(scale = 1) {
  fireEvent(screen.getByTestId('stage-container'), 'layout', {
    nativeEvent: {
      layout: { width: STAGE_WIDTH * scale, height: STAGE_HEIGHT * scale },
    },
  });
}

// Asynchronous because `scheduleOnRN` runs its callback in a microtask.
const createDispatcher =
  handlerName =>
  ({ x, y }, id = 0) =>
    act(async () => {
      getByGestureTestId('stage-gesture').handlers[handlerName](
        { changedTouches: [{ id, x, y }] },
        { end: () => {} },
      );
    });

export const touchDown = createDispatcher('onTouchesDown');
export const touchMove = createDispatcher('onTouchesMove');
export const touchUp = createDispatcher('onTouchesUp');
export const touchCancel = createDispatcher('onTouchesCancelled');

export async function tapPoint(point, id) {
  await touchDown(point, id);
  await touchUp(point, id);
}

export async function dragBetween(start, end, id) {
  await touchDown(start, id);
  await touchMove(end, id);
  await touchUp(end, id);
}
