import { useServices } from '../services/services';
import { useIsScreenVisible } from './useIsScreenVisible';

const RETRY_INTERVAL_MS = 5000;

interface TokenQuery {
  state: { data?: { issuedAt: string }; error: unknown };
}

/**
 * Returns the query options that refetch a QR token `refreshSeconds` after the server issued it,
 * and whenever its screen becomes visible. The previous token stays until the next one arrives.
 */
export function useTokenRefresh(refreshSeconds: number, isEnabled = true) {
  const { serverClock } = useServices();
  const isVisible = useIsScreenVisible();

  function getRefetchInterval({ state: { data, error } }: TokenQuery): number {
    if (!data || error) return RETRY_INTERVAL_MS;
    const refreshAtMs = Date.parse(data.issuedAt) + refreshSeconds * 1000;
    return Math.max(refreshAtMs - serverClock.now().getTime(), 1000);
  }

  return { enabled: isEnabled && isVisible, staleTime: 0, refetchInterval: getRefetchInterval };
}
