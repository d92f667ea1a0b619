import { useEffect, useRef } from 'react';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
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
  const phase = state && getExitPhase(state);
  const previousPhaseRef = useRef(phase);
  // An active query stores the new codes for offline use, even if Points was never opened.
  useRedemptions();

  useEffect(() => {
    const previousPhase = previousPhaseRef.current;
    previousPhaseRef.current = phase;
    if (!previousPhase || phase === previousPhase || phase === 'open') return;
    if (phase === 'issued' || phase === 'confirmed') device.haptics.playFeedback('success');
    void invalidateByEvents(queryClient, ['points.changed']);
  }, [phase, device, queryClient]);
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
  return query;
}

export function useExitRequest(fairId: string, onSaved: () => void) {
  const { api, queryClient } = useServices();
  const { queryKey } = api.queryOptions('get', '/fairs/{fairId}/exit', {
    params: { path: { fairId } },
  });
  const { mutate, isPending, error } = api.useMutation('put', '/fairs/{fairId}/exit-request', {
    async onSuccess(state) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, state);
      onSaved();
    },
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });

  return {
    isPending,
    error,
    saveBrands: (brands: string[]) => mutate({ params: { path: { fairId } }, body: { brands } }),
  };
}
