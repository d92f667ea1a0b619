import { useServices } from '../../services/services';

// The socket can be down, and the tab's badge needs the count on every staff screen.
const POLL_INTERVAL_MS = 60_000;
const CACHE_TIME_MS = 5 * 60 * 1000;

export function usePendingRedemptions() {
  const { api } = useServices();
  return api.useInfiniteQuery(
    'get',
    '/redemptions/pending',
    {},
    {
      gcTime: CACHE_TIME_MS,
      refetchInterval: POLL_INTERVAL_MS,
      meta: { invalidateOn: ['exit.changed'], isPersisted: false },
      initialPageParam: null,
      getNextPageParam: ({ nextCursor }) => nextCursor,
    },
  );
}
