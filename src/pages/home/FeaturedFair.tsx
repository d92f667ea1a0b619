import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { FeaturedCard } from '../../components/FeaturedCard';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { FAIR_FORMAT_TONES } from '../../theme/tokens';
import { FairSummary } from '../fairs/FairSummary';
import { useStageAction } from '../fairs/useStageAction';

export function FeaturedFair({ fair, isNearest }: { fair: Schemas['Fair']; isNearest: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <FeaturedCard tone={FAIR_FORMAT_TONES[fair.format]} action={useStageAction(fair)}>
      <Touchable
        accessibilityHint={t('home.openFairHint')}
        onPress={() => navigation.navigate('FairDetail', { fairId: fair.id })}
      >
        <FairSummary
          fair={fair}
          extraBadge={isNearest && <Badge label={t('home.nearest')} icon="star" tone="overlay" />}
          trailing={<Icon name="chevronRight" size={18} color="white" />}
        />
      </Touchable>
    </FeaturedCard>
  );
}
