import {
  FIRST_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
} from '../../config/constants';

/** Doubles with each failure. The jitter spreads phones out after a server restart. */
export function getBackoffDelayMs(failureCount) {
  const delayMs = Math.min(
    MAX_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
  );
  return delayMs * (0.5 + Math.random() / 2);
}
