import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { invalidateByEvents } from '../../api/queryClient';
import { showToast } from '../../components/Toast';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useServices } from '../../services/services';

/** Blocks the conversation's company for the variable true, and unblocks it for false. */
export function useBlockMutation(conversationId: string) {
  const { t } = useTranslation();
  const { http, queryClient } = useServices();
  const getFailureMessage = useFailureMessage();
  const request = { params: { path: { conversationId } } };

  return useMutation({
    mutationFn: (isBlocked: boolean) =>
      isBlocked
        ? http.PUT('/conversations/{conversationId}/block', request)
        : http.DELETE('/conversations/{conversationId}/block', request),
    async onSuccess(_response, isBlocked) {
      await invalidateByEvents(queryClient, ['conversation.changed']);
      showToast(isBlocked ? t('chat.block.blocked') : t('chat.block.unblocked'));
    },
    onError: (error) => showToast(getFailureMessage(error), 'error'),
  });
}
