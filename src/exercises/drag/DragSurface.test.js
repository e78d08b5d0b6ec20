import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  getCenter,
  getPlacedLabels,
  playMoves,
} from '../../testing/dragExercise';
import { advanceTime, renderEngine } from '../../testing/renderEngine';
import {
  dragBetween,
  tapPoint,
  touchCancel,
  touchDown,
  touchMove,
  touchUp,
} from '../../testing/stageTouches';

const OUTSIDE_POINT = { x: -200, y: 900 };
const RESTING_POINTER_ID = 1;
const SETTLE_DURATION_MS = 1200;
const ROW_PLAYBACK_MS = 3000;

function expectDrawnAt(pieceId, expectedCenter) {
  const piece = screen.getByTestId(`piece-${pieceId}`, {
    includeHiddenElements: true,
  });
  const [{ translateX }, { translateY }] = getAnimatedStyle(piece).transform;
  expect(translateX).toBeCloseTo(expectedCenter.x);
  expect(translateY).toBeCloseTo(expectedCenter.y);
}

// Worklets reach React through microtasks, which must keep running.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe.each`
  engine          | exerciseId                  | value        | otherValue   | targetId    | expectedLabel
  ${'shape fit'}  | ${'fit-geometric-insets'}   | ${'circle'}  | ${'oval'}    | ${'square'} | ${'Circle, placed: Square frame'}
  ${'pair match'} | ${'match-color-tablets'}    | ${'red'}     | ${'yellow'}  | ${'blue'}   | ${'Red tablet, placed: Blue tablet'}
  ${'sort'}       | ${'sort-golden-beads'}      | ${10}        | ${100}       | ${1}        | ${'Ten-bar, placed: Number 1'}
  ${'order'}      | ${'order-seed-growth'}      | ${3}         | ${4}         | ${1}        | ${'Sprout, placed: Place 1'}
  ${'count'}      | ${'fill-spindle-box'}       | ${'spindle'} | ${'spindle'} | ${0}        | ${'Spindle, placed: Number 0'}
  ${'pattern'}    | ${'complete-woven-pattern'} | ${'red'}     | ${'blue'}    | ${1}        | ${'Red strip, placed: Gap with yellow fringe'}
`(
  '$engine engine',
  ({ exerciseId, value, otherValue, targetId, expectedLabel }) => {
    let spies;
    let piecePoint;
    let targetPoint;

    beforeEach(() => {
      spies = renderEngine(exerciseId);
      piecePoint = getCenter(`loose-${value}`);
      targetPoint = getCenter(`target-${targetId}`);
    });

    test('leaves a mismatched piece where it is dropped', async () => {
      await dragBetween(piecePoint, targetPoint);

      expect(getPlacedLabels()).toEqual([expectedLabel]);
      expect(spies.onComplete).not.toHaveBeenCalled();
    });

    test('returns a piece dropped outside every target to the supply', async () => {
      await dragBetween(piecePoint, targetPoint);
      await dragBetween(getCenter(`placed-${value}`), OUTSIDE_POINT);

      expect(getPlacedLabels()).toEqual([]);
    });

    test('places nothing when the gesture is interrupted over a target', async () => {
      await touchDown(piecePoint);
      await touchMove(targetPoint);
      await touchCancel(targetPoint);

      expect(getPlacedLabels()).toEqual([]);
    });

    test('drags while a second finger already rests on a piece', async () => {
      await touchDown(getCenter(`loose-${otherValue}`), RESTING_POINTER_ID);
      await dragBetween(piecePoint, targetPoint);

      expect(getPlacedLabels()).toEqual([expectedLabel]);
    });

    test('places a piece by tap, then tap', async () => {
      await tapPoint(piecePoint);
      await tapPoint(targetPoint);

      expect(getPlacedLabels()).toEqual([expectedLabel]);
    });

    test('returns a piece by tap, then tap', async () => {
      await dragBetween(piecePoint, targetPoint);
      await tapPoint(getCenter(`placed-${value}`));
      await tapPoint(piecePoint);

      expect(getPlacedLabels()).toEqual([]);
    });
  },
);

test('ignores a second finger that lands during a drag', async () => {
  renderEngine('fit-geometric-insets');

  await touchDown(getCenter('loose-circle'));
  await touchMove(getCenter('target-circle'));
  await tapPoint(getCenter('loose-oval'), RESTING_POINTER_ID);
  await touchUp(getCenter('target-circle'));

  expect(getPlacedLabels()).toEqual(['Circle, placed: Circle frame']);
});

test('places a piece by screen reader actions', () => {
  renderEngine('fit-geometric-insets');

  fireEvent(screen.getByTestId('loose-circle'), 'accessibilityTap');
  fireEvent(screen.getByTestId('target-circle'), 'accessibilityAction');

  expect(getPlacedLabels()).toEqual(['Circle, placed: Circle frame']);
});

describe('a held piece', () => {
  const point = { x: 100, y: 120 };

  test('follows the pointer without a React render', async () => {
    const { onRender } = renderEngine('fit-geometric-insets');
    await touchDown(getCenter('loose-circle'));
    onRender.mockClear();

    await touchMove(point);
    await advanceTime(SETTLE_DURATION_MS);

    expectDrawnAt('circle', point);
    expect(onRender).not.toHaveBeenCalled();
  });

  test('lands under the pointer when a spindle is grabbed by its end', async () => {
    renderEngine('fill-spindle-box');
    const basketCenter = getCenter('loose-spindle');

    await dragBetween(
      { ...basketCenter, x: basketCenter.x + 65 },
      getCenter('target-3'),
    );

    expect(getPlacedLabels()).toEqual(['Spindle, placed: Number 3']);
  });

  test('settles at its previous pose after an interruption', async () => {
    renderEngine('fit-geometric-insets');
    await playMoves(['circle', 'circle']);

    await touchDown(getCenter('placed-circle'));
    await touchMove(point);
    await touchCancel(point);
    await advanceTime(SETTLE_DURATION_MS);

    expectDrawnAt('circle', getCenter('target-circle'));
  });
});

test('calls onComplete once when the last piece matches', async () => {
  const { onComplete } = renderEngine('match-color-tablets');

  await playMoves(['red', 'red'], ['yellow', 'yellow'], ['blue', 'blue']);

  expect(onComplete).toHaveBeenCalledTimes(1);
});

describe('pieces with a sound', () => {
  test('play after the sample that they are placed beside', async () => {
    const { playedSounds } = renderEngine('sort-shaker-volume');
    await tapPoint(getCenter('loose-soft'));
    playedSounds.length = 0;

    await tapPoint(getCenter('target-loud'));
    await advanceTime(SETTLE_DURATION_MS);

    expect(playedSounds).toEqual(['shaker_loud', 'shaker_soft']);
  });

  test('play from left to right when their row is full', async () => {
    const { playedSounds } = renderEngine('order-bell-pitches');

    await playMoves([5, 5], [1, 1], [3, 2], [2, 3], [4, 4]);
    await advanceTime(ROW_PLAYBACK_MS);

    expect(playedSounds.slice(-5)).toEqual([
      'bell_c5',
      'bell_g5',
      'bell_e5',
      'bell_a5',
      'bell_c6',
    ]);
  });

  test('stay in place when tapped one after the other', async () => {
    renderEngine('order-bell-pitches');
    await playMoves([1, 1], [2, 2]);
    const expectedCenter = getCenter('placed-1');

    await tapPoint(getCenter('placed-1'));
    await tapPoint(getCenter('placed-2'));

    expect(getCenter('placed-1')).toEqual(expectedCenter);
  });

  test('stop their sequence on unmount', async () => {
    const { playedSounds } = renderEngine('sort-shaker-volume');
    await playMoves(['soft', 'loud']);
    playedSounds.length = 0;

    screen.unmount();
    await advanceTime(SETTLE_DURATION_MS);

    expect(playedSounds).toEqual([]);
  });
});
