import { getFailureCode } from '../../api/errors';
import { selectFair, useFairs } from '../../hooks/useFairs';
import { useServices } from '../../services/services';
import { useExhibits } from './useExhibits';

/**
 * Reads a company from the exhibit list of `fairId`, or of the current fair, which works offline.
 * A company that the list lacks, such as one that was met at an earlier fair, is requested by id.
 */
export function useCompanyDetail(companyId: string, fairId: string | undefined) {
  const { api } = useServices();
  const fairs = useFairs().data ?? [];
  const exhibits = useExhibits(fairId ?? selectFair(fairs)?.id);
  const exhibit = exhibits.data?.find(({ company }) => company.id === companyId);
  const detail = api.useQuery(
    'get',
    '/companies/{companyId}',
    { params: { path: { companyId } } },
    { enabled: !exhibit, staleTime: 0, meta: { invalidateOn: ['exhibits.changed'] } },
  );
  const isUnavailable = !exhibit && getFailureCode(detail.error) === 'not_found';

  return {
    exhibit,
    isUnavailable,
    data: isUnavailable ? undefined : (exhibit ?? detail.data),
    error: detail.error,
    refetch: (): Promise<unknown> => (exhibit ? exhibits.refetch() : detail.refetch()),
  };
}
