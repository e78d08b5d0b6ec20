import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderEngine } from '../../../testing/renderEngine';
import { tapPoint, touchDown, touchMove } from '../../../testing/stageTouches';

// `scheduleOnRN` delivers each strike in a microtask.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const LOW_DRUM = { x: 100, y: 280 };
const HIGH_DRUM = { x: 240, y: 220 };

test('a bell rings on touch down while another finger rests', async () => {
  const { playedSounds } = renderEngine('play-bells');

  await touchDown({ x: 40, y: 100 }, 0);
  await touchDown({ x: 280, y: 300 }, 1);

  expect(playedSounds).toEqual(['bell_c5', 'bell_c6']);
});

test('sliding rings each bell once', async () => {
  const { playedSounds } = renderEngine('play-bells');
  await touchDown({ x: 40, y: 100 });

  for (const x of [60, 110, 130, 200]) {
    await touchMove({ x, y: 100 });
  }

  expect(playedSounds).toEqual(['bell_c5', 'bell_d5', 'bell_e5']);
});

async function startReplay() {
  const { playedSounds } = renderEngine('echo-drum-rhythm');
  await tapPoint(LOW_DRUM);
  await advanceTime(400);
  await tapPoint(HIGH_DRUM);
  playedSounds.length = 0;
  fireEvent.press(
    screen.getByRole('button', { name: 'Hear the rhythm again' }),
  );
  return playedSounds;
}

test('a rhythm replays with its original timing', async () => {
  const playedSounds = await startReplay();

  await advanceTime(399);
  expect(playedSounds).toEqual(['drum_low']);

  await advanceTime(1);
  expect(playedSounds).toEqual(['drum_low', 'drum_high']);
});
