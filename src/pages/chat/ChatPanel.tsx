import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FooterPanel } from '../../components/Footer';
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
    <FooterPanel>
      {isLocked ? <LockedNotice conversationId={id} /> : <Composer conversationId={id} />}
    </FooterPanel>
  );
}
