export const selectAppPhase = state => state.session.phase;

export const selectUser = state => state.session.user;

export const selectUserId = state => state.session.user?.id ?? null;

export const selectIsSessionExpired = state =>
  state.session.isExpired && state.session.phase === 'signedOut';

export const selectRemovalNotice = state => state.session.removalNotice;
