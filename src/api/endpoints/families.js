import { getBody } from '../httpClient';

/** @import * as Schema from '../generated/schema' */

export const createFamilyEndpoints = http => ({
  /** @type {(body: Schema.FamilyCreate) => Promise<Schema.FamilyRead>} */
  createFamily: body => http.post('/families', body).then(getBody),
  /** @type {(code: string) => Promise<Schema.FamilyRead>} */
  joinFamily: code => http.post('/families/join', { code }).then(getBody),
  regenerateInviteCode: familyId => http.post(`/families/${familyId}/invite`),
  transferOwnership: (familyId, userId) =>
    http.put(`/families/${familyId}/owner`, { userId }),
  removeMember: (familyId, userId) =>
    http.delete(`/families/${familyId}/members/${userId}`),
  submitEntitlement: entitlement => http.post('/family/plus', { entitlement }),
  /** @type {() => Promise<Schema.ExportRead>} */
  createExport: () => http.post('/exports').then(getBody),
  /** @type {(id: string) => Promise<Schema.ExportRead>} */
  getExport: id => http.get(`/exports/${id}`).then(getBody),
});
