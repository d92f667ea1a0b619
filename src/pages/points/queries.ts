import { useFairs } from '../../hooks/useFairs';
import { useServices } from '../../services/services';

/** The upcoming fairs, then the past fairs that the seeker attended. */
export function usePointFairs() {
  const { api } = useServices();
  const upcomingQuery = useFairs();
  const pastQuery = api.useQuery('get', '/me/past-fairs', undefined, {
    select: ({ items }) => items,
    meta: { invalidateOn: ['fairs.changed', 'points.changed'] },
  });
  const pastFairs = pastQuery.data ?? [];
  // The two caches can overlap until both have been refetched after midnight.
  const upcomingFairs = upcomingQuery.data?.filter(
    ({ id }) => !pastFairs.some((pastFair) => pastFair.id === id),
  );
  const isAwaitingPastFairs = upcomingFairs?.length === 0 && !pastQuery.data;

  return {
    data: upcomingFairs && !isAwaitingPastFairs ? [...upcomingFairs, ...pastFairs] : undefined,
    error: upcomingQuery.error ?? pastQuery.error,
    refetch: () => Promise.all([upcomingQuery.refetch(), pastQuery.refetch()]),
  };
}

export function usePointSummary(fairId: string | undefined) {
  const { api } = useServices();
  return api.useQuery(
    'get',
    '/fairs/{fairId}/points',
    { params: { path: { fairId: fairId ?? '' } } },
    { enabled: fairId !== undefined, meta: { invalidateOn: ['points.changed'] } },
  );
}

/** The seeker's redemptions at all fairs. The stored cache keeps their codes readable offline. */
export function useRedemptions() {
  const { api } = useServices();
  return api.useQuery('get', '/me/redemptions', undefined, {
    select: ({ items }) => items,
    meta: { invalidateOn: ['points.changed'] },
  });
}
