import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { FeaturedCard, type FeaturedAction } from '../../components/FeaturedCard';
import { Text } from '../../components/Text';
import { getGiftProgress } from '../../domain/points';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../i18n/useFormat';
import { FAIR_FORMAT_TONES } from '../../theme/tokens';

interface BalanceCardProps {
  fair: Schemas['Fair'];
  balance: number;
  hasEnded: boolean;
}

function useNextAction({ fair, balance, hasEnded }: BalanceCardProps): FeaturedAction | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const open = (screen: 'Exit' | 'CheckInCode' | 'FairDetail') => () =>
    navigation.navigate(screen, { fairId: fair.id });

  if (getGiftProgress(balance).giftUnitCount > 0) {
    const label = hasEnded ? t('points.actions.choose') : t('points.actions.chooseAndLeave');
    return { label, icon: 'gift', onPress: open('Exit') };
  }
  if (hasEnded) return undefined;
  if (fair.reservation?.status === 'checked_in') {
    const label = t(`points.actions.${fair.reservation.exitedAt ? 'exitDetails' : 'leave'}`);
    return { label, icon: 'exit', onPress: open('Exit') };
  }
  if (fair.reservation?.status === 'reserved') {
    return { label: t('points.actions.checkInCode'), icon: 'qrCode', onPress: open('CheckInCode') };
  }
  return { label: t('points.actions.viewFair'), icon: 'calendar', onPress: open('FairDetail') };
}

export function BalanceCard(props: BalanceCardProps) {
  const { fair, balance, hasEnded } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { giftUnitCount, fraction, missingPoints } = getGiftProgress(balance);
  const endedMessage = giftUnitCount > 0 ? t('points.fairEndedWithGifts') : t('points.fairEnded');

  return (
    <FeaturedCard tone={FAIR_FORMAT_TONES[fair.format]} action={useNextAction(props)}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View accessible aria-live="polite">
          <Text variant="caption" color="white">
            {t('points.balance')}
          </Text>
          <Text variant="display" color="white" isTabular>
            {formatNumber(balance)}
            <Text variant="label" color="white" className="tracking-normal">
              {` ${t('points.unit')}`}
            </Text>
          </Text>
        </View>
        {giftUnitCount > 0 && (
          <Badge
            tone="overlay"
            icon="gift"
            label={t('points.giftsEarned', { count: giftUnitCount })}
          />
        )}
      </View>
      {!hasEnded && (
        <View className="mt-4 h-2 overflow-hidden rounded-full bg-black/25">
          <View className="h-2 rounded-full bg-white" style={{ width: `${fraction * 100}%` }} />
        </View>
      )}
      <Text variant="caption" color="white" className="mt-2">
        {hasEnded ? endedMessage : t('points.missingPoints', { points: missingPoints })}
      </Text>
    </FeaturedCard>
  );
}
