import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { BrandSummary } from '../points/BrandSummary';
import { AttendeeHeading } from './AttendeeHeading';
import { PendingReason } from './PendingReason';

interface PendingRedemptionCardProps {
  exit: Schemas['StaffExit'];
  today: string;
  isRetrying: boolean;
  onRetry(): void;
}

export function PendingRedemptionCard({
  exit,
  today,
  isRetrying,
  onRetry,
}: PendingRedemptionCardProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();

  return (
    <Card className="gap-3">
      <AttendeeHeading attendee={exit} unitCount={exit.units} />
      <BrandSummary brands={exit.brands} />
      <PendingReason exit={exit} />
      {exit.name === null && <Note icon="userRemove" message={t('exitScan.gifts.deletedNote')} />}
      <View className="flex-row items-center gap-1.5">
        <Icon name="clock" size={16} color="secondary" />
        <Text variant="caption" color="secondary" className="flex-1">
          {exit.confirmedAt &&
            t('exitScan.gifts.pendingSince', { time: formatTimestamp(exit.confirmedAt, today) })}
        </Text>
        <Button
          isCompact
          variant={exit.name === null ? 'secondary' : 'primary'}
          icon="refresh"
          label={t('common.retry')}
          isBusy={isRetrying}
          onPress={onRetry}
        />
      </View>
    </Card>
  );
}
