import type { QueryClient } from '@tanstack/react-query';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { USER_QUERY_KEY } from '../session';
import { getHistoryKey, updateHistory } from './messageHistory';
import { createRefetchThrottle } from './refetchThrottle';

export const CONVERSATIONS_QUERY_KEY = ['get', '/conversations'];
const COUNTS_QUERY_KEY = ['get', '/me/conversation-counts'];

/** Applies the socket's events to the query cache. */
export function createCacheUpdater(queryClient: QueryClient) {
  const throttle = createRefetchThrottle(queryClient);

  function refetchQueries(queryKey: string[]): void {
    throttle.requestRefetch(queryKey.join(), () => queryClient.invalidateQueries({ queryKey }));
  }

  function refetchLiveQueries(): void {
    throttle.requestRefetch('live', () =>
      queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.invalidateOn !== undefined }),
    );
  }

  function addMessage(message: Schemas['Message']): void {
    const history = updateHistory(queryClient, message.conversationId, { items: [message] });
    const hasGap = !history || history.syncedSequence < message.sequence;
    if (hasGap) refetchQueries(getHistoryKey(message.conversationId));
  }

  function markRead(conversationId: string, readSequence: number): void {
    const history = updateHistory(queryClient, conversationId, { readSequence });
    if (!history) refetchQueries(getHistoryKey(conversationId));
  }

  function applyEvent(event: Schemas['ServerEvent']): void {
    switch (event.type) {
      case 'message.ack':
        return addMessage(event.message);
      case 'message.new':
        addMessage(event.message);
        return [CONVERSATIONS_QUERY_KEY, COUNTS_QUERY_KEY].forEach(refetchQueries);
      case 'message.read':
        if (event.readerRole === queryClient.getQueryData<Schemas['User']>(USER_QUERY_KEY)?.role) {
          return [CONVERSATIONS_QUERY_KEY, COUNTS_QUERY_KEY].forEach(refetchQueries);
        }
        return markRead(event.conversationId, event.sequence);
      case 'events.missed':
        return refetchLiveQueries();
      case 'message.refused':
      case 'frame.refused':
      case 'pong':
        return;
      default:
        throttle.requestRefetch(event.type, () => invalidateByEvents(queryClient, [event.type]));
    }
  }

  return { applyEvent, refetchLiveQueries, stop: throttle.stop };
}
