// Writes the exercises' sounds to src/assets/sounds. The output is deterministic.
const fs = require('node:fs');
const path = require('node:path');
const { WaveFile } = require('wavefile');

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/sounds');
const SAMPLE_RATE = 24000;
const MAX_SAMPLE_VALUE = 32767;
const FADE_IN_SECONDS = 0.003;
const FADE_OUT_FRACTION = 0.3;

const BELL_MIDI_NOTES = {
  bell_c5: 72,
  bell_d5: 74,
  bell_e5: 76,
  bell_f5: 77,
  bell_g5: 79,
  bell_a5: 81,
  bell_b5: 83,
  bell_c6: 84,
};

// `ratio` multiplies the fundamental; `decay` is the time constant in seconds.
const BELL_PARTIALS = [
  { ratio: 1, gain: 1, decay: 0.62 },
  { ratio: 2, gain: 0.22, decay: 0.36 },
  { ratio: 2.76, gain: 0.16, decay: 0.14 },
  { ratio: 4, gain: 0.07, decay: 0.12 },
  { ratio: 5.4, gain: 0.06, decay: 0.05 },
];

// Modes of a circular membrane. The upper ones carry the low drum on a phone speaker.
const DRUM_PARTIALS = [
  { ratio: 1, gain: 1, decay: 0.13 },
  { ratio: 1.59, gain: 0.55, decay: 0.08 },
  { ratio: 2.14, gain: 0.42, decay: 0.06 },
  { ratio: 2.65, gain: 0.3, decay: 0.045 },
  { ratio: 3.6, gain: 0.22, decay: 0.025 },
  { ratio: 5.65, gain: 0.12, decay: 0.01 },
];

const WOOD_PARTIALS = [
  { ratio: 1, gain: 1, decay: 0.018 },
  { ratio: 2.3, gain: 0.4, decay: 0.01 },
  { ratio: 3.9, gain: 0.15, decay: 0.006 },
];

const SHAKE_START_SECONDS = [0, 0.17, 0.34];
const SHAKE_RISE_SECONDS = 0.025;

function getNoteFrequency(midiNote) {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

function createStrikeSignal(frequency, partials) {
  return time =>
    partials.reduce(
      (sum, { ratio, gain, decay }) =>
        sum +
        gain *
          Math.exp(-time / decay) *
          Math.sin(2 * Math.PI * frequency * ratio * time),
      0,
    );
}

/** Bursts of low-pass filtered noise. `brightness` is the filter coefficient, from 0 to 1. */
function createShakerSignal(brightness) {
  const modulus = 2 ** 31 - 1;
  let seed = 1;
  let filteredNoise = 0;
  return time => {
    seed = (seed * 48271) % modulus;
    filteredNoise += brightness * ((2 * seed) / modulus - 1 - filteredNoise);
    const envelope = SHAKE_START_SECONDS.map(start =>
      Math.max(0, (time - start) / SHAKE_RISE_SECONDS),
    ).reduce((sum, phase) => sum + phase * Math.exp(-phase), 0);
    return filteredNoise * envelope;
  };
}

/** Raised-cosine gain that is 0 at both ends of the sound, which prevents clicks. */
function getFadeGain(time, duration) {
  const progress = Math.min(
    1,
    time / FADE_IN_SECONDS,
    (duration - time) / (duration * FADE_OUT_FRACTION),
  );
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

/** `peak` is a fraction of full scale, kept low to leave headroom for overlapping sounds. */
function writeSound(name, getSample, { duration, peak }) {
  const samples = Array.from(
    { length: Math.round(duration * SAMPLE_RATE) },
    (_, index) => {
      const time = index / SAMPLE_RATE;
      return getSample(time) * getFadeGain(time, duration);
    },
  );
  const gain = (peak * MAX_SAMPLE_VALUE) / Math.max(...samples.map(Math.abs));
  const waveFile = new WaveFile();
  waveFile.fromScratch(
    1,
    SAMPLE_RATE,
    '16',
    samples.map(sample => Math.round(sample * gain)),
  );
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.wav`),
    waveFile.toBuffer(),
  );
}

for (const [name, midiNote] of Object.entries(BELL_MIDI_NOTES)) {
  const signal = createStrikeSignal(getNoteFrequency(midiNote), BELL_PARTIALS);
  writeSound(name, signal, { duration: 2.2, peak: 0.32 });
}
writeSound('drum_low', createStrikeSignal(147, DRUM_PARTIALS), {
  duration: 0.6,
  peak: 0.5,
});
writeSound('drum_high', createStrikeSignal(294, DRUM_PARTIALS), {
  duration: 0.4,
  peak: 0.42,
});
writeSound('shaker_loud', createShakerSignal(0.85), {
  duration: 0.6,
  peak: 0.65,
});
writeSound('shaker_soft', createShakerSignal(0.5), {
  duration: 0.6,
  peak: 0.12,
});
writeSound('wood_tap', createStrikeSignal(520, WOOD_PARTIALS), {
  duration: 0.15,
  peak: 0.18,
});
