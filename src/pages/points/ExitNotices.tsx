import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { getGiftProgress, POINTS_PER_GIFT } from '../../domain/points';
import { useAppNavigation } from '../../hooks/useAppNavigation';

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
          icon="gift"
          tone="neutral"
          title={t('points.exit.noGift')}
          subtitle={t('points.exit.noGiftDetail', { balance, points: POINTS_PER_GIFT })}
        />
      )}
      {hasHint && (
        <ListRow
          leading={
            <ProgressRing fraction={fraction} size={40}>
              <Icon name="gift" size={16} color="primary" isFilled />
            </ProgressRing>
          }
          title={t(giftUnitCount === 0 ? 'points.exit.hintFirst' : 'points.exit.hintNext', {
            count: missingInterviewCount,
          })}
          subtitle={t('points.exit.hintAction')}
          onPress={() => navigation.navigate('BoothScanner')}
        />
      )}
    </RowGroup>
  );
}
