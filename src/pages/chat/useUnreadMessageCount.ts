import { useConversationCounts } from './useConversations';

export function useUnreadMessageCount(): number {
  return useConversationCounts().data?.unreadCount ?? 0;
}
