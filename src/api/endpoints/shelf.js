/** @import * as Schema from '../generated/schema' */

export const createShelfEndpoints = http => ({
  /** @param {{ childId: string, activityId: string } & Schema.ShelfItemUpdate} payload */
  putShelfItem: ({ childId, activityId, ...body }, options) =>
    http.put(`/children/${childId}/shelf-items/${activityId}`, body, options),
  deleteShelfItem: ({ childId, activityId, ...params }, options) =>
    http.delete(`/children/${childId}/shelf-items/${activityId}`, {
      ...options,
      params,
    }),
  /** @param {{ childId: string } & Schema.ShelfOrderUpdate} payload */
  reorderShelf: ({ childId, ...body }, options) =>
    http.put(`/children/${childId}/shelf-order`, body, options),
  /** @param {{ childId: string, activityId: string } & Schema.ReadinessMarkUpdate} payload */
  setReadiness: ({ childId, activityId, ...body }, options) =>
    http.put(`/children/${childId}/readiness/${activityId}`, body, options),
  clearReadiness: ({ childId, activityId }, options) =>
    http.delete(`/children/${childId}/readiness/${activityId}`, options),
});
