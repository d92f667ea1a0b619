import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useBottomMargin } from '../../hooks/useBottomInset';
import { Composer } from './Composer';
import { useBlockMutation } from './useBlockMutation';
import { useChatRole } from './useChatRole';

function LockedNotice({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const role = useChatRole();
  const blocking = useBlockMutation(conversationId);

  if (role === 'recruiter') {
    return <Note icon="lock" message={t('common.failures.conversation_locked')} />;
  }
  return (
    <>
      <Note icon="block" message={t('chat.block.notice')} />
      <Button
        label={t('chat.block.unblock')}
        variant="secondary"
        isBusy={blocking.isPending}
        onPress={() => blocking.mutate(false)}
      />
    </>
  );
}

/** The composer, or the reason why the conversation takes no messages. */
export function ChatPanel({ conversation }: { conversation: Schemas['Conversation'] }) {
  const { id, isLocked } = conversation;
  return (
    <View
      className="gap-2.5 rounded-t-sheet bg-surface px-5 pt-3.5"
      style={{ paddingBottom: useBottomMargin(), boxShadow: '0 -6px 20px rgba(28, 25, 23, 0.08)' }}
    >
      {isLocked ? <LockedNotice conversationId={id} /> : <Composer conversationId={id} />}
    </View>
  );
}
