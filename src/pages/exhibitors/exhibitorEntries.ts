import type { Schemas } from '../../api/types';
import { toSearchKey } from '../../domain/text';
import { sortByBooth } from './boothOrder';

type Exhibit = Schemas['Exhibit'];
type Preferences = Pick<Schemas['Profile'], 'desiredJobTypes' | 'desiredAreas'>;

export const SORT_ORDERS = ['match', 'booth', 'newest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const NEW_DURATION_MS = 3 * 24 * 60 * 60 * 1000;

/** An exhibit with the values that search and sorting need, computed once for each loaded list. */
export interface ExhibitorEntry extends Exhibit {
  searchKey: string;
  /** The number of postings that match the seeker. */
  matchCount: number;
  /** Whether a posting has a desired job type, in any prefecture. */
  hasDesiredJobType: boolean;
}

export function isMatchingPosting(
  { jobType, prefecture }: Schemas['JobPosting'],
  preferences: Preferences | null,
): boolean {
  if (!preferences) return false;
  return (
    preferences.desiredJobTypes.includes(jobType) && preferences.desiredAreas.includes(prefecture)
  );
}

export function isNewExhibit({ publishedAt }: Exhibit, nowMs: number): boolean {
  return nowMs - Date.parse(publishedAt) < NEW_DURATION_MS;
}

/** Returns the entries in booth order. */
export function createEntries(
  exhibits: Exhibit[],
  preferences: Preferences | null,
): ExhibitorEntry[] {
  return sortByBooth(exhibits).map((exhibit) => {
    const { company, jobPostings } = exhibit;
    return {
      ...exhibit,
      // A search key has no white space, so no search matches across the name and the reading.
      searchKey: `${toSearchKey(company.name)} ${toSearchKey(company.nameKana)}`,
      matchCount: jobPostings.filter((posting) => isMatchingPosting(posting, preferences)).length,
      hasDesiredJobType: jobPostings.some(({ jobType }) =>
        preferences?.desiredJobTypes.includes(jobType),
      ),
    };
  });
}

function compareByMatch(first: ExhibitorEntry, second: ExhibitorEntry): number {
  return (
    second.matchCount - first.matchCount ||
    Number(second.hasDesiredJobType) - Number(first.hasDesiredJobType) ||
    Number(second.company.isLocal) - Number(first.company.isLocal)
  );
}

function compareByNewest(first: ExhibitorEntry, second: ExhibitorEntry): number {
  return Date.parse(second.publishedAt) - Date.parse(first.publishedAt);
}

/** `entries` must be in booth order, which then also breaks the ties of the other orders. */
export function sortEntries(entries: ExhibitorEntry[], order: SortOrder): ExhibitorEntry[] {
  if (order === 'booth') return entries;
  return [...entries].sort(order === 'match' ? compareByMatch : compareByNewest);
}
