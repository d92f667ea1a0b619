import { useServices } from '../../services/services';
import { useStaffQueryOptions } from './useStaffQueryOptions';

export function useAttendeeCounts(fairId: string | undefined) {
  return useServices().api.useQuery(
    'get',
    '/fairs/{fairId}/attendee-counts',
    { params: { path: { fairId: fairId ?? '' } } },
    useStaffQueryOptions(fairId),
  );
}
