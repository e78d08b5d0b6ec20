/** @import * as Schema from '../generated/schema' */

export const createChildEndpoints = http => ({
  /** @param {Schema.ChildCreate} body */
  createChild: (body, options) => http.post('/children', body, options),
  /** @param {Schema.ChildUpdate} body */
  updateChild: (id, body) => http.patch(`/children/${id}`, body),
  deleteChild: id => http.delete(`/children/${id}`),
});
