import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useValueChange } from '../../hooks/useValueChange';
import { useServices } from '../../services/services';
import { useRedemptions } from './queries';

const POLL_INTERVAL_MS = 4000;

/** Returns what the seeker is waiting for, or what staff did. */
function getExitPhase({ request }: Schemas['ExitState']) {
  return request?.redemption?.status ?? request?.status ?? 'none';
}

/** Plays the haptic and refreshes the points when staff act while the screen is open. */
function useExitFeedback(state: Schemas['ExitState'] | undefined): void {
  const { device, queryClient } = useServices();

  useValueChange(state && getExitPhase(state), (phase) => {
    if (phase === 'open') return;
    if (phase === 'issued' || phase === 'confirmed') device.haptics.playFeedback('success');
    void invalidateByEvents(queryClient, ['points.changed']);
  });
}

/** Follows the exit by socket events, and by polling in case the socket is down. */
export function useExitState(fairId: string) {
  const { api } = useServices();
  const isVisible = useIsScreenVisible();
  const query = api.useQuery(
    'get',
    '/fairs/{fairId}/exit',
    { params: { path: { fairId } } },
    {
      staleTime: 0,
      meta: { invalidateOn: ['exit.changed', 'points.changed', 'fairs.changed'] },
      refetchInterval({ state: { data } }) {
        const isWaiting = data && ['open', 'pending'].includes(getExitPhase(data));
        return isVisible && isWaiting ? POLL_INTERVAL_MS : false;
      },
    },
  );
  useExitFeedback(query.data);
  // An active query stores the new codes for offline use, even if Points was never opened.
  useRedemptions();
  return query;
}
