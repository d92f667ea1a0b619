import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../services/services';

// An exhibit becomes visible when its publishing time passes, which no event announces.
const POLL_INTERVAL_MS = 60_000;

/** The exhibits of the recruiter's company at past and upcoming fairs, oldest first. */
export function useCompanyExhibits() {
  const { api } = useServices();
  const isVisible = useIsScreenVisible();
  return api.useQuery('get', '/me/exhibits', undefined, {
    select: ({ items }) => items,
    refetchInterval: isVisible && POLL_INTERVAL_MS,
    meta: { invalidateOn: ['fairs.changed', 'exhibits.changed', 'candidates.changed'] },
  });
}
