import { getDistance, isInsideBounds } from '../../geometry';
import { getPouringTilt, PITCHER_HEIGHT } from './pitcherGeometry';
import { getPitcherBounds, isPitcherEmpty } from './pourState';

/** Position of the pointer on a held pitcher, relative to the spout. */
const GRIP_OFFSET = { x: -44, y: 54 };
/** Halfway from the grip to the spout, so aiming with either selects the same vessel. */
const AIM_OFFSET_X = 22;
/** Position of a pouring spout, relative to the center of the rim. */
const SPOUT_OFFSET = { x: -9, y: -20 };
const SPOUT_TOLERANCE = 12;
const SELECTED_LIFT_DISTANCE = 14;
/** Downward pointer travel, after the flow starts, that gives the steepest tilt. */
const STEEP_PULL_DISTANCE = 80;
const REST_DISTANCE = 0.1;

// In radians.
const GENTLE_EXTRA_TILT = 0.14;
const STEEP_EXTRA_TILT = 0.3;
const REST_TILT = 0.002;

// Exponential decay rates, per second.
const MOVE_SPEED = 14;
const TILT_SPEED = 4.5;

function getAimedIndex(setup, { grip, tapPour }) {
  'worklet';
  if (tapPour) {
    return tapPour.vesselIndex;
  }
  if (!grip || isInsideBounds(getPitcherBounds(setup.restPoint), grip)) {
    return -1;
  }
  const aimX = Math.min(grip.x + AIM_OFFSET_X, setup.vessels.at(-1).x);
  return setup.vessels.findIndex(
    vessel => Math.abs(aimX - vessel.x) <= setup.aimDistance,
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
  const isLifted = state.isSelected && !isPitcherEmpty(state);
  return {
    x: setup.restPoint.x,
    y: setup.restPoint.y - (isLifted ? SELECTED_LIFT_DISTANCE : 0),
  };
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

/** Eases `value` toward `target` at a rate that does not depend on the frame rate. */
function easeToward(value, target, speed, seconds) {
  'worklet';
  return target + (value - target) * Math.exp(-speed * seconds);
}

/** Returns 0 for the gentlest pour and 1 for the steepest. */
function getSteepness({ grip }) {
  'worklet';
  return grip ? Math.min(1, (grip.y - grip.anchorY) / STEEP_PULL_DISTANCE) : 0;
}

function getPouredVolume(setup, state, seconds) {
  'worklet';
  const rate =
    setup.gentleRate +
    getSteepness(state) * (setup.steepRate - setup.gentleRate);
  return Math.min(
    rate * seconds,
    state.pitcherVolume,
    state.tapPour?.remainingVolume ?? Infinity,
  );
}

function isAtRest(state, spoutTarget) {
  'worklet';
  return (
    state.funnelVolume === 0 &&
    state.tilt < REST_TILT &&
    getDistance(state.spout, spoutTarget) < REST_DISTANCE
  );
}

/** Advances the simulation by `seconds`. Returns `state` itself when everything is at rest. */
export function advancePour(setup, state, seconds) {
  'worklet';
  const aimedIndex = getAimedIndex(setup, state);
  const isAimed = aimedIndex >= 0;
  const target = getSpoutTarget(setup, state, aimedIndex);
  if (!isAimed && isAtRest(state, target)) {
    return state;
  }

  const pouringTilt = getPouringTilt(state.pitcherVolume);
  const aimedTilt =
    pouringTilt + GENTLE_EXTRA_TILT + getSteepness(state) * STEEP_EXTRA_TILT;
  const tilt = isAimed
    ? easeToward(state.tilt, aimedTilt, TILT_SPEED, seconds)
    : easeToward(state.tilt, 0, MOVE_SPEED, seconds);
  const spout = {
    x: easeToward(state.spout.x, target.x, MOVE_SPEED, seconds),
    y: easeToward(state.spout.y, target.y, MOVE_SPEED, seconds),
  };

  const canStartStream =
    tilt >= pouringTilt && Math.abs(spout.x - target.x) < SPOUT_TOLERANCE;
  // A started stream continues while the tilt lags behind the falling level.
  const isPouring =
    isAimed &&
    state.pitcherVolume > 0 &&
    (state.streamIndex === aimedIndex || canStartStream);
  const volume = isPouring ? getPouredVolume(setup, state, seconds) : 0;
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
