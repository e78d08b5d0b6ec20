import { createHash } from 'node:crypto';
import { AxiosError } from 'axios';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createIdentityService } from '.';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
    getRandomValues: crypto.randomFillSync,
  };
});

const hashNonce = nonce => createHash('sha256').update(nonce).digest('hex');

const httpAdapter = jest.fn(async config => ({
  config,
  status: 200,
  headers: {},
  data: {
    authorizationUrl: `https://provider.example.test/?state=${JSON.parse(config.data).nonceHash}`,
  },
}));
const identity = createIdentityService({
  apiUrl: 'https://api.example.test',
  httpAdapter,
});

/** Ends the browser session as the server's callback does. */
function setRedirectParameters(parameters) {
  openAuthSessionAsync.mockImplementation(
    async (authorizationUrl, redirectUrl) => {
      const state = new URL(authorizationUrl).searchParams.get('state');
      return {
        type: 'success',
        url: `${redirectUrl}?${new URLSearchParams({ state, ...parameters })}`,
      };
    },
  );
}

beforeEach(() => jest.clearAllMocks());

describe.each(
  Platform.select({ ios: ['google'], android: ['apple', 'google'] }),
)('%s in the system browser', provider => {
  beforeEach(() => setRedirectParameters({ identityToken: 'encrypted-token' }));

  test('returns the redirect’s token and a 32-byte nonce', async () => {
    expect(await identity.signIn(provider)).toEqual({
      provider,
      identityToken: 'encrypted-token',
      nonce: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
  });

  test('requests the authorization URL with the hash of the nonce', async () => {
    const { nonce } = await identity.signIn(provider);

    expect(httpAdapter.mock.lastCall[0]).toMatchObject({
      url: `/auth/${provider}/authorization-url`,
      data: JSON.stringify({ nonceHash: hashNonce(nonce) }),
    });
  });

  test('keeps the nonce out of the browser', async () => {
    const { nonce } = await identity.signIn(provider);

    expect(JSON.stringify(openAuthSessionAsync.mock.lastCall)).not.toContain(
      nonce,
    );
  });

  test('uses a new nonce for each attempt', async () => {
    const firstCredential = await identity.signIn(provider);
    const secondCredential = await identity.signIn(provider);

    expect(secondCredential.nonce).not.toBe(firstCredential.nonce);
  });

  test.each(['cancel', 'dismiss'])(
    'returns null when the browser reports %s',
    async type => {
      openAuthSessionAsync.mockResolvedValue({ type });

      expect(await identity.signIn(provider)).toBeNull();
    },
  );

  test('returns null when the user cancels on the provider’s page', async () => {
    setRedirectParameters({ error: 'cancelled' });

    expect(await identity.signIn(provider)).toBeNull();
  });

  test('rejects when the callback reports a failure', async () => {
    setRedirectParameters({ error: 'failed' });

    await expect(identity.signIn(provider)).rejects.toThrow('"failed"');
  });

  test('rejects a redirect that belongs to another request', async () => {
    setRedirectParameters({
      state: hashNonce('other'),
      identityToken: 'other-token',
    });

    await expect(identity.signIn(provider)).rejects.toThrow('state');
  });

  test('rejects without opening the browser when the server is unreachable', async () => {
    httpAdapter.mockRejectedValueOnce(
      new AxiosError('Network Error', AxiosError.ERR_NETWORK, {}),
    );

    await expect(identity.signIn(provider)).rejects.toMatchObject({
      code: 'network_error',
    });
    expect(openAuthSessionAsync).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  describe('apple in the system sheet', () => {
    const credential = {
      identityToken: 'apple-token',
      authorizationCode: 'apple-code',
    };
    const createCodedError = code => Object.assign(new Error(code), { code });

    test('returns the token, the authorization code and the given name', async () => {
      signInAsync.mockResolvedValue({
        ...credential,
        fullName: { givenName: 'Ana', familyName: 'Núñez' },
      });

      expect(await identity.signIn('apple')).toMatchObject({
        ...credential,
        provider: 'apple',
        displayName: 'Ana',
      });
    });

    test('gives Apple the hash of the nonce', async () => {
      signInAsync.mockResolvedValue(credential);

      const { nonce } = await identity.signIn('apple');

      expect(signInAsync.mock.lastCall[0].nonce).toBe(hashNonce(nonce));
    });

    test.each([null, { givenName: null, familyName: null }])(
      'omits the name when fullName is %j',
      async fullName => {
        signInAsync.mockResolvedValue({ ...credential, fullName });

        expect((await identity.signIn('apple')).displayName).toBeUndefined();
      },
    );

    test('returns null when the sheet is cancelled', async () => {
      signInAsync.mockRejectedValue(createCodedError('ERR_REQUEST_CANCELED'));

      expect(await identity.signIn('apple')).toBeNull();
    });

    test('rejects when the authorization fails', async () => {
      signInAsync.mockRejectedValue(createCodedError('ERR_REQUEST_FAILED'));

      await expect(identity.signIn('apple')).rejects.toThrow(
        'ERR_REQUEST_FAILED',
      );
    });
  });
}
