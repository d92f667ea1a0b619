import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNotifications } from './useNotifications';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useNotifications().data?.pages[0]?.unreadCount ?? 0;
  return (
    <IconButton
      icon="bell"
      label={
        unreadCount > 0
          ? t('notifications.bellWithUnread', { unreadCount })
          : t('notifications.title')
      }
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
