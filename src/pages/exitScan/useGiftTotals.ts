import { useServices } from '../../services/services';
import { useStaffQueryOptions } from '../attendees/useStaffQueryOptions';

export function useGiftTotals(fairId: string | undefined) {
  return useServices().api.useQuery(
    'get',
    '/fairs/{fairId}/gift-totals',
    { params: { path: { fairId: fairId ?? '' } } },
    useStaffQueryOptions(fairId),
  );
}
