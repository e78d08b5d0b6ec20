import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { MAX_CHILD_COUNT } from '../../domain';

/**
 * Like `createSelector`, but returns the previous array when a recomputation yields
 * the same elements, so that an unrelated change renders nothing.
 */
export const createListSelector = (inputSelectors, computeList) =>
  createSelector(inputSelectors, computeList, {
    memoize: lruMemoize,
    memoizeOptions: {
      maxSize: MAX_CHILD_COUNT,
      resultEqualityCheck: shallowEqual,
    },
  });

/** Input selector for the argument that follows `state`. */
export const getFirstArgument = (_state, first) => first;
