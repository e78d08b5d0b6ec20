import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';
import { Platform } from 'react-native';
import { createApi } from '../../api';
import { signInWithAppleSheet } from './appleSheet';
import { signInWithBrowser } from './browserSession';

const NONCE_BYTE_COUNT = 32;

function generateNonce() {
  const bytes = getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

/**
 * The provider and the browser see only the hash of the nonce. The server requires the
 * nonce itself, so an intercepted redirect is not enough to sign in.
 */
export function createIdentityService({ apiUrl, httpAdapter }) {
  const api = createApi({
    apiUrl,
    adapter: httpAdapter,
    getSessionToken: () => null,
  });

  async function requestCredential(provider, nonceHash) {
    if (provider === 'apple' && Platform.OS === 'ios') {
      return signInWithAppleSheet(nonceHash);
    }
    const { authorizationUrl } = await api.createAuthorizationUrl(provider, {
      nonceHash,
    });
    return signInWithBrowser(authorizationUrl, nonceHash);
  }

  return {
    async signIn(provider) {
      const nonce = generateNonce();
      const nonceHash = await digestStringAsync(
        CryptoDigestAlgorithm.SHA256,
        nonce,
      );
      const credential = await requestCredential(provider, nonceHash);
      return credential && { provider, nonce, ...credential };
    },
  };
}
