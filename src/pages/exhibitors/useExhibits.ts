import type { Schemas } from '../../api/types';
import { useServices, type Services } from '../../services/services';

export function getCachedExhibits(
  { api, queryClient }: Services,
  fairId: string,
): Schemas['Exhibit'][] {
  const { queryKey } = api.queryOptions('get', '/fairs/{fairId}/exhibits', {
    params: { path: { fairId } },
  });
  return queryClient.getQueryData<{ items: Schemas['Exhibit'][] }>(queryKey)?.items ?? [];
}

/** The visible exhibits of a fair. Search, filters and company details all read this one list. */
export function useExhibits(fairId: string | undefined) {
  const { api } = useServices();
  return api.useQuery(
    'get',
    '/fairs/{fairId}/exhibits',
    { params: { path: { fairId: fairId ?? '' } } },
    {
      enabled: fairId !== undefined,
      select: ({ items }) => items,
      // An interview sets `isMet`, and announces itself by its points.
      meta: { invalidateOn: ['exhibits.changed', 'fairs.changed', 'points.changed'] },
    },
  );
}
