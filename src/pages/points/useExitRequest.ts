import { useServices } from '../../services/services';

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
