import { createAccountEndpoints } from './endpoints/account';
import { createChildEndpoints } from './endpoints/children';
import { createContentEndpoints } from './endpoints/content';
import { createFamilyEndpoints } from './endpoints/families';
import { createGrowthEndpoints } from './endpoints/growth';
import { createInboxEndpoints } from './endpoints/inbox';
import { createObservationEndpoints } from './endpoints/observations';
import { createReflectionEndpoints } from './endpoints/reflections';
import { createScheduleEndpoints } from './endpoints/schedule';
import { createShelfEndpoints } from './endpoints/shelf';
import { createSyncEndpoints } from './endpoints/sync';
import { createHttpClient } from './httpClient';

export { isAccessError, isFinalRejection } from './ApiError';

/**
 * Returns one function per route. A queued operation is sent as
 * `api[operation.type](operation.payload, options)`, so the names and first
 * parameters of those functions are part of the stored queue format.
 */
export function createApi(clientOptions) {
  const http = createHttpClient(clientOptions);
  return {
    ...createAccountEndpoints(http),
    ...createChildEndpoints(http),
    ...createContentEndpoints(http),
    ...createFamilyEndpoints(http),
    ...createGrowthEndpoints(http),
    ...createInboxEndpoints(http),
    ...createObservationEndpoints(http),
    ...createReflectionEndpoints(http),
    ...createScheduleEndpoints(http),
    ...createShelfEndpoints(http),
    ...createSyncEndpoints(http),
  };
}
