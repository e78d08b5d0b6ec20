import { render } from '@testing-library/react-native';
import {
  dragBetween,
  layOutStage,
  tapPoint,
  touchCancel,
  touchDown,
  touchMove,
  touchUp,
} from '../../testing/stageTouches';
import { Stage, StageTouchArea } from './Stage';
import { usePointerTracking } from './usePointerTracking';

const START = { x: 40, y: 40 };
const END = { x: 140, y: 200 };
const PALM = { x: 100, y: 300 };
const MISS = { x: 300, y: 40 };
const PALM_ID = 1;

function TrackedArea({ handlers }) {
  return <StageTouchArea gesture={usePointerTracking(handlers)} />;
}

/** Renders a stage whose left 200 units are a target, and returns its event log. */
function renderTracking(scale) {
  const events = [];
  const handlers = {
    hitTest: ({ x }) => x < 200,
    onStart: ({ x, y }) => events.push(`start ${x},${y}`),
    onMove: ({ x, y }) => events.push(`move ${x},${y}`),
    onEnd: (_, isTap) => events.push(isTap ? 'tap' : 'end'),
    onCancel: () => events.push('cancel'),
  };
  render(
    <Stage>
      <TrackedArea handlers={handlers} />
    </Stage>,
  );
  layOutStage(scale);
  return events;
}

test('reports points in stage units', async () => {
  const events = renderTracking(2);

  await dragBetween(START, END);

  expect(events).toEqual(['start 20,20', 'move 70,100', 'end']);
});

test('reports a tap for movement within the touch slop', async () => {
  const events = renderTracking();

  await dragBetween(START, { x: 45, y: 45 });

  expect(events.at(-1)).toBe('tap');
});

test('ignores a pointer that lands outside every target', async () => {
  const events = renderTracking();

  await dragBetween(MISS, END);

  expect(events).toEqual([]);
});

test('replaces a resting pointer with one that moves', async () => {
  const events = renderTracking();

  await touchDown(PALM, PALM_ID);
  await dragBetween(START, END);
  await touchUp(PALM, PALM_ID);

  expect(events).toEqual([
    'start 100,300',
    'cancel',
    'start 40,40',
    'move 140,200',
    'end',
  ]);
});

test('replaces a resting pointer with one that taps', async () => {
  const events = renderTracking();

  await touchDown(PALM, PALM_ID);
  await tapPoint(START);
  await touchUp(PALM, PALM_ID);

  expect(events).toEqual(['start 100,300', 'cancel', 'start 40,40', 'tap']);
});

test('keeps a pointer that has moved when another moves', async () => {
  const events = renderTracking();

  await touchDown(START);
  await touchMove(END);
  await dragBetween(PALM, START, PALM_ID);
  await touchUp(END);

  expect(events).toEqual(['start 40,40', 'move 140,200', 'end']);
});

test('tracks a new pointer after a cancellation', async () => {
  const events = renderTracking();
  await touchDown(START);
  await touchMove(END);

  await touchCancel(END);
  await tapPoint(START);

  expect(events.slice(2)).toEqual(['cancel', 'start 40,40', 'tap']);
});
