import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { TouchableCard } from '../../components/Card';
import { Decoration } from '../../components/Decoration';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';

const KIND_STYLES = {
  fair_announced: { icon: 'calendarAdd', tone: 'primary' },
  fair_cancelled: { icon: 'calendarRemove', tone: 'danger' },
  exhibitors_published: { icon: 'buildings', tone: 'teal' },
  fair_tomorrow: { icon: 'alarm', tone: 'warning' },
  fair_today: { icon: 'qrCode', tone: 'success' },
} as const;

interface NotificationCardProps {
  notification: Schemas['Notification'];
  today: string;
  /** Omitted for a fair that is over, which has no screen to open. */
  onPress?(): void;
}

export function NotificationCard({ notification, today, onPress }: NotificationCardProps) {
  const { t } = useTranslation();
  const { formatFairLabel, formatTimestamp } = useFormat();
  const { kind, fair, createdAt, isUnread } = notification;

  return (
    <TouchableCard className="flex-row gap-3" disabled={!onPress} onPress={onPress}>
      <Decoration>
        <IconTile {...KIND_STYLES[kind]} />
      </Decoration>
      <View className="flex-1 gap-0.5">
        <Text variant="label">{t(`notifications.kinds.${kind}`)}</Text>
        <Text variant="caption" color="secondary">
          {formatFairLabel(fair, 'full')}
        </Text>
        <Text variant="caption" color="secondary">
          {fair.venueName}
        </Text>
        <View className="mt-1.5 min-h-[24px] flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" color="secondary" isTabular>
            {formatTimestamp(createdAt, today)}
          </Text>
          {isUnread && <Badge tone="primary" label={t('notifications.unread')} />}
        </View>
      </View>
    </TouchableCard>
  );
}
