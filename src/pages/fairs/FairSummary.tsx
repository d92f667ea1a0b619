import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useToday } from '../../hooks/useServerTime';
import { countDaysBetween } from '../../i18n/japanTime';
import { useFormat } from '../../i18n/useFormat';
import type { IconName } from '../../theme/icons';
import { FairBadges } from './FairBadges';
import { useFairStage } from './fairStage';

function FactLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color="white" />
      <Text variant="caption" color="white" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function Countdown({ date }: { date: string }) {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useToday(), date);
  return (
    <View className="max-w-[45%] items-center rounded-chip bg-black/25 px-3 py-1">
      <Text variant="heading" color="white" isTabular>
        {dayCount}
      </Text>
      <Text variant="tab" color="white">
        {t('fairs.daysToGo', { count: dayCount })}
      </Text>
    </View>
  );
}

interface FairSummaryProps {
  fair: Schemas['Fair'];
  /** Follows the format and status badges. */
  extraBadge?: ReactNode;
  /** Sits at the end of the badges' line. */
  trailing?: ReactNode;
}

/** The format, status, date, venue and hours of a fair, as the content of a `FeaturedCard`. */
export function FairSummary({ fair, extraBadge, trailing }: FairSummaryProps) {
  const { formatDate, formatHours } = useFormat();
  const stage = useFairStage(fair);
  const isLargeText = useIsLargeText();

  return (
    <View className="gap-1">
      <View className="mb-1.5 flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <FairBadges fair={fair} isOverlay />
          {extraBadge}
        </View>
        {trailing}
      </View>
      <Text variant="display" color="white">
        {formatDate(fair.date)}
      </Text>
      <View className={`gap-3 ${isLargeText ? 'items-start' : 'flex-row items-end'}`}>
        <View className={`gap-1 ${isLargeText ? 'self-stretch' : 'flex-1'}`}>
          <FactLine icon="location" text={fair.venueName} />
          <FactLine icon="clock" text={formatHours(fair)} />
        </View>
        {stage === 'countdown' && <Countdown date={fair.date} />}
      </View>
    </View>
  );
}
