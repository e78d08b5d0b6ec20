import { createSelector } from '@reduxjs/toolkit';

import { isPlusActive } from '../../domain';
import { selectNow } from './deviceSelectors';
import { selectUser, selectUserId } from './sessionSelectors';

export const selectFamily = state =>
  state.replica.family[selectUser(state)?.familyId] ?? null;

const selectOwnerId = state => selectFamily(state)?.ownerId;

export const selectIsPlusActive = state =>
  isPlusActive(selectFamily(state), selectNow(state));

/** The owner first, then in order of joining. */
export const selectMembers = createSelector(
  [state => state.replica.member, selectOwnerId],
  (members, ownerId) =>
    Object.values(members).sort(
      (first, second) =>
        Number(second.userId === ownerId) - Number(first.userId === ownerId) ||
        Date.parse(first.joinedAt) - Date.parse(second.joinedAt),
    ),
);

/** Null for a former member. */
export const selectMemberById = (state, userId) =>
  state.replica.member[userId] ?? null;

export const selectOwner = state =>
  selectMemberById(state, selectOwnerId(state));

export const selectIsOwner = state =>
  selectOwnerId(state) === selectUserId(state);
