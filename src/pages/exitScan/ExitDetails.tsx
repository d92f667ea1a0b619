import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { BrandSummary } from '../points/BrandSummary';

type StaffExit = Schemas['StaffExit'];

interface AttendeeHeadingProps {
  attendee: Pick<StaffExit, 'name' | 'nameKana' | 'reservationNumber' | 'fair'>;
  unitCount: number;
}

export function AttendeeHeading({ attendee, unitCount }: AttendeeHeadingProps) {
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  const { name, nameKana, reservationNumber, fair } = attendee;

  return (
    <View aria-live="polite" className="gap-0.5">
      <View className="flex-row flex-wrap items-start justify-between gap-x-3 gap-y-1">
        <View className="min-w-[55%] flex-1">
          <Text variant="heading">{name ?? t('exitScan.deletedAccount')}</Text>
          {nameKana !== null && <Text variant="caption">{nameKana}</Text>}
        </View>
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

/** The visitor, the chosen gifts and, for a pending redemption, the reason. */
export function ExitDetails({ exit }: { exit: StaffExit }) {
  const { t } = useTranslation();
  const { redemption } = exit;
  return (
    <>
      <AttendeeHeading attendee={exit} unitCount={exit.units} />
      <BrandSummary brands={exit.brands} />
      {redemption?.pendingReason && (
        <Banner
          icon="warning"
          message={t(`exitScan.pendingReasons.${redemption.pendingReason}`, {
            brand: redemption.outOfStockBrandName,
          })}
        />
      )}
    </>
  );
}
