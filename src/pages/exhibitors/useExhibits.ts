import { useServices } from '../../services/services';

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
