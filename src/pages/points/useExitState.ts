import { useQuery } from '@tanstack/react-query';
import { getResponseData } from '../../api/httpClient';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useValueChange } from '../../hooks/useValueChange';
import { useServices, type Services } from '../../services/services';
import { cacheExitToken } from './exitToken';
import { useRedemptions } from './queries';

const EXIT_PATH = '/fairs/{fairId}/exit';
const POLL_INTERVAL_MS = 4000;

/** With zero units this also requests the exit, so that one call is enough to show its code. */
async function startExit(services: Services, fairId: string): Promise<Schemas['ExitState']> {
  const response = await services.http.POST(EXIT_PATH, { params: { path: { fairId } } });
  return cacheExitToken(services, getResponseData(response));
}

async function fetchExitState({ http }: Services, fairId: string): Promise<Schemas['ExitState']> {
  return getResponseData(await http.GET(EXIT_PATH, { params: { path: { fairId } } }));
}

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
  const services = useServices();
  const isVisible = useIsScreenVisible();
  const { queryKey } = services.api.queryOptions('get', EXIT_PATH, {
    params: { path: { fairId } },
  });
  const query = useQuery({
    queryKey,
    queryFn: () => {
      const cachedState = services.queryClient.getQueryData<Schemas['ExitState']>(queryKey);
      return cachedState?.request ? fetchExitState(services, fairId) : startExit(services, fairId);
    },
    staleTime: 0,
    meta: { invalidateOn: ['exit.changed', 'points.changed', 'fairs.changed'] },
    refetchInterval({ state: { data } }) {
      const isWaiting = data && ['open', 'pending'].includes(getExitPhase(data));
      return isVisible && isWaiting ? POLL_INTERVAL_MS : false;
    },
  });
  useExitFeedback(query.data);
  // An active query stores the new codes for offline use, even if Points was never opened.
  useRedemptions();
  return query;
}
