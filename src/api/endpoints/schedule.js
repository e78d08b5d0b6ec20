/** @import * as Schema from '../generated/schema' */

export const createScheduleEndpoints = http => ({
  /** @param {Schema.ScheduleEntryCreate} body */
  createScheduleEntry: (body, options) =>
    http.post('/schedule-entries', body, options),
  /** @param {{ id: string } & Schema.ScheduleEntryUpdate} payload */
  updateScheduleEntry: ({ id, ...body }, options) =>
    http.patch(`/schedule-entries/${id}`, body, options),
  deleteScheduleEntry: ({ id }, options) =>
    http.delete(`/schedule-entries/${id}`, options),
});
