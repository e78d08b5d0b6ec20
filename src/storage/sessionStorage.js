const SESSION_KEY = 'session';
// Keychain keys allow only letters, digits, '.', '-' and '_'.
const TOKEN_KEY = 'littleshelf.sessionToken';
const UNREVOKED_TOKEN_KEY = 'littleshelf.unrevokedToken';

/** Keeps the session token in the keychain and the rest of the session in a row. */
export const createSessionStorage = (jsonStorage, secureStorage) => ({
  async readSession() {
    const [session, token] = await Promise.all([
      jsonStorage.readRow(SESSION_KEY),
      secureStorage.getItem(TOKEN_KEY),
    ]);
    if (token && !session) {
      // The iOS keychain outlives an uninstall.
      await secureStorage.removeItem(TOKEN_KEY);
    }
    return session && token ? { ...session, token } : null;
  },

  async writeSession({ token, ...session }) {
    // The token is written last and removed first, so it never meets another user's row.
    await jsonStorage.writeRow(SESSION_KEY, session);
    await secureStorage.setItem(TOKEN_KEY, token);
  },

  async removeSession() {
    await secureStorage.removeItem(TOKEN_KEY);
    await jsonStorage.removeRows([SESSION_KEY]);
  },

  // The token of a session that ended on this phone but not yet on the server.
  readUnrevokedToken: () => secureStorage.getItem(UNREVOKED_TOKEN_KEY),
  writeUnrevokedToken: token =>
    secureStorage.setItem(UNREVOKED_TOKEN_KEY, token),
  removeUnrevokedToken: () => secureStorage.removeItem(UNREVOKED_TOKEN_KEY),
});
