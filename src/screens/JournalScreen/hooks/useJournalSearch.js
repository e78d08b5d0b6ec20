import { useDeferredValue, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { createObservationsSelector } from '../../../state';

const PAGE_SIZE = 50;
const NO_FILTERS = { query: '', area: null, authorId: null, hasPhoto: null };
const NO_OBSERVATIONS = [];

/** Returns the child's matching observations, newest first and one page at a time. */
export function useJournalSearch(childId) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const deferredFilters = useDeferredValue(filters);
  const selectObservations = useMemo(
    () => createObservationsSelector({ ...deferredFilters, childId }),
    [deferredFilters, childId],
  );

  // The limit belongs to one selector, so a new search starts again from one page.
  const [paging, setPaging] = useState(null);
  const limit =
    paging?.selectObservations === selectObservations
      ? paging.limit
      : PAGE_SIZE;
  const observations = useSelector(state =>
    childId ? selectObservations(state, limit) : NO_OBSERVATIONS,
  );

  function loadNextPage() {
    if (observations.length === limit) {
      setPaging({ selectObservations, limit: limit + PAGE_SIZE });
    }
  }

  return {
    observations,
    loadNextPage,
    filters,
    isFiltered: !shallowEqual(deferredFilters, NO_FILTERS),
    updateFilters: changes => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
