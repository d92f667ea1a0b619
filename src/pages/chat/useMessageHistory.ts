import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isTransientFailure } from '../../api/errors';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import {
  fetchHistory,
  fetchOlderMessages,
  getHistoryKey,
  trimHistory,
  type MessageHistory,
} from '../../services/chat/messageHistory';
import { useServices } from '../../services/services';
import { useStoreValue } from '../../services/store';
import { useChatRole } from './useChatRole';
import { CONVERSATION_EVENTS } from './useConversations';

/** Marks the loaded messages as read while the chat is on screen. */
function useReadReceipt(conversationId: string, history: MessageHistory | undefined): void {
  const { api, chat } = useServices();
  const role = useChatRole();
  const isVisible = useIsScreenVisible();
  const isConnected = useStoreValue(chat.isConnected);
  const { mutate } = api.useMutation('post', '/conversations/{conversationId}/read', {
    retry: (failureCount, error) => failureCount < 3 && isTransientFailure(error),
  });
  const sequence = history?.messages
    .filter((message) => message.senderRole !== role && message.readAt === null)
    .filter((message) => message.sequence <= history.syncedSequence)
    .at(-1)?.sequence;

  useEffect(() => {
    if (!isVisible || !isConnected || sequence === undefined) return;
    mutate({ params: { path: { conversationId } }, body: { sequence } });
  }, [conversationId, isConnected, isVisible, mutate, sequence]);
}

export function useMessageHistory(conversationId: string) {
  const services = useServices();
  const { queryClient } = services;
  const query = useQuery({
    queryKey: getHistoryKey(conversationId),
    queryFn: () => fetchHistory(services, conversationId),
    staleTime: 0,
    meta: { invalidateOn: CONVERSATION_EVENTS },
  });
  const olderPage = useMutation({ mutationFn: () => fetchOlderMessages(services, conversationId) });

  useReadReceipt(conversationId, query.data);
  useEffect(() => () => trimHistory(queryClient, conversationId), [queryClient, conversationId]);

  return { query, olderPage };
}
