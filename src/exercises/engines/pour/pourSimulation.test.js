import { loadExercise } from '../../registry';
import { advancePour } from './pourSimulation';
import {
  createPourState,
  holdPitcher,
  isPourComplete,
  releasePitcher,
  startTapPour,
} from './pourState';

const water = loadExercise('pour-water-to-line').parts[0].setup;
const rice = loadExercise('pour-rice-through-funnel').parts[0].setup;

function simulateSeconds(setup, initialState, seconds, frameRate = 30) {
  let state = initialState;
  for (let frame = 0; frame < seconds * frameRate; frame += 1) {
    state = advancePour(setup, state, 1 / frameRate);
  }
  return state;
}

const holdOverVessel = (
  setup,
  vesselIndex,
  state = createPourState(setup),
  y = 160,
) => holdPitcher(state, { x: setup.vessels[vesselIndex].x, y });

const pourByTap = (state, vesselIndex) =>
  simulateSeconds(water, startTapPour(water, state, vesselIndex), 5);

test('holding the pitcher over a glass fills only that glass', () => {
  const state = simulateSeconds(water, holdOverVessel(water, 1), 2);

  expect(state.vesselVolumes.map(volume => volume > 0)).toEqual([
    false,
    true,
    false,
  ]);
});

test('passing over a glass pours nothing', () => {
  expect(
    simulateSeconds(water, holdOverVessel(water, 0), 0.2).pitcherVolume,
  ).toBe(1);
});

test('holding the pitcher away from every glass pours nothing', () => {
  const heldState = holdPitcher(createPourState(water), { x: 20, y: 300 });

  expect(simulateSeconds(water, heldState, 2).pitcherVolume).toBe(1);
});

test('the poured volume does not depend on the frame rate', () => {
  const [slowState, fastState] = [20, 120].map(frameRate =>
    simulateSeconds(water, holdOverVessel(water, 1), 2, frameRate),
  );

  expect(slowState.pitcherVolume).toBeCloseTo(fastState.pitcherVolume, 1);
});

test('pouring to every line empties the pitcher', () => {
  const state = [0, 1, 2].reduce(pourByTap, createPourState(water));

  expect(state.pitcherVolume).toBeCloseTo(0);
});

test('pouring to every line completes the part', () => {
  const state = [0, 1, 2].reduce(pourByTap, createPourState(water));

  expect(isPourComplete(water, state)).toBe(true);
});

test('the part is incomplete while a glass is below its line and water remains', () => {
  const state = [0, 1].reduce(pourByTap, createPourState(water));

  expect(isPourComplete(water, state)).toBe(false);
});

test('overfilling one glass leaves too little for the last', () => {
  const overfilledState = releasePitcher(
    simulateSeconds(water, holdOverVessel(water, 0), 3.5),
    false,
  );

  const state = [1, 2].reduce(pourByTap, overfilledState);

  expect(state.vesselVolumes[2]).toBeLessThan(
    water.vessels[2].targetVolume / 2,
  );
});

test('a full glass spills the excess', () => {
  const state = simulateSeconds(water, holdOverVessel(water, 0), 9);

  expect(state.spilledVolume).toBeCloseTo(1 - water.vessels[0].capacity);
});

test('gently poured rice all reaches the jar', () => {
  const state = simulateSeconds(rice, holdOverVessel(rice, 0), 8);

  expect(state.vesselVolumes[0]).toBeCloseTo(1);
  expect(isPourComplete(rice, state)).toBe(true);
});

test('pulling down overflows the funnel', () => {
  const pouringState = simulateSeconds(rice, holdOverVessel(rice, 0), 1);

  const state = simulateSeconds(
    rice,
    holdOverVessel(rice, 0, pouringState, 250),
    1,
  );

  expect(state.funnelVolume).toBe(rice.funnel.capacity);
  expect(state.spilledVolume).toBeGreaterThan(0);
});

test('a released pitcher comes to rest and stops producing states', () => {
  const heldState = simulateSeconds(water, holdOverVessel(water, 2), 1);

  const state = simulateSeconds(water, releasePitcher(heldState, false), 2);

  expect(advancePour(water, state, 0.016)).toBe(state);
});
