import type { QueryClient } from '@tanstack/react-query';
import { getResponseData, type HttpClient } from '../../api/httpClient';
import type { Schemas } from '../../api/types';

const RETAINED_MESSAGE_COUNT = 50;

/** The cached part of a conversation. */
export interface MessageHistory {
  /** Oldest first. */
  messages: Schemas['Message'][];
  /** No message is missing between the oldest cached one and this sequence number. */
  syncedSequence: number;
  /** The other side has read this side's messages up to this sequence number. */
  readSequence: number;
}

type HistoryUpdate = Partial<Pick<Schemas['MessagePage'], 'items' | 'readSequence'>>;

interface Clients {
  http: HttpClient;
  queryClient: QueryClient;
}

export function getHistoryKey(conversationId: string) {
  return ['messageHistory', conversationId];
}

export function hasOlderMessages({ messages }: MessageHistory): boolean {
  return (messages[0]?.sequence ?? 1) > 1;
}

function mergeHistory(
  history: MessageHistory,
  { items = [], readSequence = 0 }: HistoryUpdate,
): MessageHistory {
  const bySequence = new Map([...history.messages, ...items].map((item) => [item.sequence, item]));
  let { syncedSequence } = history;
  while (bySequence.has(syncedSequence + 1)) syncedSequence += 1;
  return {
    messages: [...bySequence.values()].sort((first, second) => first.sequence - second.sequence),
    syncedSequence,
    readSequence: Math.max(history.readSequence, readSequence),
  };
}

/** Merges `update` into the cached history, and returns the result. It creates no history. */
export function updateHistory(
  queryClient: QueryClient,
  conversationId: string,
  update: HistoryUpdate,
): MessageHistory | undefined {
  return queryClient.setQueryData<MessageHistory>(
    getHistoryKey(conversationId),
    (history) => history && mergeHistory(history, update),
  );
}

/** Drops all but the latest messages, so that the cache on the phone's storage stays small. */
export function trimHistory(queryClient: QueryClient, conversationId: string): void {
  queryClient.setQueryData<MessageHistory>(
    getHistoryKey(conversationId),
    (history) =>
      history && { ...history, messages: history.messages.slice(-RETAINED_MESSAGE_COUNT) },
  );
}

async function fetchPage(
  http: HttpClient,
  conversationId: string,
  query: { before?: number; after?: number },
): Promise<Schemas['MessagePage']> {
  const response = await http.GET('/conversations/{conversationId}/messages', {
    params: { path: { conversationId }, query },
  });
  return getResponseData(response);
}

/** Returns the latest page, or the cached history with every message that followed it. */
export async function fetchHistory(
  { http, queryClient }: Clients,
  conversationId: string,
): Promise<MessageHistory> {
  const getCachedHistory = () =>
    queryClient.getQueryData<MessageHistory>(getHistoryKey(conversationId));

  let history = getCachedHistory();
  if (!history) {
    const { items, readSequence } = await fetchPage(http, conversationId, {});
    return { messages: items, syncedSequence: items.at(-1)?.sequence ?? 0, readSequence };
  }

  let page;
  do {
    page = await fetchPage(http, conversationId, { after: history.syncedSequence });
    history = mergeHistory(history, page);
  } while (page.hasMore);
  // The socket or an older page may have changed the cache during the requests.
  const { messages: items, readSequence } = history;
  return mergeHistory(getCachedHistory() ?? history, { items, readSequence });
}

export async function fetchOlderMessages(
  { http, queryClient }: Clients,
  conversationId: string,
): Promise<void> {
  const getOldestSequence = () =>
    queryClient.getQueryData<MessageHistory>(getHistoryKey(conversationId))?.messages[0]?.sequence;

  const before = getOldestSequence();
  const page = await fetchPage(http, conversationId, { before });
  // After `trimHistory`, the page would no longer adjoin the cached messages.
  if (getOldestSequence() === before) updateHistory(queryClient, conversationId, page);
}
