import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`, and only the original's TZ affects Date.
const { env } = runInThisContext('process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(originalTimeZone));

/** Sets the local IANA time zone until the end of the current test. */
export function setTimeZone(timeZone) {
  env.TZ = timeZone;
}
