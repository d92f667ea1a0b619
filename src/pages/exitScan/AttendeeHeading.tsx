import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';

interface AttendeeHeadingProps {
  attendee: Pick<Schemas['StaffExit'], 'name' | 'nameKana' | 'reservationNumber' | 'fair'>;
  unitCount: number;
}

export function AttendeeHeading({ attendee, unitCount }: AttendeeHeadingProps) {
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  const { name, nameKana, reservationNumber, fair } = attendee;

  return (
    <View className="gap-0.5">
      <Text variant="heading">{name ?? t('exitScan.deletedAccount')}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="caption" className="shrink">
          {nameKana}
        </Text>
        {unitCount > 0 ? (
          <Badge tone="primary" icon="gift" label={t('points.exit.units', { count: unitCount })} />
        ) : (
          <Badge label={t('points.exit.noGift')} />
        )}
      </View>
      <Text variant="caption" color="secondary">
        {`${reservationNumber} · ${formatFairLabel(fair)}`}
      </Text>
    </View>
  );
}
