import { useServices } from '../../services/services';
import { cacheExitToken } from './exitToken';

export function useExitRequest(fairId: string, onSaved: () => void) {
  const services = useServices();
  const { api, queryClient } = services;
  const { queryKey } = api.queryOptions('get', '/fairs/{fairId}/exit', {
    params: { path: { fairId } },
  });
  const { mutate, isPending, error } = api.useMutation('put', '/fairs/{fairId}/exit-request', {
    async onSuccess(response) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, cacheExitToken(services, response));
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
