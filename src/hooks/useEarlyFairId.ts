import { useUser } from './useUser';

/**
 * Returns the fair that a screen will show, for as long as the list that names it has not loaded.
 * Querying that fair meanwhile sends both requests at once, and the screen's body finds the result
 * in the cache.
 */
export function useEarlyFairId(
  listQuery: { data: unknown },
  selectedFairId?: string | null,
): string | undefined {
  const { initialFairId } = useUser();
  if (listQuery.data !== undefined) return undefined;
  return selectedFairId ?? initialFairId ?? undefined;
}
