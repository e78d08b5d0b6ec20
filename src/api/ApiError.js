import { AppError } from '../domain';

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends AppError {
  constructor({
    code,
    message,
    status = null,
    isRetryable = true,
    retryAfterMs = 0,
  }) {
    super(code, message);
    this.name = 'ApiError';
    this.status = status;
    this.isRetryable = isRetryable;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Converts an axios error, which is not kept because it holds the bearer token. */
export function normalizeError({ response, message }) {
  if (!response?.status) {
    return new ApiError({ code: 'network_error', message });
  }
  const { status, data, headers } = response;
  // A response without an error code comes from a proxy and says nothing about the request.
  const isFromApi = typeof data?.code === 'string';
  return new ApiError({
    code: isFromApi ? data.code : 'server_error',
    message: isFromApi ? data.message : message,
    status,
    isRetryable:
      !isFromApi || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status),
    retryAfterMs: Number(headers['retry-after']) * 1000 || 0,
  });
}

/** Tests whether the session or the membership has ended, whatever the request was. */
export const isAccessError = error =>
  error.code === 'invalid_session' || error.code === 'not_a_member';

/** Tests whether the server refused this particular request, so that resending is futile. */
export const isFinalRejection = error =>
  error instanceof ApiError && !error.isRetryable && !isAccessError(error);
