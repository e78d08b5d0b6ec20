import { advanceTime, renderEngine } from '../../../testing/renderEngine';
import {
  tapPoint,
  touchCancel,
  touchDown,
  touchMove,
} from '../../../testing/stageTouches';
import { loadExercise } from '../../registry';

jest.useFakeTimers();

const PITCHER = { x: 90, y: 320 };
const FUNNEL = { x: 220, y: 180 };
const PARTIAL_POUR_MS = 450;
const FULL_POUR_MS = 1100;

/** Raises the flow rate, which keeps the number of simulated frames low. */
function renderFastPour() {
  const { id, parts } = loadExercise('pour-rice-through-funnel');
  const funnel = { capacity: 1, drainRate: 2.5 };
  return renderEngine(id, {
    setup: { ...parts[0].setup, gentleRate: 2.5, funnel },
  });
}

async function holdPitcherOverFunnel() {
  await touchDown(PITCHER);
  await touchMove(FUNNEL);
}

test('a held pitcher pours to the end without a React render', async () => {
  const { onComplete, onRender } = renderFastPour();

  await holdPitcherOverFunnel();
  await advanceTime(FULL_POUR_MS);

  expect(onComplete).toHaveBeenCalledTimes(1);
  expect(onRender).not.toHaveBeenCalled();
});

test('tapping the pitcher and then the funnel pours to the end', async () => {
  const { onComplete } = renderFastPour();

  await tapPoint(PITCHER);
  await tapPoint(FUNNEL);
  await advanceTime(FULL_POUR_MS);

  expect(onComplete).toHaveBeenCalled();
});

test('an interrupted gesture stops the flow', async () => {
  const { onComplete } = renderFastPour();
  await holdPitcherOverFunnel();
  await advanceTime(PARTIAL_POUR_MS);

  await touchCancel(FUNNEL);
  await advanceTime(FULL_POUR_MS);

  expect(onComplete).not.toHaveBeenCalled();
});

test('a second finger does not stop the flow', async () => {
  const { onComplete } = renderFastPour();
  await holdPitcherOverFunnel();

  await tapPoint(PITCHER, 1);
  await advanceTime(FULL_POUR_MS);

  expect(onComplete).toHaveBeenCalled();
});
