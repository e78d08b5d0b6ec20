import Sound from 'react-native-sound';

/** Android limits the audio tracks of one app, and the preloaded voices count too. */
export const MAX_PLAYING_VOICES = 16;

/** A native player that loads at once, plays at most once and then releases itself. */
function createVoice(name) {
  let isReleased = false;
  let onLoad = null;

  const player = new Sound(`${name}.wav`, Sound.MAIN_BUNDLE, () => {
    // The library ignores `play` and `release` until loading ends.
    if (isReleased) {
      player.release();
    } else {
      onLoad?.();
    }
  });

  function release() {
    isReleased = true;
    player.release();
  }

  function play(onEnd) {
    const startPlayer = () =>
      player.play(() => {
        release();
        onEnd();
      });
    if (player.isLoaded()) {
      startPlayer();
    } else {
      onLoad = startPlayer;
    }
  }

  return { play, release };
}

/**
 * Restarting a native player cuts its waveform and clicks, so each `play` takes
 * the preloaded voice of that name and preloads a replacement.
 */
function loadSounds(names) {
  // The music exercises must be audible with the silent switch on.
  Sound.setCategory('Playback', true);
  const preloadedVoices = new Map(names.map(name => [name, createVoice(name)]));
  const playingVoices = new Set();

  function play(name) {
    const voice = preloadedVoices.get(name);
    if (!voice) {
      throw new Error(`Sound "${name}" is not loaded.`);
    }
    if (playingVoices.size === MAX_PLAYING_VOICES) {
      const [oldestVoice] = playingVoices;
      oldestVoice.release();
      playingVoices.delete(oldestVoice);
    }
    playingVoices.add(voice);
    voice.play(() => playingVoices.delete(voice));
    preloadedVoices.set(name, createVoice(name));
  }

  function release() {
    for (const voices of [preloadedVoices, playingVoices]) {
      voices.forEach(voice => voice.release());
      voices.clear();
    }
  }

  return { play, release };
}

export function createSoundService() {
  return { loadSounds };
}
