import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { getResponseData } from '../../api/httpClient';
import type { Schemas } from '../../api/types';
import { useServices } from '../../services/services';
import { useStaffQueryOptions } from './useStaffQueryOptions';

export interface AttendeeCriteria {
  term: string;
  filter: Schemas['AttendeeFilter'];
}

/** The previous result stays while the next one loads, so that the list does not flicker. */
export function useAttendeeSearch(fairId: string | undefined, { term, filter }: AttendeeCriteria) {
  const { http } = useServices();
  // openapi-react-query sends a cursor only in the URL, and this route takes it in the body.
  return useInfiniteQuery({
    ...useStaffQueryOptions(fairId),
    queryKey: ['attendees', fairId, term, filter],
    async queryFn({ pageParam }) {
      const response = await http.POST('/fairs/{fairId}/attendees/search', {
        params: { path: { fairId: fairId ?? '' } },
        body: { term, filter, cursor: pageParam ?? undefined },
      });
      return getResponseData(response);
    },
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
  });
}
