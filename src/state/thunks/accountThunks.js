import { AppError, cleanText } from '../../domain';
import { selectUser } from '../selectors/sessionSelectors';
import { setRemovalNotice } from '../slices/sessionSlice';

export const retryLaunch =
  () =>
  (_dispatch, _getState, { session }) =>
    session.restoreSession();

/** Resolves with the user, or with null when the provider's sheet was cancelled. */
export const signIn =
  requestedProvider =>
  async (_dispatch, _getState, { api, identity, session }) => {
    const credential = await identity.signIn(requestedProvider).catch(cause => {
      throw new AppError(
        'identity_error',
        `Sign-in with ${requestedProvider} failed.`,
        { cause },
      );
    });
    if (!credential) {
      return null;
    }
    const { provider, ...body } = credential;
    const { sessionToken, user } = await api.signIn(provider, body);
    await session.startSession(sessionToken, user);
    return user;
  };

export const signOut =
  () =>
  (_dispatch, _getState, { session }) =>
    session.signOut();

export const signOutEverywhere =
  () =>
  (_dispatch, _getState, { api, session }) =>
    session.endSessionAfter(api.revokeAllSessions);

export const deleteAccount =
  () =>
  (_dispatch, _getState, { api, session }) =>
    session.endSessionAfter(api.deleteUser);

export const updateProfile =
  fields =>
  async (_dispatch, getState, { api, session }) => {
    const user = await api.updateUser({
      ...fields,
      displayName: fields.displayName && cleanText(fields.displayName),
    });
    // The other fields of the response may predate a concurrent request.
    const changes = Object.fromEntries(
      Object.keys(fields).map(name => [name, user[name]]),
    );
    await session.updateUser({ ...changes, id: user.id });
    return selectUser(getState());
  };

export const dismissRemovalNotice =
  () =>
  async (dispatch, getState, { storage }) => {
    await storage.removeRemovalNotice(selectUser(getState()));
    dispatch(setRemovalNotice(null));
  };
