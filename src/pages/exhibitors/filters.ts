import { ENUM_VALUES } from '../../api/constraints';
import type { Schemas } from '../../api/types';
import { toSearchKey } from '../../domain/text';
import type { ExhibitorEntry } from './exhibitorEntries';
import type { SavedNotes } from './useSavedCompanies';

export const TOGGLES = ['isSaved', 'isLocal', 'isMatch', 'hasNoRelocation'] as const;
export type Toggle = (typeof TOGGLES)[number];

export const FACETS = ['industry', 'jobType', 'prefecture'] as const;
export type Facet = (typeof FACETS)[number];
export type FacetValue = Schemas['Industry'] | Schemas['JobType'] | Schemas['Prefecture'];

/** The values within a facet are alternatives, and an empty facet allows any value. */
export type Filters = { searchText: string } & Record<Toggle, boolean> &
  Record<Facet, FacetValue[]>;

export const NO_FILTERS: Filters = {
  searchText: '',
  isSaved: false,
  isLocal: false,
  isMatch: false,
  hasNoRelocation: false,
  industry: [],
  jobType: [],
  prefecture: [],
};

const FACET_VALUES: Record<Facet, readonly FacetValue[]> = {
  industry: ENUM_VALUES.Industry,
  jobType: ENUM_VALUES.JobType,
  prefecture: ENUM_VALUES.Prefecture,
};

export function hasActiveFilter(filters: Filters): boolean {
  return (
    filters.searchText.trim() !== '' ||
    TOGGLES.some((toggle) => filters[toggle]) ||
    FACETS.some((facet) => filters[facet].length > 0)
  );
}

function isAllowed(selectedValues: FacetValue[], value: FacetValue): boolean {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

/** One posting must have both the job type and the prefecture. */
function hasAllowedPosting({ jobPostings }: ExhibitorEntry, { jobType, prefecture }: Filters) {
  if (jobType.length === 0 && prefecture.length === 0) return true;
  return jobPostings.some(
    (posting) => isAllowed(jobType, posting.jobType) && isAllowed(prefecture, posting.prefecture),
  );
}

export function filterEntries(
  entries: ExhibitorEntry[],
  filters: Filters,
  savedNotes: SavedNotes,
): ExhibitorEntry[] {
  const searchKeys = filters.searchText.split(/\s+/).map(toSearchKey);
  return entries.filter(
    (entry) =>
      searchKeys.every((searchKey) => entry.searchKey.includes(searchKey)) &&
      (!filters.isSaved || savedNotes.has(entry.company.id)) &&
      (!filters.isLocal || entry.company.isLocal) &&
      (!filters.isMatch || entry.matchCount > 0) &&
      (!filters.hasNoRelocation || entry.company.hasNoRelocation) &&
      isAllowed(filters.industry, entry.company.industry) &&
      hasAllowedPosting(entry, filters),
  );
}

/** Returns the values of `facet` that occur in `entries` or are selected, in their enum's order. */
export function listFacetValues(entries: ExhibitorEntry[], filters: Filters, facet: Facet) {
  const presentValues = new Set<FacetValue>(
    entries.flatMap<FacetValue>(({ company, jobPostings }) =>
      facet === 'industry' ? company.industry : jobPostings.map((posting) => posting[facet]),
    ),
  );
  return FACET_VALUES[facet].filter(
    (value) => presentValues.has(value) || filters[facet].includes(value),
  );
}
