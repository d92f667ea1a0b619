import type { QueryClient } from '@tanstack/react-query';

export const THROTTLE_INTERVAL_MS = 1000;

/**
 * Runs a key's first refetch at once. Further requests for that key become one more refetch, which
 * starts `THROTTLE_INTERVAL_MS` after the previous one ends, so a burst never cancels a slow one.
 */
export function createRefetchThrottle(queryClient: QueryClient) {
  const activeKeys = new Map<string, { isRepeatNeeded: boolean }>();
  const timers = new Set<ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function startRefetch(key: string, refetch: () => Promise<void>, isRepeatNeeded: boolean): void {
    const entry = { isRepeatNeeded };
    activeKeys.set(key, entry);
    void refetch().finally(() => {
      if (isStopped) return;
      const timer = setTimeout(() => {
        timers.delete(timer);
        activeKeys.delete(key);
        if (entry.isRepeatNeeded) startRefetch(key, refetch, false);
      }, THROTTLE_INTERVAL_MS);
      timers.add(timer);
    });
  }

  return {
    requestRefetch(key: string, refetch: () => Promise<void>): void {
      const entry = activeKeys.get(key);
      if (entry) {
        entry.isRepeatNeeded = true;
        return;
      }
      // React Query does not restart a query's first fetch, whose response may predate the change.
      const firstFetchCount = queryClient.isFetching({
        predicate: ({ state }) => state.data === undefined,
      });
      startRefetch(key, refetch, firstFetchCount > 0);
    },

    stop(): void {
      isStopped = true;
      timers.forEach((timer) => clearTimeout(timer));
    },
  };
}
