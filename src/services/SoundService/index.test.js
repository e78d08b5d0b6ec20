import { NativeModules, Platform } from 'react-native';

// The library's own JavaScript runs against this stand-in for its native module.
const players = new Map();
NativeModules.RNSound = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setCategory: jest.fn(),
  getDirectories: () => ({ MainBundlePath: '/bundle' }),
  prepare: (fileName, key, options, onLoad) =>
    players.set(key, { fileName, onLoad }),
  play: (key, onEnd) => Object.assign(players.get(key), { onEnd }),
  release: key => players.delete(key),
};
const { createSoundService, MAX_PLAYING_VOICES } = require('.');

function finishLoading(error = null) {
  for (const player of [...players.values()]) {
    player.onLoad?.(error, { duration: 1 });
    player.onLoad = null;
  }
}

const getPlayingPlayers = () =>
  [...players.values()].filter(player => player.onEnd);

let soundBank;

beforeEach(() => {
  players.clear();
  soundBank = createSoundService().loadSounds(['bell_c5']);
});

function strikeBell(strikeCount = 1) {
  for (let index = 0; index < strikeCount; index += 1) {
    finishLoading();
    soundBank.play('bell_c5');
  }
}

test('preloads the file by its bundled name', () => {
  const expectedName = Platform.select({
    ios: '/bundle/bell_c5.wav',
    android: 'bell_c5',
  });

  expect([...players.values()]).toMatchObject([{ fileName: expectedName }]);
});

test('overlaps repeated strikes on separate players', () => {
  strikeBell(3);

  expect(getPlayingPlayers()).toHaveLength(3);
});

test('defers a strike until its file has loaded', () => {
  soundBank.play('bell_c5');
  expect(getPlayingPlayers()).toHaveLength(0);

  finishLoading();

  expect(getPlayingPlayers()).toHaveLength(1);
});

test('releases a player when its sound ends', () => {
  strikeBell();

  getPlayingPlayers()[0].onEnd(true);

  expect(getPlayingPlayers()).toHaveLength(0);
});

test('releases the oldest player beyond the voice limit', () => {
  strikeBell(MAX_PLAYING_VOICES);
  const [oldestPlayer] = getPlayingPlayers();

  strikeBell();

  expect(getPlayingPlayers()).toHaveLength(MAX_PLAYING_VOICES);
  expect(getPlayingPlayers()).not.toContain(oldestPlayer);
});

test('release frees playing players and those still loading', () => {
  strikeBell(2);

  soundBank.release();
  finishLoading();

  expect(players.size).toBe(0);
});

test('plays again after a failed load', () => {
  finishLoading({ code: -1 });
  soundBank.play('bell_c5');

  strikeBell();

  expect(getPlayingPlayers()).toHaveLength(1);
});

test('rejects a name that was not loaded', () => {
  expect(() => soundBank.play('drum_low')).toThrow('"drum_low" is not loaded');
});
