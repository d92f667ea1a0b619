import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useServerTime';
import { useServices } from '../../services/services';
import { NotificationCard } from './NotificationCard';
import { useNotifications } from './useNotifications';
import { useOpenNotification } from './useOpenNotification';

/** Marks the list as read when the user leaves it, so that the marks stay while it is open. */
function useMarkReadOnLeave(newest: Schemas['Notification'] | undefined): void {
  const { api, queryClient } = useServices();
  const navigation = useAppNavigation();
  const { mutate } = api.useMutation('post', '/me/notifications/read', {
    onSuccess: () => invalidateByEvents(queryClient, ['notifications.changed']),
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (newest?.isUnread) mutate({ body: { lastId: newest.id } });
      }),
    [mutate, navigation, newest],
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useNotifications();
  const openNotification = useOpenNotification();
  useMarkReadOnLeave(query.data?.pages[0]?.items[0]);

  const settingsButton = (
    <IconButton
      icon="settings"
      label={t('notifications.settings.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('notifications.title')} leading="back" trailing={settingsButton} />
      }
    >
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            today={today}
            onPress={
              item.fair.date >= today
                ? () => openNotification({ kind: item.kind, fairId: item.fair.id })
                : undefined
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bell"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
