/** @import * as Schema from '../generated/schema' */

export const createReflectionEndpoints = http => ({
  /** @param {{ childId: string, weekStart: string } & Schema.WeeklyReflectionUpdate} payload */
  saveReflection: ({ childId, weekStart, ...body }, options) =>
    http.put(`/children/${childId}/reflections/${weekStart}`, body, options),
});
