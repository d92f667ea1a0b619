import { useTokenRefresh } from '../../hooks/useTokenRefresh';
import { useServices } from '../../services/services';

export const CHECK_IN_REFRESH_SECONDS = 60;

export function useCheckInToken(fairId: string | undefined) {
  return useServices().api.useQuery(
    'get',
    '/fairs/{fairId}/check-in-token',
    { params: { path: { fairId: fairId ?? '' } } },
    useTokenRefresh(CHECK_IN_REFRESH_SECONDS, fairId !== undefined),
  );
}
