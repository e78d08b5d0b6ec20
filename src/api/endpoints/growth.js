/** @import * as Schema from '../generated/schema' */

export const createGrowthEndpoints = http => ({
  /** @param {Schema.GrowthRecordCreate} body */
  createGrowthRecord: (body, options) =>
    http.post('/growth-records', body, options),
  /** @param {{ id: string } & Schema.GrowthRecordUpdate} payload */
  updateGrowthRecord: ({ id, ...body }, options) =>
    http.patch(`/growth-records/${id}`, body, options),
  deleteGrowthRecord: ({ id }, options) =>
    http.delete(`/growth-records/${id}`, options),
});
