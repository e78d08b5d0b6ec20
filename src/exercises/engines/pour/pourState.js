import { getDistance, isInsideBounds } from '../../geometry';
import { getPouringTilt, PITCHER_HEIGHT } from './pitcherGeometry';

/**
 * @typedef {object} PourSetup Volumes are fractions of the full pitcher; rates are per second.
 * @property {{x: number, y: number}} home Position of the spout at rest.
 * @property {number} rimY Top of the vessels, or of the funnel.
 * @property {number} reach Horizontal distance within which the pitcher aims at a vessel.
 * @property {{x: number, capacity: number, targetVolume: number}[]} vessels
 * @property {number} gentleRate
 * @property {number} steepRate
 * @property {{capacity: number, drainRate: number}} [funnel] Drains into the first vessel.
 */

const GRIP_OFFSET = { x: -44, y: 54 };
/** Halfway from the grip to the spout, so aiming with either selects the same vessel. */
const AIM_OFFSET_X = 22;
const SPOUT_OFFSET = { x: -9, y: -20 };
const SPOUT_TOLERANCE = 12;
const GENTLE_EXTRA_TILT = 0.14;
const STEEP_EXTRA_TILT = 0.3;
/** Downward pointer travel, after the flow starts, that gives the steepest tilt. */
const STEEP_PULL_DISTANCE = 80;
const MOVE_SPEED = 14;
const TILT_SPEED = 4.5;
const LINE_TOLERANCE = 0.03;
const TOP_UP_VOLUME = 0.05;
const VOLUME_EPSILON = 1e-6;

export function createPourState(setup) {
  return {
    spout: setup.home,
    tilt: 0,
    pitcherVolume: 1,
    funnelVolume: 0,
    spilledVolume: 0,
    vesselVolumes: setup.vessels.map(() => 0),
    /** Index of the vessel under the stream, or -1. */
    streamIndex: -1,
    /** `{ x, y, anchorY }` of the finger on the pitcher. */
    grip: null,
    isSelected: false,
    /** `{ vesselIndex, remainingVolume }` of a pour started by a tap. */
    tapPour: null,
  };
}

export function getPitcherBounds(spout) {
  'worklet';
  return { x: spout.x - 120, y: spout.y - 16, width: 130, height: 132 };
}

export function getVesselBounds(setup, vessel) {
  'worklet';
  return {
    x: vessel.x - setup.reach,
    y: setup.rimY - 20,
    width: 2 * setup.reach,
    height: 400 - setup.rimY,
  };
}

export function findVesselIndex(setup, point) {
  'worklet';
  return setup.vessels.findIndex(vessel =>
    isInsideBounds(getVesselBounds(setup, vessel), point),
  );
}

export function holdPitcher(state, { x, y }) {
  'worklet';
  const anchorY =
    state.grip && state.streamIndex >= 0 ? Math.min(state.grip.anchorY, y) : y;
  return { ...state, grip: { x, y, anchorY }, tapPour: null };
}

export function releasePitcher(state, isSelected) {
  'worklet';
  return { ...state, grip: null, isSelected };
}

/** Pours up to the vessel's line, or a little more if it is already there. */
export function startTapPour(setup, state, vesselIndex) {
  'worklet';
  const missingVolume =
    setup.vessels[vesselIndex].targetVolume - state.vesselVolumes[vesselIndex];
  const remainingVolume = Math.min(
    state.pitcherVolume,
    missingVolume > LINE_TOLERANCE ? missingVolume : TOP_UP_VOLUME,
  );
  return { ...state, tapPour: { vesselIndex, remainingVolume } };
}

function getAimedIndex(setup, { grip, tapPour }) {
  'worklet';
  if (tapPour) {
    return tapPour.vesselIndex;
  }
  if (!grip || isInsideBounds(getPitcherBounds(setup.home), grip)) {
    return -1;
  }
  const aimX = Math.min(grip.x + AIM_OFFSET_X, setup.vessels.at(-1).x);
  return setup.vessels.findIndex(
    vessel => Math.abs(aimX - vessel.x) <= setup.reach,
  );
}

function getSpoutTarget(setup, state, aimedIndex) {
  'worklet';
  if (aimedIndex >= 0) {
    // The base of the pitcher has to clear the rim at every tilt.
    const clearance = PITCHER_HEIGHT * Math.max(0, Math.cos(state.tilt)) ** 2;
    return {
      x: setup.vessels[aimedIndex].x + SPOUT_OFFSET.x,
      y: setup.rimY + SPOUT_OFFSET.y - clearance,
    };
  }
  if (state.grip) {
    return { x: state.grip.x - GRIP_OFFSET.x, y: state.grip.y - GRIP_OFFSET.y };
  }
  const isLifted = state.isSelected && state.pitcherVolume > VOLUME_EPSILON;
  return { x: setup.home.x, y: setup.home.y - (isLifted ? 14 : 0) };
}

function fillVessel(setup, state, vesselIndex, volume) {
  'worklet';
  const total = state.vesselVolumes[vesselIndex] + volume;
  const vesselVolumes = [...state.vesselVolumes];
  vesselVolumes[vesselIndex] = Math.min(
    total,
    setup.vessels[vesselIndex].capacity,
  );
  return {
    ...state,
    vesselVolumes,
    spilledVolume: state.spilledVolume + (total - vesselVolumes[vesselIndex]),
  };
}

function fillFunnel(setup, state, volume, seconds) {
  'worklet';
  const total = state.funnelVolume + volume;
  const drainedVolume = Math.min(total, setup.funnel.drainRate * seconds);
  const funnelVolume = Math.min(total - drainedVolume, setup.funnel.capacity);
  const spilledVolume =
    state.spilledVolume + (total - drainedVolume - funnelVolume);
  return fillVessel(
    setup,
    { ...state, funnelVolume, spilledVolume },
    0,
    drainedVolume,
  );
}

function drainPitcher(state, volume) {
  'worklet';
  const remainingVolume = (state.tapPour?.remainingVolume ?? 0) - volume;
  return {
    ...state,
    pitcherVolume: state.pitcherVolume - volume,
    tapPour: remainingVolume > 0 ? { ...state.tapPour, remainingVolume } : null,
  };
}

/** Eases `value` toward `target` at a pace that does not depend on the frame rate. */
function easeToward(value, target, speed, seconds) {
  'worklet';
  return target + (value - target) * Math.exp(-speed * seconds);
}

/** Advances the simulation by `seconds`. Returns `state` itself when everything is at rest. */
export function advancePour(setup, state, seconds) {
  'worklet';
  const { grip, pitcherVolume } = state;
  const aimedIndex = getAimedIndex(setup, state);
  const isAimed = aimedIndex >= 0;
  const target = getSpoutTarget(setup, state, aimedIndex);
  if (
    !isAimed &&
    state.funnelVolume === 0 &&
    state.tilt < 0.002 &&
    getDistance(state.spout, target) < 0.1
  ) {
    return state;
  }

  const steepness = grip
    ? Math.min(1, (grip.y - grip.anchorY) / STEEP_PULL_DISTANCE)
    : 0;
  const pouringTilt = getPouringTilt(pitcherVolume);
  const tilt = isAimed
    ? easeToward(
        state.tilt,
        pouringTilt + GENTLE_EXTRA_TILT + steepness * STEEP_EXTRA_TILT,
        TILT_SPEED,
        seconds,
      )
    : easeToward(state.tilt, 0, MOVE_SPEED, seconds);
  const spout = {
    x: easeToward(state.spout.x, target.x, MOVE_SPEED, seconds),
    y: easeToward(state.spout.y, target.y, MOVE_SPEED, seconds),
  };

  // A started stream continues while the tilt catches up with the falling level.
  const isPouring =
    isAimed &&
    pitcherVolume > 0 &&
    (state.streamIndex === aimedIndex ||
      (tilt >= pouringTilt && Math.abs(spout.x - target.x) < SPOUT_TOLERANCE));
  const rate =
    setup.gentleRate + steepness * (setup.steepRate - setup.gentleRate);
  const volume = isPouring
    ? Math.min(
        rate * seconds,
        pitcherVolume,
        state.tapPour?.remainingVolume ?? Infinity,
      )
    : 0;
  const movedState = {
    ...drainPitcher(state, volume),
    spout,
    tilt,
    streamIndex: isPouring ? aimedIndex : -1,
  };

  if (setup.funnel) {
    return fillFunnel(setup, movedState, volume, seconds);
  }
  return isPouring
    ? fillVessel(setup, movedState, aimedIndex, volume)
    : movedState;
}

/** The work ends when every line is reached or the pitcher is empty, whatever the levels. */
export function isPourComplete(setup, state) {
  'worklet';
  const hasReachedLines = setup.vessels.every(
    (vessel, index) =>
      state.vesselVolumes[index] >= vessel.targetVolume - LINE_TOLERANCE,
  );
  const isFlowing = state.streamIndex >= 0 || state.funnelVolume > 0;
  return (
    !isFlowing && (hasReachedLines || state.pitcherVolume < VOLUME_EPSILON)
  );
}
