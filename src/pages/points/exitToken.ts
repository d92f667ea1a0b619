import type { Schemas } from '../../api/types';
import { useTokenRefresh } from '../../hooks/useTokenRefresh';
import { useServices, type Services } from '../../services/services';

export const EXIT_REFRESH_SECONDS = 5 * 60;

const TOKEN_PATH = '/exit-requests/{exitRequestId}/token';
// A token that arrived with its exit request is not replaced as soon as it is shown.
const STALE_TIME_MS = 5000;

/** Moves the response's token to the query of `useExitToken` and returns the remaining state. */
export function cacheExitToken(
  { api, queryClient }: Services,
  { qrToken, ...state }: Schemas['ExitStateWithToken'],
): Schemas['ExitState'] {
  if (qrToken && state.request) {
    const params = { path: { exitRequestId: state.request.id } };
    queryClient.setQueryData(api.queryOptions('get', TOKEN_PATH, { params }).queryKey, qrToken);
  }
  return state;
}

export function useExitToken(exitRequestId: string) {
  return useServices().api.useQuery(
    'get',
    TOKEN_PATH,
    { params: { path: { exitRequestId } } },
    { ...useTokenRefresh(EXIT_REFRESH_SECONDS), staleTime: STALE_TIME_MS },
  );
}
