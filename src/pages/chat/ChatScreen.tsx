import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useFormat } from '../../i18n/useFormat';
import { ChatBody } from './ChatBody';
import { ChatMenu } from './ChatMenu';
import { ChatSkeleton } from './ChatSkeleton';
import { useConversation } from './useConversations';
import { useCounterpartName } from './useCounterpartName';
import { useMessageHistory } from './useMessageHistory';

function ChatHeader({ conversation }: { conversation: Schemas['Conversation'] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const interview = conversation.interviews.at(-1);
  return (
    <ScreenHeader
      leading="back"
      isCompact
      title={useCounterpartName(conversation)}
      subtitle={
        interview
          ? t('chat.metAt', { date: formatDate(interview.fairDate, 'short') })
          : t('chat.profileNotShared')
      }
      trailing={<ChatMenu conversation={conversation} />}
    />
  );
}

function ConversationView({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const conversationQuery = useConversation(conversationId);
  const history = useMessageHistory(conversationId);
  const header = conversationQuery.data ? (
    <ChatHeader conversation={conversationQuery.data} />
  ) : (
    <ScreenHeader leading="back" isCompact title={t('chat.title')} />
  );

  return (
    <Screen header={header} offlineMessage={t('chat.offline')}>
      <QueryView query={conversationQuery} skeleton={<ChatSkeleton />}>
        {(conversation) => <ChatBody conversation={conversation} history={history} />}
      </QueryView>
    </Screen>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { conversationId } = route.params;
  // A notification can point the open screen at another conversation.
  return <ConversationView key={conversationId} conversationId={conversationId} />;
}
