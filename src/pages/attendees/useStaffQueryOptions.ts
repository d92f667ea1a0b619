import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

// New reservations send no event to staff, and the socket can be down.
const POLL_INTERVAL_MS = 20_000;
const CACHE_TIME_MS = 5 * 60 * 1000;

/** Returns the options of a query on attendees: live while visible, and never stored on the phone. */
export function useStaffQueryOptions(fairId: string | undefined) {
  const isVisible = useIsScreenVisible();
  return {
    enabled: fairId !== undefined && isVisible,
    staleTime: 0,
    gcTime: CACHE_TIME_MS,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { invalidateOn: ['checkIn.changed', 'exit.changed'], isPersisted: false },
  } as const;
}
