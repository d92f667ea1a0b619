import { getFailureCode } from '../../api/errors';
import { selectFair } from '../../hooks/useFairs';
import { useServices } from '../../services/services';
import { useUpcomingFairs } from '../fairs/useUpcomingFairs';
import { getCachedExhibits, useExhibits } from './useExhibits';

/**
 * Reads a company from the exhibit list of `fairId`, or of the current fair, which works offline.
 * A company that the list lacks is requested by id. Until that response arrives, its copy in the
 * cached list of another fair is shown.
 */
export function useCompanyDetail(companyId: string, fairId: string | undefined) {
  const services = useServices();
  const fairs = useUpcomingFairs().data ?? [];
  const exhibits = useExhibits(fairId ?? selectFair(fairs)?.id);
  const exhibit = exhibits.data?.find(({ company }) => company.id === companyId);
  const detail = services.api.useQuery(
    'get',
    '/companies/{companyId}',
    { params: { path: { companyId } } },
    { enabled: !exhibit, staleTime: 0, meta: { invalidateOn: ['exhibits.changed'] } },
  );
  const isUnavailable = !exhibit && getFailureCode(detail.error) === 'not_found';

  function findCachedExhibit() {
    return fairs
      .flatMap(({ id }) => getCachedExhibits(services, id))
      .find(({ company }) => company.id === companyId);
  }

  return {
    exhibit,
    isUnavailable,
    data: isUnavailable ? undefined : (exhibit ?? detail.data ?? findCachedExhibit()),
    error: detail.error,
    refetch: (): Promise<unknown> => (exhibit ? exhibits.refetch() : detail.refetch()),
  };
}
