import fs from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import {
  bellSounds,
  drumSounds,
  shakerSounds,
  woodTapSound,
} from './soundNames';

const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const SOUND_NAMES = [
  ...bellSounds,
  ...Object.values(drumSounds),
  ...Object.values(shakerSounds),
  woodTapSound,
];
const C_MAJOR_FREQUENCIES = [
  523.25, 587.33, 659.26, 698.46, 783.99, 880, 987.77, 1046.5,
];

function readSound(name) {
  const file = new WaveFile(
    fs.readFileSync(path.join(SOUND_DIRECTORY, `${name}.wav`)),
  );
  return {
    sampleRate: file.fmt.sampleRate,
    samples: Array.from(file.getSamples(), sample => sample / 32768),
  };
}

/** Counts rising zero crossings in the middle of the sound, where the fundamental dominates. */
function measureFrequency(name) {
  const { samples, sampleRate } = readSound(name);
  const segment = samples.slice(samples.length * 0.4, samples.length * 0.8);
  const crossingIndexes = [...segment.keys()].filter(
    index => segment[index - 1] < 0 && segment[index] >= 0,
  );
  const sampleCount = crossingIndexes.at(-1) - crossingIndexes[0];
  return ((crossingIndexes.length - 1) * sampleRate) / sampleCount;
}

const getPeak = samples => Math.max(...samples.map(Math.abs));

test('the sound directory holds exactly the named sounds', () => {
  expect(fs.readdirSync(SOUND_DIRECTORY).sort()).toEqual(
    SOUND_NAMES.map(name => `${name}.wav`).sort(),
  );
});

test.each(bellSounds.map((name, index) => [name, C_MAJOR_FREQUENCIES[index]]))(
  '%s is within 5 cents of %d Hz',
  (name, expectedFrequency) => {
    const cents = 1200 * Math.log2(measureFrequency(name) / expectedFrequency);

    expect(Math.abs(cents)).toBeLessThan(5);
  },
);

test.each(SOUND_NAMES)('%s starts and ends without a click', name => {
  const { samples } = readSound(name);

  expect(getPeak(samples.slice(0, 4))).toBeLessThan(0.005);
  expect(getPeak(samples.slice(-24))).toBeLessThan(0.001);
});

test('a chord of three bells does not clip', () => {
  const [root, third, fifth] = [0, 2, 4].map(
    index => readSound(bellSounds[index]).samples,
  );

  const chord = root.map(
    (sample, index) => sample + third[index] + fifth[index],
  );

  expect(getPeak(chord)).toBeLessThan(1);
});

test('the high drum is an octave above the low drum', () => {
  expect(
    measureFrequency(drumSounds.high) / measureFrequency(drumSounds.low),
  ).toBeCloseTo(2, 1);
});

test('the loud shaker is at least 12 dB above the soft shaker', () => {
  const loudPeak = getPeak(readSound(shakerSounds.loud).samples);
  const softPeak = getPeak(readSound(shakerSounds.soft).samples);

  expect(20 * Math.log10(loudPeak / softPeak)).toBeGreaterThan(12);
});
