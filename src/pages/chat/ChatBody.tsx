import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { Schemas } from '../../api/types';
import { FailureBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/QueryView';
import { Skeleton } from '../../components/Skeleton';
import { useBottomMargin } from '../../hooks/useBottomInset';
import { hasOlderMessages } from '../../services/chat/messageHistory';
import { useServices } from '../../services/services';
import { useStoreValue } from '../../services/store';
import { CONTENT_GAP } from '../../theme/tokens';
import { PrivacyCard, Suggestions } from './ChatIntro';
import { ChatPanel } from './ChatPanel';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageList } from './MessageList';
import { buildTimeline } from './timeline';
import { useChatRole } from './useChatRole';
import { useUnsentMessages } from './useLocalChatData';
import type { useMessageHistory } from './useMessageHistory';

interface ChatBodyProps {
  conversation: Schemas['Conversation'];
  history: ReturnType<typeof useMessageHistory>;
}

/** What precedes the oldest loaded message. */
function HistoryStart({ conversation, history: { query, olderPage } }: ChatBodyProps) {
  const { t } = useTranslation();

  if (!query.data) {
    return (
      <View className="px-5 pb-3">
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <Skeleton>
            <ChatSkeleton />
          </Skeleton>
        )}
      </View>
    );
  }
  if (hasOlderMessages(query.data)) {
    return (
      <View className="gap-3 px-5 pb-3">
        <FailureBanner error={olderPage.error} />
        <Button
          label={t('chat.loadEarlier')}
          variant="surface"
          isCompact
          isBusy={olderPage.isPending}
          containerClassName="self-center"
          onPress={olderPage.mutate}
        />
      </View>
    );
  }
  return conversation.origin === 'interest' ? <PrivacyCard conversation={conversation} /> : null;
}

export function ChatBody({ conversation, history }: ChatBodyProps) {
  const role = useChatRole();
  const bottomMargin = useBottomMargin();
  const isConnected = useStoreValue(useServices().chat.isConnected);
  const unsentMessages = useUnsentMessages(conversation.id);
  const { interviews, isLocked } = conversation;
  const { data } = history.query;
  const timeline = useMemo(
    () => buildTimeline({ role, history: data, unsentMessages, interviews, isConnected }),
    [role, data, unsentMessages, interviews, isConnected],
  );
  const isEmpty = data !== undefined && timeline.rows.length === 0;

  function fetchOlderPage(): void {
    // After a failure only the button tries again, so that scrolling offline sends no requests.
    const { isPending, isError, mutate } = history.olderPage;
    if (data && hasOlderMessages(data) && !isPending && !isError) mutate();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the panel's margin for it may go behind too.
      keyboardVerticalOffset={CONTENT_GAP - bottomMargin}
      style={{ flex: 1 }}
    >
      <MessageList
        timeline={timeline}
        top={<HistoryStart conversation={conversation} history={history} />}
        bottom={
          isEmpty && !isLocked && role === 'seeker' && <Suggestions conversation={conversation} />
        }
        panel={<ChatPanel conversation={conversation} />}
        onNearTop={fetchOlderPage}
      />
    </KeyboardAvoidingView>
  );
}
