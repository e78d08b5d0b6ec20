import { createSelector } from '@reduxjs/toolkit';

import { isRejected, listReflectionSaves } from '../operations';
import { selectAllReflections } from '../optimistic/records';
import { selectOperations } from './queueSelectors';

export const selectReflection = (state, childId, weekStart) =>
  selectAllReflections(state).find(
    reflection =>
      reflection.childId === childId && reflection.weekStart === weekStart,
  ) ?? null;

const selectConflictingSave = (state, childId, weekStart) =>
  listReflectionSaves(selectOperations(state), { childId, weekStart }).find(
    save => isRejected(save) && save.errorCode === 'reflection_conflict',
  );

/** Takes `(state, childId, weekStart)`. Returns both texts of a refused save, or null. */
export const selectReflectionConflict = createSelector(
  [selectConflictingSave, selectReflection],
  (save, reflection) =>
    save
      ? {
          id: save.id,
          childId: save.payload.childId,
          weekStart: save.payload.weekStart,
          localText: save.payload.text,
          remoteText: reflection?.text ?? '',
        }
      : null,
);
