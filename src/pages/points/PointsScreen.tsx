import { useTranslation } from 'react-i18next';
import { FairSwitcher } from '../../components/FairSwitcher';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useEarlyFairId } from '../../hooks/useEarlyFairId';
import { selectFair } from '../../hooks/useFairs';
import { useFormat } from '../../i18n/useFormat';
import { EarningGuide, LapseRule } from './EarningGuide';
import { FairPoints } from './FairPoints';
import { PointsSkeleton } from './PointsSkeleton';
import { usePointFairs, usePointSummary, useRedemptions } from './queries';

interface PointsScreenProps {
  route: { params?: { fairId?: string } };
  navigation: { setParams(params: { fairId: string }): void };
}

export function PointsScreen({ route, navigation }: PointsScreenProps) {
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  const fairsQuery = usePointFairs();
  const fairs = fairsQuery.data ?? [];
  const fair = selectFair(fairs, route.params?.fairId);
  const selectFairId = (fairId: string) => navigation.setParams({ fairId });
  usePointSummary(useEarlyFairId(fairsQuery, route.params?.fairId));
  useRedemptions();

  const switcher = fair && (
    <FairSwitcher
      fairs={fairs}
      selectedFairId={fair.id}
      label={formatFairLabel(fair)}
      onSelect={selectFairId}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('points.title')} subtitle={switcher} />}>
      <QueryView query={fairsQuery} skeleton={<PointsSkeleton />}>
        {() =>
          fair ? (
            <FairPoints key={fair.id} fair={fair} fairs={fairs} onSelectFair={selectFairId} />
          ) : (
            <ScrollContent onRefresh={fairsQuery.refetch}>
              <EarningGuide />
              <LapseRule />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
