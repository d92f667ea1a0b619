import { keepPreviousData, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../services/services';

const LIST_PATH = '/fairs/{fairId}/candidates';
const DETAIL_PATH = '/candidates/{interviewId}';
const UNPERSISTED_GC_TIME_MS = 5 * 60_000;
// The socket can be down, and the header's count refreshes at this interval too.
const POLL_INTERVAL_MS = 60_000;

export interface CandidateFilter {
  search: string;
  status?: Schemas['CandidateStatus'];
}

/** The pages of a fair's candidates. Only the unfiltered list is stored on the phone. */
export function useCandidates(fairId: string | undefined, filter: CandidateFilter) {
  const { api } = useServices();
  const isVisible = useIsScreenVisible();
  const isPersisted = filter.search === '' && filter.status === undefined;
  return api.useInfiniteQuery(
    'get',
    LIST_PATH,
    { params: { path: { fairId: fairId ?? '' }, query: filter } },
    {
      enabled: fairId !== undefined,
      initialPageParam: null,
      getNextPageParam: ({ nextCursor }: Schemas['CandidatePage']) => nextCursor,
      placeholderData: keepPreviousData,
      refetchInterval: isVisible && POLL_INTERVAL_MS,
      gcTime: isPersisted ? Infinity : UNPERSISTED_GC_TIME_MS,
      meta: { invalidateOn: ['candidates.changed'], isPersisted },
    },
  );
}

/** One candidate. It starts from the cached lists, so that it opens at once and offline. */
export function useCandidate(interviewId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  function findListedCandidate() {
    return queryClient
      .getQueriesData<InfiniteData<Schemas['CandidatePage']>>({ queryKey: ['get', LIST_PATH] })
      .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
      .find((candidate) => candidate.interviewId === interviewId);
  }

  return api.useQuery(
    'get',
    DETAIL_PATH,
    { params: { path: { interviewId } } },
    {
      initialData: findListedCandidate,
      staleTime: 0,
      gcTime: 0,
      meta: { invalidateOn: ['candidates.changed'], isPersisted: false },
    },
  );
}

/** Returns the function that shows a saved candidate at once and refreshes the lists. */
export function useCacheCandidate() {
  const { api } = useServices();
  const queryClient = useQueryClient();

  return (candidate: Schemas['Candidate']): void => {
    const params = { path: { interviewId: candidate.interviewId } };
    queryClient.setQueryData(api.queryOptions('get', DETAIL_PATH, { params }).queryKey, candidate);
    void invalidateByEvents(queryClient, ['candidates.changed']);
  };
}
