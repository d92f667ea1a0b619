import { useTranslation } from 'react-i18next';
import { invalidateByEvents } from '../../api/queryClient';
import { FailureBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../services/services';
import { findCachedConversation } from './useConversations';

export function WantToHearMoreButton({ companyId }: { companyId: string }) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const navigation = useAppNavigation();

  const creation = api.useMutation('post', '/conversations', {
    onSuccess(conversation) {
      const { queryKey } = api.queryOptions('get', '/conversations/{conversationId}', {
        params: { path: { conversationId: conversation.id } },
      });
      queryClient.setQueryData(queryKey, conversation);
      void invalidateByEvents(queryClient, ['conversation.changed']);
    },
  });

  function openChat({ id }: { id: string }): void {
    // `pop` returns to the chat from which this company was opened, instead of stacking a copy.
    navigation.navigate('Chat', { conversationId: id }, { pop: true });
  }

  function openConversation(): void {
    const conversation = findCachedConversation(
      queryClient,
      (item) => item.companyId === companyId,
    );
    if (conversation) openChat(conversation);
    else creation.mutate({ body: { companyId } }, { onSuccess: openChat });
  }

  return (
    <>
      <FailureBanner error={creation.error} />
      <Button
        label={t('chat.wantToHearMore')}
        icon="messages"
        isBusy={creation.isPending}
        onPress={openConversation}
      />
    </>
  );
}
