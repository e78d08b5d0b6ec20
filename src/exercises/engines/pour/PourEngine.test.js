import { advanceTime, renderEngine } from '../../../testing/renderEngine';
import {
  tapPoint,
  touchCancel,
  touchDown,
  touchMove,
} from '../../../testing/stageTouches';

jest.useFakeTimers();

const PITCHER = { x: 90, y: 320 };
const FUNNEL = { x: 220, y: 180 };
const FULL_POUR_MS = 7500;

async function holdPitcherOverFunnel() {
  await touchDown(PITCHER);
  await touchMove(FUNNEL);
}

test('a held pitcher pours to the end without a React render', async () => {
  const { onComplete, onRender } = renderEngine('pour-rice-through-funnel');

  await holdPitcherOverFunnel();
  await advanceTime(FULL_POUR_MS);

  expect(onComplete).toHaveBeenCalledTimes(1);
  expect(onRender).not.toHaveBeenCalled();
});

test('tapping the pitcher and then the funnel pours to the end', async () => {
  const { onComplete } = renderEngine('pour-rice-through-funnel');

  await tapPoint(PITCHER);
  await tapPoint(FUNNEL);
  await advanceTime(FULL_POUR_MS);

  expect(onComplete).toHaveBeenCalled();
});

test('an interrupted gesture stops the flow', async () => {
  const { onComplete } = renderEngine('pour-rice-through-funnel');
  await holdPitcherOverFunnel();
  await advanceTime(1000);

  await touchCancel(FUNNEL);
  await advanceTime(FULL_POUR_MS);

  expect(onComplete).not.toHaveBeenCalled();
});

test('a second finger does not stop the flow', async () => {
  const { onComplete } = renderEngine('pour-rice-through-funnel');
  await holdPitcherOverFunnel();

  await tapPoint(PITCHER, 1);
  await advanceTime(FULL_POUR_MS);

  expect(onComplete).toHaveBeenCalled();
});
