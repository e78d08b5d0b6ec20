import { minTouchTarget } from '../../theme';
import { getDistance, getDistanceToArea } from '../geometry';
import { SUPPLY_ID } from './placements';

/** Distance in stage units by which a drop or tap may miss a target. */
const DROP_MARGIN = 24;

export function expandToTouchTarget(area) {
  return {
    ...area,
    width: Math.max(area.width, minTouchTarget.child),
    height: Math.max(area.height, minTouchTarget.child),
  };
}

/** Compares by the distance to the edge, and on a tie by the distance to the center. */
function isNearer(area, otherArea, point) {
  'worklet';
  const edgeDistance = getDistanceToArea(point, area);
  const otherEdgeDistance = getDistanceToArea(point, otherArea);
  return edgeDistance === otherEdgeDistance
    ? getDistance(point, area) < getDistance(point, otherArea)
    : edgeDistance < otherEdgeDistance;
}

/** Returns the item whose `area` is nearest to `point`. A tie goes to the later item. */
function findNearestItem(items, point) {
  'worklet';
  return items.reduce(
    (nearest, item) =>
      isNearer(nearest.area, item.area, point) ? nearest : item,
    items[0],
  );
}

/** `hitBoxes` are ordered back to front; each has the drawn `area` and a larger `touchArea`. */
export function findHitBox(hitBoxes, point) {
  'worklet';
  return findNearestItem(
    hitBoxes.filter(
      ({ touchArea }) => getDistanceToArea(point, touchArea) === 0,
    ),
    point,
  );
}

/** Returns the id of the target at `point`, `SUPPLY_ID`, or undefined outside both. */
export function findDestinationId(part, point) {
  if (getDistanceToArea(point, part.supplyArea) === 0) {
    return SUPPLY_ID;
  }
  return findNearestItem(
    part.targets.filter(
      ({ area }) => getDistanceToArea(point, area) <= DROP_MARGIN,
    ),
    point,
  )?.id;
}
