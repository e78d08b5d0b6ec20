import {
  findKeyIndex,
  MAX_BEAT_COUNT,
  recordBeat,
  TURN_GAP_MS,
} from './instrumentState';

const KEY_BOUNDS = [0, 60].map(x => ({ x, y: 0, width: 60, height: 60 }));

const recordTimes = times =>
  times
    .map(time => ({ keyIndex: 0, time }))
    .reduce(recordBeat, [])
    .map(turn => turn.map(beat => beat.time));

test('a pointer that trembles across an edge stays on its key', () => {
  expect(findKeyIndex(KEY_BOUNDS, { x: 63, y: 30 }, 0)).toBe(0);
});

test('a pause separates the rhythm from its echo', () => {
  expect(recordTimes([0, 300, 300 + TURN_GAP_MS])).toEqual([
    [0, 300],
    [300 + TURN_GAP_MS],
  ]);
});

test('a third turn starts a new rhythm', () => {
  expect(recordTimes([0, 5000, 10000])).toEqual([[10000]]);
});

test('a long turn keeps only its last beats', () => {
  const times = Array.from({ length: 30 }, (_, index) => 100 * index);

  expect(recordTimes(times)).toEqual([times.slice(-MAX_BEAT_COUNT)]);
});
