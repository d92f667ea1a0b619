import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowGroup } from '../../components/ListRow';
import { getGiftProgress, POINTS_PER_GIFT } from '../../domain/points';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { GIFT_RING_SIZE, GiftRing } from './GiftProgress';

const MAX_HINT_INTERVIEW_COUNT = 2;

/** Says that there is no gift, and that one or two more booths would earn one, where either is so. */
export function ExitNotices({ state }: { state: Schemas['ExitState'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { balance, giftUnitCount, canEarnPoints } = state;
  const { fraction, missingInterviewCount } = getGiftProgress(balance);
  const hasHint = canEarnPoints && missingInterviewCount <= MAX_HINT_INTERVIEW_COUNT;
  if (giftUnitCount > 0 && !hasHint) return null;

  return (
    <RowGroup>
      {giftUnitCount === 0 && (
        <ListRow
          leading={<IconTile icon="gift" tone="neutral" size={GIFT_RING_SIZE} />}
          title={t('points.exit.noGift')}
          subtitle={t('points.exit.noGiftDetail', { balance, points: POINTS_PER_GIFT })}
        />
      )}
      {hasHint && (
        <ListRow
          leading={<GiftRing fraction={fraction} />}
          title={t(giftUnitCount === 0 ? 'points.exit.firstGiftHint' : 'points.exit.nextGiftHint')}
          subtitle={t('points.exit.hintDetail', { count: missingInterviewCount })}
          onPress={() => navigation.navigate('BoothScanner')}
        />
      )}
    </RowGroup>
  );
}
