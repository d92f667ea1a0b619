import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useEarlyFairId } from '../../hooks/useEarlyFairId';
import { selectFair } from '../../hooks/useFairs';
import { useUpcomingFairs } from '../fairs/useUpcomingFairs';
import { FairExhibitors } from './FairExhibitors';
import { NO_FILTERS } from './filters';
import { ExhibitorListSkeleton } from './Skeletons';
import { useVisitList } from './useVisitList';

interface ExhibitorsParams {
  fairId?: string;
  isSavedOnly?: boolean;
}

/** The selected fair and filters. Each link from another screen replaces both with its `params`. */
function useSelection(params: ExhibitorsParams | undefined) {
  const [appliedParams, setAppliedParams] = useState<ExhibitorsParams>();
  const [fairId, setFairId] = useState<string>();
  const [filters, setFilters] = useState(NO_FILTERS);

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setFairId(params.fairId);
    setFilters({ ...NO_FILTERS, isSaved: params.isSavedOnly ?? false });
  }
  return { fairId, setFairId, filters, setFilters };
}

export function ExhibitorsScreen({ route }: { route: { params?: ExhibitorsParams } }) {
  const { t } = useTranslation();
  const fairsQuery = useUpcomingFairs();
  const { fairId, setFairId, filters, setFilters } = useSelection(route.params);
  const fairs = fairsQuery.data ?? [];
  const fair = selectFair(fairs, fairId);
  useVisitList(useEarlyFairId(fairsQuery, fairId));

  if (fair) {
    return (
      <FairExhibitors
        fair={fair}
        fairs={fairs}
        filters={filters}
        onChangeFilters={setFilters}
        onSelectFair={setFairId}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.exhibitors')} />}>
      <QueryView query={fairsQuery} skeleton={<ExhibitorListSkeleton />}>
        {() => (
          <ScrollContent onRefresh={fairsQuery.refetch}>
            <EmptyState
              icon="calendar"
              title={t('exhibitors.empty.noFairs.title')}
              message={t('exhibitors.empty.noFairs.message')}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
