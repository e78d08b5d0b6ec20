import { getBody } from '../httpClient';

/** @import * as Schema from '../generated/schema' */

export const createAccountEndpoints = http => ({
  /** @type {(provider: 'apple' | 'google', body: Schema.AuthorizationUrlRequest) => Promise<Schema.AuthorizationUrlResponse>} */
  createAuthorizationUrl: (provider, body) =>
    http.post(`/auth/${provider}/authorization-url`, body).then(getBody),
  /** @type {(provider: 'apple' | 'google', body: Schema.SignInRequest) => Promise<Schema.SignInResponse>} */
  signIn: (provider, body) =>
    http.post(`/auth/${provider}`, body).then(getBody),
  /** @type {() => Promise<Schema.SessionTokenResponse>} */
  renewSession: () => http.post('/auth/refresh').then(getBody),
  revokeSession: sessionToken => http.delete('/auth/session', { sessionToken }),
  revokeAllSessions: () => http.delete('/auth/sessions'),
  /** @type {() => Promise<Schema.UserRead>} */
  getUser: () => http.get('/me').then(getBody),
  /** @type {(body: Schema.UserUpdate) => Promise<Schema.UserRead>} */
  updateUser: body => http.patch('/me', body).then(getBody),
  deleteUser: () => http.delete('/me'),
});
