import { useDeferredValue, useMemo, useState } from 'react';
import type { Schemas } from '../../api/types';
import { useUser } from '../../hooks/useUser';
import { createEntries, sortEntries, type SortOrder } from './exhibitorEntries';
import { filterEntries, listFacetValues, NO_FILTERS, type Facet, type Filters } from './filters';
import { useSavedNotes } from './useSavedCompanies';

export type ExhibitorSearch = ReturnType<typeof useExhibitorSearch>;

/** Searches, filters and sorts `exhibits` on the phone, so that all of it works offline. */
export function useExhibitorSearch(
  exhibits: Schemas['Exhibit'][] | undefined,
  filters: Filters,
  setFilters: (filters: Filters) => void,
) {
  const { profile } = useUser();
  const savedNotes = useSavedNotes();
  const [chosenOrder, setSortOrder] = useState<SortOrder>();
  // A keystroke paints the search field first, and the rows in a render that the next can interrupt.
  const appliedFilters = useDeferredValue(filters);
  const sortOrder = chosenOrder ?? (appliedFilters.isSaved ? 'booth' : 'match');

  const entries = useMemo(() => createEntries(exhibits ?? [], profile), [exhibits, profile]);
  const sortedEntries = useMemo(() => sortEntries(entries, sortOrder), [entries, sortOrder]);
  const results = useMemo(
    () => filterEntries(sortedEntries, appliedFilters, savedNotes),
    [sortedEntries, appliedFilters, savedNotes],
  );

  return {
    filters,
    sortOrder,
    results,
    savedNotes,
    totalCount: entries.length,
    hasSavedExhibitor: entries.some(({ company }) => savedNotes.has(company.id)),
    setSortOrder,
    updateFilters: (changes: Partial<Filters>) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters(NO_FILTERS),
    /** Counts the results that the filters would have after `changes`. */
    countResults: (changes: Partial<Filters>) =>
      filterEntries(entries, { ...filters, ...changes }, savedNotes).length,
    listValues: (facet: Facet) => listFacetValues(entries, filters, facet),
  };
}
