import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { FeaturedCard, type FeaturedAction } from '../../components/FeaturedCard';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { FAIR_FORMAT_TONES } from '../../theme/tokens';
import { useFairStage } from '../fairs/fairStage';
import { FairSummary } from '../fairs/FairSummary';
import { useStageAction } from '../fairs/useStageAction';

export function FeaturedFair({ fair, isNearest }: { fair: Schemas['Fair']; isNearest: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stage = useFairStage(fair);
  const stageAction = useStageAction(fair);
  const planningAction: FeaturedAction = {
    label: t('home.planVisit'),
    icon: 'buildings',
    onPress: () =>
      navigation.navigate('SeekerTabs', { screen: 'Exhibitors', params: { fairId: fair.id } }),
  };
  const canPlanVisit = stage === 'countdown' && fair.exhibitorCount > 0;

  return (
    <FeaturedCard
      tone={FAIR_FORMAT_TONES[fair.format]}
      action={canPlanVisit ? planningAction : stageAction}
    >
      <Touchable
        accessibilityHint={t('home.openFairHint')}
        onPress={() => navigation.navigate('FairDetail', { fairId: fair.id })}
      >
        <FairSummary
          fair={fair}
          extraBadge={
            isNearest &&
            stage === 'reserve' && <Badge label={t('home.nearest')} icon="flag" tone="overlay" />
          }
          trailing={<Icon name="chevronRight" size={18} color="white" />}
        />
      </Touchable>
    </FeaturedCard>
  );
}
