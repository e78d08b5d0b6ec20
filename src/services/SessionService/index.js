import { Mutex } from 'async-mutex';
import { shallowEqual } from 'react-redux';

import { TOKEN_RENEWAL_AGE_MS } from '../../config/constants';
import { selectFamily } from '../../state';
import {
  closeFamily,
  closeSession,
  setPhase,
  setUser,
} from '../../state/slices/sessionSlice';
import {
  closeUserData,
  deleteCachedData,
  deleteFamilyData,
  deleteUserData,
  openUserData,
} from './localData';
import { mayPredateRestore } from './restoreDetection';

/** Owns the session token, and every transition between users and between families. */
export function createSessionService(services) {
  const { api, getNow, getTimeZone, restorePreferences, storage, store, sync } =
    services;
  const transitionLock = new Mutex();
  /** `{ token, tokenIssuedAt, user }`, or null while signed out. */
  let session = null;

  const runTransition = transition => transitionLock.runExclusive(transition);

  async function saveSession(nextSession) {
    await storage.writeSession(nextSession);
    session = nextSession;
  }

  async function readStoredSession() {
    await storage.migrateFormat();
    await restorePreferences();
    session = await storage.readSession();
    if (session) {
      await openUserData(services, session.user);
    } else {
      store.dispatch(setPhase('signedOut'));
    }
  }

  async function applyUser(user) {
    if (shallowEqual(user, session.user)) {
      return;
    }
    const previousFamilyId = session.user.familyId;
    await saveSession({ ...session, user });
    if (user.familyId === previousFamilyId) {
      store.dispatch(setUser(user));
      return;
    }
    const formerFamilyName = selectFamily(store.getState())?.name;
    await closeUserData(services, closeFamily());
    try {
      await openUserData(services, user, {
        formerFamilyName,
        shouldAwaitFirstPage: true,
      });
    } catch (error) {
      store.dispatch(setPhase('storageError'));
      throw error;
    }
  }

  /**
   * An expired session keeps the user's queue, drafts and pending photos for their
   * return. After a restore it also keeps the replica, to compare it with the server then.
   */
  async function endSession({ isExpired }) {
    const { user } = session;
    await closeUserData(services, closeSession({ isExpired }));
    session = null;
    try {
      if (!isExpired) {
        await deleteUserData(services, user);
      } else if (!(await mayPredateRestore(services, user))) {
        await deleteCachedData(services, user);
      }
    } finally {
      await storage.removeSession();
    }
  }

  /** Revokes the token of a sign-out that the server has not heard of yet. */
  async function revokeEndedSession() {
    const token = await storage.readUnrevokedToken();
    if (token) {
      await api.revokeSession(token).catch(error => {
        if (error.isRetryable) {
          throw error;
        }
      });
      await storage.removeUnrevokedToken();
    }
  }

  /** Discards the response if the session has changed during the request. */
  async function applyResponse(request, applyBody) {
    const requestSession = session;
    const body = await request;
    await runTransition(() => session === requestSession && applyBody(body));
  }

  async function refreshUser() {
    if (session) {
      await applyResponse(api.getUser(), applyUser);
    }
    if (session && getNow() - session.tokenIssuedAt > TOKEN_RENEWAL_AGE_MS) {
      await applyResponse(api.renewSession(), ({ sessionToken }) =>
        saveSession({
          ...session,
          token: sessionToken,
          tokenIssuedAt: getNow(),
        }),
      );
    }
    if (session && session.user.timeZone !== getTimeZone()) {
      await applyResponse(
        api.updateUser({ timeZone: getTimeZone() }),
        applyUser,
      );
    }
  }

  /** Never rejects: it runs again at each launch, reconnection and return to the foreground. */
  const refreshSession = () =>
    Promise.allSettled([revokeEndedSession(), refreshUser()]);

  return {
    refreshSession,
    getToken: () => session?.token,

    /** Resolves without waiting for the network. A failed read is repeated once. */
    restoreSession: () =>
      runTransition(async () => {
        await sync.stop();
        store.dispatch(setPhase('loading'));
        try {
          await readStoredSession().catch(readStoredSession);
          refreshSession();
        } catch {
          session = null;
          store.dispatch(setPhase('storageError'));
        }
      }),

    startSession: (token, user) =>
      runTransition(async () => {
        await sync.stop();
        await saveSession({ token, tokenIssuedAt: getNow(), user });
        await openUserData(services, user, { shouldAwaitFirstPage: true });
        refreshSession();
      }),

    /** Merges `fields` into the user with `fields.id`, if that user is still signed in. */
    updateUser: fields =>
      runTransition(async () => {
        if (session?.user.id === fields.id) {
          await applyUser({ ...session.user, ...fields });
        }
      }),

    // The next two hold the lock during their request, so that the access errors it
    // causes elsewhere are not mistaken for a removal or an expired session.
    leaveFamily: () =>
      runTransition(async () => {
        const { user } = session;
        await api.removeMember(user.familyId, user.id);
        await closeUserData(services, closeFamily());
        await deleteFamilyData(services, user);
        await applyUser({ ...user, familyId: null });
      }),

    endSessionAfter: sendRequest =>
      runTransition(async () => {
        await sendRequest();
        await endSession({ isExpired: false });
      }),

    signOut: () =>
      runTransition(async () => {
        if (session) {
          await storage.writeUnrevokedToken(session.token);
          await endSession({ isExpired: false });
          refreshSession();
        }
      }),

    /** Handles `invalid_session` or `not_a_member` from a request that carried `token`. */
    handleAccessError(error, token) {
      if (error.code === 'not_a_member') {
        refreshSession();
        return;
      }
      // If storage fails here, the stored token gets another 401 at the next launch.
      runTransition(
        () =>
          session && session.token === token && endSession({ isExpired: true }),
      ).catch(() => {});
    },

    /** Forgets the session without ending it, as a process exit does. */
    stop: () =>
      runTransition(async () => {
        await sync.stop();
        session = null;
      }),
  };
}
