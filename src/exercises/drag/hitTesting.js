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

/** Returns the item whose `area` is nearest to `point`: by edge, then by center, then the last. */
function findNearest(items, point) {
  'worklet';
  return items.reduce((nearest, item) => {
    const difference =
      getDistanceToArea(point, item.area) -
        getDistanceToArea(point, nearest.area) ||
      getDistance(point, item.area) - getDistance(point, nearest.area);
    return difference <= 0 ? item : nearest;
  }, items[0]);
}

/** `hitBoxes` are ordered back to front; each has the drawn `area` and a larger `touchArea`. */
export function findHitBox(hitBoxes, point) {
  'worklet';
  return findNearest(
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
  return findNearest(
    part.targets.filter(
      ({ area }) => getDistanceToArea(point, area) <= DROP_MARGIN,
    ),
    point,
  )?.id;
}
