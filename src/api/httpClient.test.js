import { AxiosError } from 'axios';

import { createApi, isFinalRejection } from '.';

function createApiWithResponse(response) {
  const adapter = jest.fn(async config => {
    const fullResponse = response && { config, headers: {}, ...response };
    if (!response || !config.validateStatus(response.status)) {
      throw new AxiosError(
        'Request failed',
        undefined,
        config,
        null,
        fullResponse,
      );
    }
    return fullResponse;
  });
  const api = createApi({
    adapter,
    getSessionToken: () => 'secret-token',
    onAccessError: () => {},
  });
  return { api, getHeaders: () => adapter.mock.lastCall[0].headers };
}

const getError = response =>
  createApiWithResponse(response)
    .api.getUser()
    .catch(error => error);

it('sends the session token as a bearer header', async () => {
  const { api, getHeaders } = createApiWithResponse({ status: 200 });
  await api.getUser();
  expect(getHeaders().get('Authorization')).toBe('Bearer secret-token');
});

it('keeps the session token out of errors', async () => {
  expect(JSON.stringify(await getError({ status: 500 }))).not.toContain(
    'secret-token',
  );
});

it.each([
  ['no response', 'network_error', undefined],
  [
    "a captive portal's page",
    'network_error',
    { status: 200, headers: { 'content-type': 'text/html' } },
  ],
  ["a proxy's error page", 'server_error', { status: 502, data: '<html>' }],
  [
    'an API error',
    'family_full',
    { status: 409, data: { code: 'family_full' } },
  ],
])('reports %s as %s', async (_description, code, response) => {
  expect(await getError(response)).toMatchObject({ code });
});

it.each([
  [403, 'forbidden', true],
  [422, 'validation_error', true],
  [401, 'invalid_session', false],
  [403, 'not_a_member', false],
  [408, 'timeout', false],
  [429, 'rate_limited', false],
  [503, 'service_unavailable', false],
])('treats %i %s as a final rejection: %s', async (status, code, expected) => {
  expect(isFinalRejection(await getError({ status, data: { code } }))).toBe(
    expected,
  );
});

it('converts Retry-After to milliseconds', async () => {
  expect(
    await getError({ status: 429, headers: { 'retry-after': '12' } }),
  ).toMatchObject({ retryAfterMs: 12000 });
});

it('revalidates content with its ETag', async () => {
  const { api, getHeaders } = createApiWithResponse({ status: 304 });
  await api.getContent('catalog', 'W/"1"');
  expect(getHeaders().get('If-None-Match')).toBe('W/"1"');
});

it('returns null for content that is not modified', async () => {
  const { api } = createApiWithResponse({ status: 304 });
  expect(await api.getContent('catalog', 'W/"1"')).toBeNull();
});
