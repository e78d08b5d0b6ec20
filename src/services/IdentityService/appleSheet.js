import {
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';

/** Resolves with Apple's credential from the iOS system sheet, or with null when cancelled. */
export async function signInWithAppleSheet(nonceHash) {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: nonceHash,
      requestedScopes: [
        AppleAuthenticationScope.FULL_NAME,
        AppleAuthenticationScope.EMAIL,
      ],
    });
    // Apple sends the name with the first authorization only.
    const displayName = fullName?.givenName ?? undefined;
    return { identityToken, authorizationCode, displayName };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}
