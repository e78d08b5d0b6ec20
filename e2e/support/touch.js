const STAGE_WIDTH = 320;
const DRAG_STEP_COUNT = 6;
/** A pointer lifted while moving starts a fling, and Chromium then suppresses the next click. */
const REST_BEFORE_RELEASE_MS = 100;

/** Returns `stepCount + 1` evenly spaced points from `from` to `to`. */
function interpolatePoints(from, to, stepCount = DRAG_STEP_COUNT) {
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    x: from.x + ((to.x - from.x) * index) / stepCount,
    y: from.y + ((to.y - from.y) * index) / stepCount,
  }));
}

/** Returns the center of `locator` in page coordinates. */
async function getCenter(locator) {
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/**
 * Sends touch events through the DevTools protocol. A target is a locator or a
 * point, which `toPagePoint` converts. The context needs `hasTouch: true`.
 */
async function createTouch(page, toPagePoint = point => point) {
  const session = await page.context().newCDPSession(page);
  const activePoints = new Map();

  const resolveTarget = target =>
    target.boundingBox ? getCenter(target) : toPagePoint(target);

  function dispatchPoint(type, point, id) {
    activePoints.set(id, { x: point.x, y: point.y, id });
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...activePoints.values()],
    });
  }

  async function press(target, pointerId = 0) {
    await dispatchPoint('touchStart', await resolveTarget(target), pointerId);
  }

  async function move(target, pointerId = 0) {
    await dispatchPoint('touchMove', await resolveTarget(target), pointerId);
  }

  async function release(pointerId = 0) {
    const touchPoints = [activePoints.get(pointerId)];
    activePoints.delete(pointerId);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints,
    });
  }

  async function releaseAtRest(pointerId = 0) {
    await page.waitForTimeout(REST_BEFORE_RELEASE_MS);
    await release(pointerId);
  }

  /** Cancels every active pointer, as an incoming call does. */
  async function cancel() {
    activePoints.clear();
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchCancel',
      touchPoints: [],
    });
  }

  async function dispatchPath([firstPoint, ...otherPoints], pointerId) {
    await dispatchPoint('touchStart', firstPoint, pointerId);
    for (const point of otherPoints) {
      await dispatchPoint('touchMove', point, pointerId);
    }
    await releaseAtRest(pointerId);
  }

  async function tap(target, pointerId = 0) {
    await press(target, pointerId);
    await release(pointerId);
  }

  async function drag(from, to, pointerId = 0) {
    await dispatchPath(
      interpolatePoints(await resolveTarget(from), await resolveTarget(to)),
      pointerId,
    );
  }

  function followPath(points, pointerId = 0) {
    return dispatchPath(points.map(toPagePoint), pointerId);
  }

  return { press, move, release, releaseAtRest, cancel, tap, drag, followPath };
}

/** Like `createTouch`, with points in the open exercise's stage coordinates. */
async function createStageTouch(page) {
  const box = await page.getByTestId('stage').boundingBox();
  const scale = box.width / STAGE_WIDTH;
  return createTouch(page, ({ x, y }) => ({
    x: box.x + x * scale,
    y: box.y + y * scale,
  }));
}

module.exports = {
  createStageTouch,
  createTouch,
  getCenter,
  interpolatePoints,
};
