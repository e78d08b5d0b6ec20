import { createSelector } from '@reduxjs/toolkit';

import {
  canAddChild,
  getAgeMonths,
  isChildReadOnly,
  isUnderThree,
} from '../../domain';
import { selectToday } from './deviceSelectors';
import { selectIsPlusActive } from './familySelectors';

/** In order of creation, each with `ageMonths` and `isReadOnly`. */
export const selectChildren = createSelector(
  [state => state.replica.child, selectToday, selectIsPlusActive],
  (children, today, hasPlus) =>
    Object.values(children)
      .sort(
        (first, second) =>
          Date.parse(first.createdAt) - Date.parse(second.createdAt),
      )
      .map(child => ({
        ...child,
        ageMonths: getAgeMonths(child.birthDate, today),
        isReadOnly: isChildReadOnly(child, hasPlus),
      })),
);

export const selectChildById = (state, childId) =>
  selectChildren(state).find(child => child.id === childId) ?? null;

export const selectSelectedChild = state =>
  selectChildById(state, state.preferences.selectedChildId) ??
  selectChildren(state)[0] ??
  null;

export const selectSelectedChildId = state =>
  selectSelectedChild(state)?.id ?? null;

export const selectCanAddChild = state =>
  canAddChild(selectChildren(state), selectIsPlusActive(state));

export function selectShouldOfferEnvironmentMove(state, childId) {
  const child = selectChildById(state, childId);
  return (
    child?.environment === '0-3' &&
    !isUnderThree(child) &&
    !child.isReadOnly &&
    !state.preferences.dismissedEnvironmentOffers[childId]
  );
}
