import { QueryClient, type Query } from '@tanstack/react-query';
import { getFailureCode } from './errors';
import type { Schemas } from './types';

type ChangeEventType = Schemas['ChangeEvent']['type'];

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The socket events that make the query outdated. */
      invalidateOn?: readonly ChangeEventType[];
      /** Set to false to keep the query's data out of the phone's storage. */
      isPersisted?: boolean;
    };
  }
}

export const MAX_CACHE_AGE_MS = 90 * 24 * 60 * 60 * 1000;

const RECENT_RESPONSE_MS = 5000;

// While one route is unreachable, every response from another one counts as a reconnect.
// Refetching that one too would repeat both requests without a pause.
function hasRecentResponse({ state }: Pick<Query, 'state'>): boolean {
  const ageMs = Date.now() - Math.max(state.dataUpdatedAt, state.errorUpdatedAt);
  const isUnanswered = ['timeout', 'unreachable'].includes(getFailureCode(state.error));
  return ageMs < RECENT_RESPONSE_MS && !isUnanswered;
}

export function createQueryClient(): QueryClient {
  // 'always': the system's connection signal is unreliable, so every request is attempted.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: (query) => (hasRecentResponse(query) ? false : 'always'),
        retry: false,
        staleTime: 30_000,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Unlike React Query's default, this keeps a query whose latest refetch failed. */
export function shouldPersistQuery({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS;
  return state.data !== undefined && isRecent && meta?.isPersisted !== false;
}

/** Refetches the queries whose `meta.invalidateOn` has one of `eventTypes`. */
export function invalidateByEvents(
  queryClient: QueryClient,
  eventTypes: readonly ChangeEventType[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => eventTypes.some((type) => meta?.invalidateOn?.includes(type)),
  });
}
