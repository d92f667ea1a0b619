import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../services/services';
import { useStoreValue } from '../../services/store';
import { useNotificationPermission } from './useNotificationPermission';

/** Explains notifications before the system asks. It renders nothing once the user has answered. */
export function NotificationOffer() {
  const { t } = useTranslation();
  const { hasOfferedNotifications } = useServices().preferences;
  const { role } = useUser();
  const { permission, requestPermission } = useNotificationPermission();
  const isAnswered = useStoreValue(hasOfferedNotifications);
  if (isAnswered || permission !== 'undetermined') return null;

  const recordAnswer = () => hasOfferedNotifications.setValue(true);
  return (
    <Card className="pt-1">
      <ListRow
        icon="bellRing"
        title={t('notifications.offer.title')}
        subtitle={t(`notifications.offer.${role === 'seeker' ? 'seeker' : 'recruiter'}Message`)}
      />
      <View className="flex-row gap-2">
        <Button
          label={t('common.notNow')}
          variant="secondary"
          isCompact
          containerClassName="flex-1"
          isStretched
          onPress={recordAnswer}
        />
        <Button
          label={t('notifications.offer.allow')}
          isCompact
          containerClassName="flex-1"
          isStretched
          onPress={() => requestPermission().then(recordAnswer)}
        />
      </View>
    </Card>
  );
}
