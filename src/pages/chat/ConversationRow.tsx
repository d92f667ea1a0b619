import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge, CountBadge, type BadgeProps } from '../../components/Badge';
import { TouchableCard } from '../../components/Card';
import { Decoration } from '../../components/Decoration';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';
import { CounterpartAvatar } from './CounterpartAvatar';
import { useChatRole } from './useChatRole';
import { useCounterpartName } from './useCounterpartName';
import { useDraftText, useUnsentMessages } from './useLocalChatData';

type Conversation = Schemas['Conversation'];

function usePreview({ id, lastMessage, origin }: Conversation): string {
  const { t } = useTranslation();
  const role = useChatRole();
  const draft = useDraftText(id).trim();
  const lastUnsentMessage = useUnsentMessages(id).at(-1);

  if (draft) return t('chat.list.draft', { text: draft });
  if (lastUnsentMessage) return t(`chat.list.ownMessage.${role}`, { text: lastUnsentMessage.body });
  if (lastMessage?.senderRole === role) {
    return t(`chat.list.ownMessage.${role}`, { text: lastMessage.preview });
  }
  if (lastMessage) return lastMessage.preview;
  return origin === 'interview' ? t(`chat.list.profileShared.${role}`) : t('chat.list.noMessages');
}

function useStatusBadge({ id, isLocked, needsReply }: Conversation): BadgeProps | undefined {
  const { t } = useTranslation();
  const isSeeker = useChatRole() === 'seeker';
  const unsentMessages = useUnsentMessages(id);

  if (unsentMessages.some(({ refusalCode }) => refusalCode !== null)) {
    return { label: t('chat.status.refused'), tone: 'danger', icon: 'warning' };
  }
  if (unsentMessages.length > 0) {
    return { label: t('chat.status.unsent'), tone: 'warning', icon: 'clock' };
  }
  if (isLocked) {
    return isSeeker
      ? { label: t('chat.list.blocked'), icon: 'block' }
      : { label: t('chat.list.closed'), icon: 'lock' };
  }
  return needsReply && !isSeeker
    ? { label: t('chat.list.needsReply'), tone: 'warning' }
    : undefined;
}

interface ConversationRowProps {
  conversation: Conversation;
  onPress(): void;
}

export function ConversationRow({ conversation, onPress }: ConversationRowProps) {
  const { t } = useTranslation();
  const { formatTimestamp, formatList } = useFormat();
  const name = useCounterpartName(conversation);
  const preview = usePreview(conversation).replace(/\s*\n\s*/g, ' ');
  const badge = useStatusBadge(conversation);
  const time = formatTimestamp(conversation.lastMessageAt, useToday());
  const { unreadCount } = conversation;
  const hasUnread = unreadCount > 0;
  const unreadLabel = hasUnread ? t('chat.list.unread', { unreadCount }) : '';

  return (
    <TouchableCard
      aria-label={formatList(
        [name, unreadLabel, badge?.label ?? '', preview, time].filter(Boolean),
      )}
      onPress={onPress}
      className="flex-row gap-3"
    >
      <Decoration>
        <CounterpartAvatar conversation={conversation} />
      </Decoration>
      <View className="flex-1 justify-center gap-0.5">
        {/* The time moves to a line of its own rather than shorten the name. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" numberOfLines={2} className="shrink">
            {name}
          </Text>
          <Text
            variant={hasUnread ? 'captionBold' : 'caption'}
            color={hasUnread ? 'primary' : 'secondary'}
            isTabular
          >
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="caption"
            color={hasUnread ? 'foreground' : 'secondary'}
            numberOfLines={2}
            className="flex-1"
          >
            {preview}
          </Text>
          {hasUnread && <CountBadge count={unreadCount} />}
        </View>
        {badge && (
          <View className="mt-1.5 flex-row">
            <Badge {...badge} />
          </View>
        )}
      </View>
    </TouchableCard>
  );
}
