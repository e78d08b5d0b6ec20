import axios from 'axios';

/**
 * Signs in with a token from the dev server, which the real verifier then checks.
 *
 * @param options.chooseLogin Resolves to a test login, or to null to cancel.
 */
export function createFakeIdentityService({ apiUrl, chooseLogin }) {
  return {
    async signIn(provider) {
      const login = await chooseLogin();
      if (!login) {
        return null;
      }
      const account = { provider, ...login };
      const { data } = await axios.post(
        `${apiUrl}/dev/identity-token`,
        account,
      );
      return {
        provider: account.provider,
        displayName: account.displayName,
        ...data,
      };
    },
  };
}
