import { isInsideBounds } from '../../geometry';

/**
 * @typedef {object} PourSetup Volumes are fractions of the full pitcher; rates are per second.
 * @property {{x: number, y: number}} restPoint Position of the spout at rest.
 * @property {number} rimY Top of the vessels, or of the funnel.
 * @property {number} aimDistance Horizontal distance within which the pitcher aims at a vessel.
 * @property {{x: number, capacity: number, targetVolume: number}[]} vessels
 * @property {number} gentleRate
 * @property {number} steepRate
 * @property {{capacity: number, drainRate: number}} [funnel] Drains into the first vessel.
 */

/** The pitcher's touch area, relative to its spout. */
const PITCHER_BOUNDS = { x: -120, y: -16, width: 130, height: 132 };
/** A vessel's touch area starts this far above its rim. */
const RIM_TOUCH_MARGIN = 20;
const VESSEL_BOTTOM_Y = 380;
const LINE_TOLERANCE = 0.03;
const TOP_UP_VOLUME = 0.05;
const VOLUME_EPSILON = 1e-6;

export function createPourState(setup) {
  return {
    spout: setup.restPoint,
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
  return {
    ...PITCHER_BOUNDS,
    x: spout.x + PITCHER_BOUNDS.x,
    y: spout.y + PITCHER_BOUNDS.y,
  };
}

export function getVesselBounds(setup, vessel) {
  'worklet';
  const top = setup.rimY - RIM_TOUCH_MARGIN;
  return {
    x: vessel.x - setup.aimDistance,
    y: top,
    width: 2 * setup.aimDistance,
    height: VESSEL_BOTTOM_Y - top,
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

export function isPitcherEmpty(state) {
  'worklet';
  return state.pitcherVolume < VOLUME_EPSILON;
}

/** The part ends when every line is reached or the pitcher is empty, whatever the levels. */
export function isPourComplete(setup, state) {
  'worklet';
  const hasReachedLines = setup.vessels.every(
    (vessel, index) =>
      state.vesselVolumes[index] >= vessel.targetVolume - LINE_TOLERANCE,
  );
  const isFlowing = state.streamIndex >= 0 || state.funnelVolume > 0;
  return !isFlowing && (hasReachedLines || isPitcherEmpty(state));
}
