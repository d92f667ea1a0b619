import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUser } from '../../hooks/useUser';
import { NotificationOffer } from '../notifications/NotificationOffer';
import { ConversationRow } from './ConversationRow';
import { useConversationCounts, useConversationList } from './useConversations';

type Filter = Schemas['ConversationFilter'];

function EmptyConversations({ filter }: { filter: Filter }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSeeker = useUser().role === 'seeker';

  if (filter === 'needs_reply') {
    return (
      <EmptyState
        icon="check"
        tone="success"
        title={t('chat.list.allAnsweredTitle')}
        message={t('chat.list.allAnsweredMessage')}
      />
    );
  }
  const seekerAction = {
    label: t('chat.list.browseExhibitors'),
    onPress: () => navigation.navigate('SeekerTabs', { screen: 'Exhibitors' }),
  };
  return (
    <EmptyState
      icon="messages"
      title={t('chat.list.emptyTitle')}
      message={t(`chat.list.emptyMessage.${isSeeker ? 'seeker' : 'recruiter'}`)}
      action={isSeeker ? seekerAction : undefined}
    />
  );
}

// The empty view makes the gap appear only while the offer renders something.
function ListHeader() {
  return (
    <View className="gap-3">
      <NotificationOffer />
      <View />
    </View>
  );
}

function ConversationList({ filter }: { filter: Filter }) {
  const navigation = useAppNavigation();
  const query = useConversationList(filter);
  const hasConversations = Boolean(query.data?.pages[0]?.items.length);

  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ConversationRow
          conversation={item}
          onPress={() => navigation.navigate('Chat', { conversationId: item.id })}
        />
      )}
      ListHeaderComponent={hasConversations ? ListHeader : null}
      ListEmptyComponent={<EmptyConversations filter={filter} />}
    />
  );
}

export function MessagesScreen() {
  const { t } = useTranslation();
  const { role, companyName } = useUser();
  const [filter, setFilter] = useState<Filter>('all');
  const { unreadCount = 0, needsReplyCount = 0 } = useConversationCounts().data ?? {};
  const unreadLabel = unreadCount > 0 ? t('chat.list.unread', { unreadCount }) : null;
  const subtitle = [companyName, unreadLabel].filter(Boolean).join(' · ');

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common.tabs.messages')}
          subtitle={subtitle || t('chat.list.subtitle')}
          leading={role === 'recruiter' ? 'account' : undefined}
        />
      }
    >
      {role === 'recruiter' && (
        <View className="px-5 pb-2">
          <ChipRow>
            <Chip
              role="radio"
              label={t('chat.list.all')}
              isSelected={filter === 'all'}
              onPress={() => setFilter('all')}
            />
            <Chip
              role="radio"
              label={`${t('chat.list.needsReply')} ${needsReplyCount || ''}`.trim()}
              isSelected={filter === 'needs_reply'}
              onPress={() => setFilter('needs_reply')}
            />
          </ChipRow>
        </View>
      )}
      <ConversationList key={filter} filter={filter} />
    </Screen>
  );
}
