/** Distance in stage units below which a pointer counts as tapping or resting. */
const TOUCH_SLOP = 12;

/** `origins` holds the down position of each pointer that landed on a target. */
export const INITIAL_TRACKING = {
  activeId: null,
  hasMoved: false,
  origins: [],
};

function activatePointer(tracking, origin, handlers) {
  'worklet';
  if (tracking.activeId === origin.id) {
    return tracking;
  }
  if (tracking.activeId !== null) {
    handlers.onCancel();
  }
  handlers.onStart(origin);
  return { ...tracking, activeId: origin.id, hasMoved: false };
}

function findOrigin(tracking, pointerId) {
  'worklet';
  return tracking.origins.find(origin => origin.id === pointerId);
}

function removePointer(tracking, pointerId) {
  'worklet';
  const origins = tracking.origins.filter(origin => origin.id !== pointerId);
  return tracking.activeId === pointerId
    ? { activeId: null, hasMoved: false, origins }
    : { ...tracking, origins };
}

export function trackPointerDown(tracking, pointer, handlers) {
  'worklet';
  if (tracking.hasMoved || !handlers.hitTest(pointer)) {
    return tracking;
  }
  const next = { ...tracking, origins: [...tracking.origins, pointer] };
  return tracking.activeId === null
    ? activatePointer(next, pointer, handlers)
    : next;
}

export function trackPointerMove(tracking, pointer, handlers) {
  'worklet';
  const origin = findOrigin(tracking, pointer.id);
  if (!origin) {
    return tracking;
  }
  if (tracking.hasMoved) {
    handlers.onMove(pointer);
    return tracking;
  }
  if (Math.hypot(pointer.x - origin.x, pointer.y - origin.y) <= TOUCH_SLOP) {
    if (tracking.activeId === pointer.id) {
      handlers.onMove(pointer);
    }
    return tracking;
  }
  activatePointer(tracking, origin, handlers);
  handlers.onMove(pointer);
  // The other pointers are resting; without an origin, their release is not a tap.
  return { activeId: pointer.id, hasMoved: true, origins: [origin] };
}

export function trackPointerUp(tracking, pointer, handlers) {
  'worklet';
  const origin = findOrigin(tracking, pointer.id);
  if (!origin) {
    return tracking;
  }
  activatePointer(tracking, origin, handlers);
  handlers.onEnd(pointer, !tracking.hasMoved);
  return INITIAL_TRACKING;
}

export function trackPointerCancel(tracking, pointer, handlers) {
  'worklet';
  if (tracking.activeId === pointer.id) {
    handlers.onCancel();
  }
  return removePointer(tracking, pointer.id);
}
