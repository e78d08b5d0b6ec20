import { openAuthSessionAsync } from 'expo-web-browser';
import { SIGN_IN_REDIRECT_URL } from '../../config/links';

/** Resolves with the credential that the server's callback redirects to, or with null when cancelled. */
export async function signInWithBrowser(authorizationUrl, nonceHash) {
  const result = await openAuthSessionAsync(
    authorizationUrl,
    SIGN_IN_REDIRECT_URL,
    {
      // Otherwise Android closes the tab when the user leaves it to read a verification code.
      showInRecents: true,
    },
  );
  if (result.type !== 'success') {
    return null;
  }

  const { state, error, identityToken } = Object.fromEntries(
    new URL(result.url).searchParams,
  );
  if (state !== nonceHash) {
    throw new Error(
      'The state parameter of the sign-in redirect does not match the request.',
    );
  }
  if (error === 'cancelled') {
    return null;
  }
  if (!identityToken) {
    throw new Error(
      `The sign-in redirect has no identityToken; error is "${error}".`,
    );
  }
  return { identityToken };
}
