// On a cold start, one press can arrive both as an event and as the initial notification.
const DUPLICATE_INTERVAL_MS = 30_000;

/** Delivers each press once, and holds the latest one while nothing is subscribed. */
export function createPressQueue() {
  const listeners = new Set();
  let lastPress = null;
  let pendingData = null;

  function deliverPendingData() {
    if (pendingData && listeners.size > 0) {
      const data = pendingData;
      pendingData = null;
      listeners.forEach(listener => listener(data));
    }
  }

  return {
    addPress({ id, data }) {
      if (
        lastPress?.id === id &&
        Date.now() - lastPress.time < DUPLICATE_INTERVAL_MS
      ) {
        return;
      }
      lastPress = { id, time: Date.now() };
      pendingData = data ?? {};
      deliverPendingData();
    },
    subscribe(listener) {
      listeners.add(listener);
      deliverPendingData();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
