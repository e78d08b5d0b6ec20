/** @import * as Schema from '../generated/schema' */

const NOT_MODIFIED_STATUS = 304;

export const createContentEndpoints = http => ({
  /**
   * @param {'catalog' | 'guides'} name
   * @returns {Promise<{ etag: string, lists: Schema.CatalogResponse | Schema.GuidesResponse } | null>}
   *   null when `etag` is still current
   */
  async getContent(name, etag, options) {
    const response = await http.get(`/${name}`, {
      ...options,
      headers: etag ? { 'If-None-Match': etag } : {},
      validateStatus: status =>
        status === 200 || status === NOT_MODIFIED_STATUS,
    });
    return response.status === NOT_MODIFIED_STATUS
      ? null
      : { etag: response.headers.etag, lists: response.data };
  },
});
