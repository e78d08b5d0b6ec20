import { getDistance, subdivideSegment } from '../../geometry';
import { POINT_SPACING } from './strokeSampling';

// Distances are in stage units.
const PATH_TOLERANCE = 32;
const TOUCH_DOWN_RADIUS = 56;
const LOOKAHEAD_POINT_COUNT = 16;
const END_SNAP_POINT_COUNT = 6;
/** Cosine of the widest angle between a movement and the stroke that still draws. */
const MIN_DIRECTION_COSINE = 0.7;
/** Pointer travel allowed per unit of progress. The remainder is excess travel. */
const TRAVEL_PER_PROGRESS = 2;
/** A touch with more excess travel has left the line, and draws nothing until it lifts. */
const MAX_EXCESS_TRAVEL = 230;
/** A touch with more excess travel is a scribble, and loses what it drew of the current stroke. */
const SCRIBBLE_EXCESS_TRAVEL = 2 * MAX_EXCESS_TRAVEL;

/** `pointIndex` is the last drawn point of the stroke at `strokeIndex`. */
export const INITIAL_TRACE = { strokeIndex: 0, pointIndex: 0, touch: null };

export function isTraceComplete(strokes, state) {
  'worklet';
  return state.strokeIndex === strokes.length;
}

/** Returns the point where drawing continues, or the final point of a complete trace. */
export function getHeadPoint(strokes, state) {
  'worklet';
  return isTraceComplete(strokes, state)
    ? strokes.at(-1).at(-1)
    : strokes[state.strokeIndex][state.pointIndex];
}

export function getDrawnStrokes(strokes, { strokeIndex, pointIndex }) {
  'worklet';
  const finishedStrokes = strokes.slice(0, strokeIndex);
  return pointIndex === 0
    ? finishedStrokes
    : [...finishedStrokes, strokes[strokeIndex].slice(0, pointIndex + 1)];
}

/** Returns the index from which a touch at `point` follows the stroke, or -1 if it is too far. */
export function findEntryIndex(strokes, state, point) {
  'worklet';
  if (isTraceComplete(strokes, state)) {
    return -1;
  }
  if (getDistance(getHeadPoint(strokes, state), point) <= TOUCH_DOWN_RADIUS) {
    return state.pointIndex;
  }
  return strokes[state.strokeIndex]
    .slice(0, state.pointIndex)
    .findIndex(drawnPoint => getDistance(drawnPoint, point) <= PATH_TOLERANCE);
}

/** Returns the lookahead index nearest to `point` that passes `isEligible`, or `startIndex`. */
function findNearestIndex(stroke, startIndex, point, isEligible) {
  'worklet';
  const endIndex = Math.min(
    startIndex + LOOKAHEAD_POINT_COUNT,
    stroke.length - 1,
  );
  let nearestIndex = startIndex;
  let nearestDistance = Math.min(
    PATH_TOLERANCE,
    getDistance(stroke[startIndex], point),
  );
  for (let index = startIndex + 1; index <= endIndex; index += 1) {
    const distance = getDistance(stroke[index], point);
    if (distance < nearestDistance && isEligible(index)) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

export function finishStroke(state) {
  'worklet';
  return {
    strokeIndex: state.strokeIndex + 1,
    pointIndex: 0,
    touch: state.touch && { ...state.touch, index: 0, initialPointIndex: 0 },
  };
}

function drawToIndex(strokes, state, index) {
  'worklet';
  return index >= strokes[state.strokeIndex].length - 1 - END_SNAP_POINT_COUNT
    ? finishStroke(state)
    : { ...state, pointIndex: Math.max(state.pointIndex, index) };
}

export function startTouch(strokes, state, point) {
  'worklet';
  const index = findEntryIndex(strokes, state, point);
  return index < 0
    ? state
    : {
        ...state,
        touch: {
          index,
          point,
          excessTravel: 0,
          initialPointIndex: state.pointIndex,
        },
      };
}

function stepTouch(strokes, state, point) {
  'worklet';
  const { touch } = state;
  if (!touch || isTraceComplete(strokes, state)) {
    return state;
  }
  const stroke = strokes[state.strokeIndex];
  const travel = getDistance(touch.point, point);
  // Direction also separates the two passes over a retraced stem, as in m or p.
  const isAlongMovement = index => {
    const dotProduct =
      (stroke[index].x - stroke[index - 1].x) * (point.x - touch.point.x) +
      (stroke[index].y - stroke[index - 1].y) * (point.y - touch.point.y);
    return dotProduct > MIN_DIRECTION_COSINE * POINT_SPACING * travel;
  };
  const index =
    touch.excessTravel > MAX_EXCESS_TRAVEL
      ? touch.index
      : findNearestIndex(stroke, touch.index, point, isAlongMovement);
  const allowedTravel =
    (index - touch.index) * POINT_SPACING * TRAVEL_PER_PROGRESS;
  const excessTravel = Math.max(0, touch.excessTravel + travel - allowedTravel);
  if (excessTravel > SCRIBBLE_EXCESS_TRAVEL) {
    return { ...state, pointIndex: touch.initialPointIndex, touch: null };
  }
  const movedState = {
    ...state,
    touch: { ...touch, index, point, excessTravel },
  };
  return index > touch.index
    ? drawToIndex(strokes, movedState, index)
    : movedState;
}

export function moveTouch(strokes, state, point) {
  'worklet';
  if (!state.touch) {
    return state;
  }
  return subdivideSegment(state.touch.point, point, 2 * POINT_SPACING).reduce(
    (steppedState, stepPoint) => stepTouch(strokes, steppedState, stepPoint),
    state,
  );
}

export function endTouch(state) {
  'worklet';
  return { ...state, touch: null };
}

/** A tap draws a dot, or extends the line to a point shortly ahead of its head. */
export function applyTap(strokes, state, point) {
  'worklet';
  if (findEntryIndex(strokes, state, point) !== state.pointIndex) {
    return state;
  }
  const stroke = strokes[state.strokeIndex];
  return drawToIndex(
    strokes,
    state,
    findNearestIndex(stroke, state.pointIndex, point, () => true),
  );
}
