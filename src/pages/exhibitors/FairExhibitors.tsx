import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { FairSwitcher } from '../../components/FairSwitcher';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/services';
import { NoExhibitsState } from './EmptyStates';
import { ExhibitorList } from './ExhibitorList';
import { hasActiveFilter, type Filters } from './filters';
import { FilterSheet } from './FilterSheet';
import { ExhibitorListSkeleton } from './Skeletons';
import { useExhibitorSearch } from './useExhibitorSearch';
import { useExhibits } from './useExhibits';

interface FairExhibitorsProps {
  fair: Schemas['Fair'];
  fairs: Schemas['Fair'][];
  filters: Filters;
  onChangeFilters(filters: Filters): void;
  onSelectFair(fairId: string): void;
}

export function FairExhibitors({
  fair,
  fairs,
  filters,
  onChangeFilters,
  onSelectFair,
}: FairExhibitorsProps) {
  const { t } = useTranslation();
  const { queryClient } = useServices();
  const { formatFairLabel } = useFormat();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const exhibits = useExhibits(fair.id);
  const search = useExhibitorSearch(exhibits.data, filters, onChangeFilters);
  const hasExhibits = search.totalCount > 0;
  const countLabel = t('exhibitors.companyCount', { count: search.totalCount });
  const refreshExhibits = () => invalidateByEvents(queryClient, ['exhibits.changed']);

  // An exhibit becomes visible when its time comes, and no event announces that.
  const isVisible = useIsScreenVisible();
  const { isStale, refetch } = exhibits;
  const refetchIfOutdated = useEffectEvent(() => {
    if (isStale || !hasExhibits) void refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (isVisible) refetchIfOutdated();
  }, [isVisible]);

  const header = (
    <ScreenHeader
      title={t('common.tabs.exhibitors')}
      subtitle={
        <FairSwitcher
          fairs={fairs}
          selectedFairId={fair.id}
          label={hasExhibits ? `${formatFairLabel(fair)} · ${countLabel}` : formatFairLabel(fair)}
          onSelect={onSelectFair}
        />
      }
      trailing={
        hasExhibits && (
          <IconButton
            icon="filter"
            label={t('exhibitors.filters.title')}
            hasDot={hasActiveFilter(filters)}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        )
      }
    />
  );

  return (
    <Screen header={header}>
      {fair.status === 'cancelled' && (
        <View className="px-5 pb-3">
          <Banner tone="danger" icon="calendarRemove" message={t('fairs.banner.cancelled')} />
        </View>
      )}
      <QueryView query={exhibits} skeleton={<ExhibitorListSkeleton />}>
        {() =>
          hasExhibits ? (
            <ExhibitorList fair={fair} search={search} onRefresh={refreshExhibits} />
          ) : (
            <ScrollContent onRefresh={refreshExhibits}>
              <NoExhibitsState fair={fair} />
            </ScrollContent>
          )
        }
      </QueryView>
      {isFilterSheetOpen && (
        <FilterSheet search={search} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </Screen>
  );
}
