import { advanceTime, renderEngine } from '../../../testing/renderEngine';
import {
  dragBetween,
  tapPoint,
  touchCancel,
  touchDown,
  touchMove,
} from '../../../testing/stageTouches';

jest.useFakeTimers();

async function wipePane(wipeColumn) {
  for (const x of [75, 160, 245]) {
    await wipeColumn({ x, y: 20 }, { x, y: 310 });
  }
  await advanceTime(50);
}

test('three strokes clean the window without a React render', async () => {
  const { onComplete, onRender } = renderEngine('wipe-window');

  await wipePane(dragBetween);

  expect(onComplete).toHaveBeenCalledTimes(1);
  expect(onRender).not.toHaveBeenCalled();
});

test('two taps wipe the line between them', async () => {
  const { onComplete } = renderEngine('wipe-window');

  await wipePane(async (top, bottom) => {
    await tapPoint(top);
    await tapPoint(bottom);
  });

  expect(onComplete).toHaveBeenCalled();
});

test('an interrupted stroke keeps what it wiped', async () => {
  const { onComplete } = renderEngine('wipe-window');

  await wipePane(async (top, bottom) => {
    await touchDown(top);
    await touchMove(bottom);
    await touchCancel(bottom);
  });

  expect(onComplete).toHaveBeenCalled();
});

test('a resting finger does not block wiping', async () => {
  const { onComplete } = renderEngine('wipe-window');
  await touchDown({ x: 300, y: 380 }, 1);

  await wipePane(dragBetween);

  expect(onComplete).toHaveBeenCalled();
});
