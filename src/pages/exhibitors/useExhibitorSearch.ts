import { useMemo, useState } from 'react';
import type { Schemas } from '../../api/types';
import { useDebounce } from '../../hooks/useDebounce';
import { useUser } from '../../hooks/useUser';
import { createEntries, sortEntries, type SortOrder } from './exhibitorEntries';
import { filterEntries, listFacetValues, NO_FILTERS, type Facet, type Filters } from './filters';
import { useSavedNotes } from './useSavedCompanies';

// Long enough for a keystroke or a tap to paint before the rows do, and too short to notice.
const FILTER_DELAY_MS = 80;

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
  // Not useDeferredValue: FlashList changes its layout state while it renders, and crashes if React
  // then abandons that render.
  const appliedFilters = useDebounce(filters, FILTER_DELAY_MS);
  const sortOrder = chosenOrder ?? (appliedFilters.isSaved ? 'booth' : 'match');

  const entries = useMemo(() => createEntries(exhibits ?? [], profile), [exhibits, profile]);
  const sortedEntries = useMemo(() => sortEntries(entries, sortOrder), [entries, sortOrder]);
  const results = useMemo(
    () => filterEntries(sortedEntries, appliedFilters, savedNotes),
    [sortedEntries, appliedFilters, savedNotes],
  );

  return {
    filters,
    /** The filters that `results` reflects, which follow `filters` after a short delay. */
    appliedFilters,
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
