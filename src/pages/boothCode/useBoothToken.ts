import { useTokenRefresh } from '../../hooks/useTokenRefresh';
import { useServices } from '../../services/services';

export const BOOTH_REFRESH_SECONDS = 5 * 60;

export function useBoothToken(fairId: string | undefined) {
  return useServices().api.useQuery(
    'get',
    '/fairs/{fairId}/booth-token',
    { params: { path: { fairId: fairId ?? '' } } },
    useTokenRefresh(BOOTH_REFRESH_SECONDS, fairId !== undefined),
  );
}
