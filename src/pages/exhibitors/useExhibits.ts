import type { Schemas } from '../../api/types';
import { useServices, type Services } from '../../services/services';

type ExhibitList = { items: Schemas['Exhibit'][] };

function getExhibitsKey({ api }: Services, fairId: string) {
  return api.queryOptions('get', '/fairs/{fairId}/exhibits', { params: { path: { fairId } } })
    .queryKey;
}

export function getCachedExhibits(services: Services, fairId: string): Schemas['Exhibit'][] {
  return (
    services.queryClient.getQueryData<ExhibitList>(getExhibitsKey(services, fairId))?.items ?? []
  );
}

/** Sets `isMet` in the cached list, which is too large to download again after every booth scan. */
export function markExhibitMet(services: Services, { fair, companyId }: Schemas['Booth']): void {
  services.queryClient.setQueryData<ExhibitList>(
    getExhibitsKey(services, fair.id),
    (list) =>
      list && {
        items: list.items.map((exhibit) =>
          exhibit.company.id === companyId ? { ...exhibit, isMet: true } : exhibit,
        ),
      },
  );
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
      meta: { invalidateOn: ['exhibits.changed', 'fairs.changed'] },
    },
  );
}
