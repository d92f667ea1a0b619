import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../api/types';
import { CONVERSATIONS_QUERY_KEY } from '../../services/chat/cacheUpdater';
import { useServices } from '../../services/services';

type Conversation = Schemas['Conversation'];

export const CONVERSATION_EVENTS = ['conversation.changed', 'conversation.unlocked'] as const;
const meta = { invalidateOn: CONVERSATION_EVENTS };

export function findCachedConversation(
  queryClient: QueryClient,
  isMatch: (conversation: Conversation) => boolean,
): Conversation | undefined {
  return queryClient
    .getQueriesData<InfiniteData<{ items: Conversation[] }>>({ queryKey: CONVERSATIONS_QUERY_KEY })
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
    .find(isMatch);
}

export function useConversationList(filter: Schemas['ConversationFilter']) {
  return useServices().api.useInfiniteQuery(
    'get',
    '/conversations',
    { params: { query: { filter } } },
    { meta, initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
  );
}

export function useConversationCounts() {
  return useServices().api.useQuery('get', '/me/conversation-counts', undefined, { meta });
}

/** Starts from the list's copy, so that a listed conversation opens without the network. */
export function useConversation(conversationId: string) {
  const { api, queryClient } = useServices();
  return api.useQuery(
    'get',
    '/conversations/{conversationId}',
    { params: { path: { conversationId } } },
    {
      meta,
      staleTime: 0,
      initialData: () => findCachedConversation(queryClient, ({ id }) => id === conversationId),
    },
  );
}
