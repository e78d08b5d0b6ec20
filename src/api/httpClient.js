import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from '../config/constants';
import { ApiError, isAccessError, normalizeError } from './ApiError';

/** A captive portal answers 200 with a page, which must not acknowledge a write. */
function rejectHtmlResponse(response) {
  if (response.headers['content-type']?.startsWith('text/html')) {
    throw new ApiError({
      code: 'network_error',
      message: `Expected JSON from ${response.config.url}, received text/html.`,
    });
  }
  return response;
}

/**
 * Creates the axios instance. Requests accept two extra options: `idempotencyKey`,
 * and `sessionToken`, which replaces the current session's token.
 */
export function createHttpClient({
  apiUrl,
  adapter,
  getSessionToken,
  onAccessError,
}) {
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter,
    // The API reads a list as a repeated name, without brackets.
    paramsSerializer: { indexes: null },
  });

  httpClient.interceptors.request.use(config => {
    config.sessionToken ??= getSessionToken();
    if (config.sessionToken) {
      config.headers.set('Authorization', `Bearer ${config.sessionToken}`);
    }
    if (config.idempotencyKey) {
      config.headers.set('Idempotency-Key', config.idempotencyKey);
    }
    return config;
  });

  httpClient.interceptors.response.use(rejectHtmlResponse, axiosError => {
    const error = normalizeError(axiosError);
    if (isAccessError(error)) {
      onAccessError(error, axiosError.config.sessionToken);
    }
    throw error;
  });

  return httpClient;
}

export const getBody = response => response.data;
