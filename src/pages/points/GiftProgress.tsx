import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { getGiftProgress } from '../../domain/points';
import { useFormat } from '../../i18n/useFormat';

export const GIFT_RING_SIZE = 48;

export function GiftRing({ fraction }: { fraction: number }) {
  return (
    <ProgressRing fraction={fraction} size={GIFT_RING_SIZE}>
      <Icon name="gift" size={20} color="primary" isFilled />
    </ProgressRing>
  );
}

/** The `balance` after an award of `awardedPoints`, with the progress to the next gift. */
export function AwardRow({ balance, awardedPoints }: { balance: number; awardedPoints: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { fraction, missingInterviewCount } = getGiftProgress(balance);
  const hasEarnedGift = fraction === 0 && balance > 0;

  return (
    <ListRow
      leading={<GiftRing fraction={hasEarnedGift ? 1 : fraction} />}
      title={t('points.pointCount', { points: formatNumber(balance) })}
      subtitle={
        hasEarnedGift
          ? t('points.giftJustEarned')
          : t('points.missingCompanies', { count: missingInterviewCount })
      }
      value={<Badge tone="success" label={`+${awardedPoints}`} />}
    />
  );
}
