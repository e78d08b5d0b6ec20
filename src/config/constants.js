const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
export const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
export const FIRST_RETRY_DELAY_MS = SECOND_MS;
export const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
export const CLOCK_INTERVAL_MS = MINUTE_MS;
export const TOKEN_RENEWAL_AGE_MS = 24 * 60 * MINUTE_MS;

export const MAX_INTERNAL_ERROR_COUNT = 5;
export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;
export const MAX_PHOTO_FAILURE_COUNT = 3;
export const PHOTO_RETRY_DELAY_MS = 3 * SECOND_MS;

export const STORAGE_KEY_PREFIX = 'littleshelf:';

// The largest record, a reflection, is under 7 KB of JSON, so a row stays under 500 KB.
export const RECORDS_PER_CHUNK = 50;
