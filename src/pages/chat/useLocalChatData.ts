import { useMemo, useSyncExternalStore } from 'react';
import type { UnsentMessage } from '../../device/outboxStore';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../services/services';
import { useStoreValue } from '../../services/store';

export function useLocalChatData() {
  return useServices().chat.getLocalData(useUser().id);
}

export function useDraftText(conversationId: string): string {
  const { drafts } = useLocalChatData();
  return useSyncExternalStore(drafts.texts.subscribe, () => drafts.getText(conversationId));
}

export function useUnsentMessages(conversationId: string): UnsentMessage[] {
  const messages = useStoreValue(useLocalChatData().outbox.messages);
  return useMemo(
    () => messages.filter((message) => message.conversationId === conversationId),
    [messages, conversationId],
  );
}
