import { UPLOAD_TIMEOUT_MS } from '../../config/constants';
import { getBody } from '../httpClient';

/** @import * as Schema from '../generated/schema' */

export const createObservationEndpoints = http => ({
  /** @param {Schema.ObservationCreate} body */
  createObservation: (body, options) =>
    http.post('/observations', body, options),
  /** @param {{ id: string } & Schema.ObservationUpdate} payload */
  updateObservation: ({ id, ...body }, options) =>
    http.patch(`/observations/${id}`, body, options),
  deleteObservation: ({ id }, options) =>
    http.delete(`/observations/${id}`, options),
  /** @returns {Promise<Schema.ObservationRead>} */
  uploadPhoto({ id, file, supersededKeys }, options) {
    const form = new FormData();
    form.append('file', file);
    return http
      .post(`/observations/${id}/photo`, form, {
        ...options,
        params: { supersededKeys },
        timeout: UPLOAD_TIMEOUT_MS,
      })
      .then(getBody);
  },
  /** @type {(id: string) => Promise<Schema.PhotoUrls>} */
  getPhotoUrls: id => http.get(`/observations/${id}/photo`).then(getBody),
  deletePhoto: ({ id, supersededKeys }, options) =>
    http.delete(`/observations/${id}/photo`, {
      ...options,
      params: { supersededKeys },
    }),
});
