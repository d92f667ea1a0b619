import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow, RowGroup } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../services/services';
import { CATEGORIES_BY_ROLE } from './categories';
import { CategorySwitch } from './CategorySwitch';
import { useNotificationPermission } from './useNotificationPermission';

function SystemPermissionCard() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Card className="pt-1">
      <ListRow
        icon="warning"
        tone="warning"
        title={t('notifications.settings.systemOff')}
        subtitle={t('notifications.settings.systemOffMessage')}
      />
      {permission === 'blocked' ? (
        <Button label={t('common.openSettings')} isCompact onPress={() => Linking.openSettings()} />
      ) : (
        <Button label={t('notifications.settings.allow')} isCompact onPress={requestPermission} />
      )}
    </Card>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const query = useServices().api.useQuery('get', '/me/notification-preferences');

  return (
    <Screen header={<ScreenHeader title={t('notifications.settings.title')} leading="back" />}>
      <QueryView query={query}>
        {(preferences) => (
          <ScrollContent onRefresh={query.refetch}>
            <SystemPermissionCard />
            <RowGroup>
              {CATEGORIES_BY_ROLE[role].map((category) => (
                <CategorySwitch
                  key={category}
                  category={category}
                  savedValue={preferences[category]}
                />
              ))}
            </RowGroup>
            <Note message={t('notifications.settings.privacyNote')} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
