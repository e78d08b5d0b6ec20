import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { searchActivities } from '../../../domain';
import { selectActivities, selectSelectedChild } from '../../../state';

export const SHORT_DURATION_MINUTES = 10;

const NO_FILTERS = {
  query: '',
  area: undefined,
  isForChildAge: false,
  isShort: false,
};

export function useCatalogSearch() {
  const activities = useSelector(selectActivities);
  const child = useSelector(selectSelectedChild);
  const [filters, setFilters] = useState(NO_FILTERS);
  const deferredFilters = useDeferredValue(filters);

  // The chosen environment lasts until another child is selected.
  const [choice, setChoice] = useState(null);
  const environment =
    choice && choice.childId === child?.id
      ? choice.environment
      : (child?.environment ?? '0-3');

  const matches = useMemo(() => {
    const { query, area, isForChildAge, isShort } = deferredFilters;
    return searchActivities(activities, {
      query,
      area,
      child: isForChildAge ? child : undefined,
      maxDurationMinutes: isShort ? SHORT_DURATION_MINUTES : undefined,
    });
  }, [activities, child, deferredFilters]);
  const results = useMemo(
    () => searchActivities(matches, { environment }),
    [matches, environment],
  );

  return {
    results,
    matchesInAnyEnvironment: matches,
    environment,
    setEnvironment: value =>
      setChoice({ childId: child?.id, environment: value }),
    filters,
    updateFilters: changes => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
