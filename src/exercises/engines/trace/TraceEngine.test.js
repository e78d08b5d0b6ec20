import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderEngine } from '../../../testing/renderEngine';
import {
  touchCancel,
  touchDown,
  touchMove,
  touchUp,
} from '../../../testing/stageTouches';
import { sampleGlyph } from './strokeSampling';

jest.useFakeTimers();

const POINTS = sampleGlyph('c')[0].filter((_, index) => index % 5 === 0);

async function pressAndMove(points, pointerId) {
  await touchDown(points[0], pointerId);
  for (const point of points) {
    await touchMove(point, pointerId);
  }
  await advanceTime(50);
}

test('tracing completes the part once, without a React render', async () => {
  const { onComplete, onRender } = renderEngine('trace-letters-cmat');

  await pressAndMove(POINTS);
  await touchUp(POINTS.at(-1));
  await advanceTime(50);

  expect(onComplete).toHaveBeenCalledTimes(1);
  expect(onRender).not.toHaveBeenCalled();
});

test('an interrupted gesture keeps the line drawn so far', async () => {
  const { onComplete } = renderEngine('trace-letters-cmat');
  await pressAndMove(POINTS.slice(0, 10));
  await touchCancel(POINTS[9]);
  expect(onComplete).not.toHaveBeenCalled();

  await pressAndMove(POINTS.slice(9));

  expect(onComplete).toHaveBeenCalled();
});

test.each([
  ['beside the letter', { x: 290, y: 380 }],
  ['on the start dot', POINTS[0]],
])('a finger resting %s does not block tracing', async (_, restingPoint) => {
  const { onComplete } = renderEngine('trace-letters-cmat');
  await touchDown(restingPoint, 0);

  await pressAndMove(POINTS, 1);

  expect(onComplete).toHaveBeenCalled();
});

test('the accessibility action draws a stroke', async () => {
  const { onComplete } = renderEngine('trace-letters-cmat');

  fireEvent(
    screen.getByRole('button', { name: 'Trace c' }),
    'accessibilityAction',
  );
  await advanceTime(50);

  expect(onComplete).toHaveBeenCalled();
});
