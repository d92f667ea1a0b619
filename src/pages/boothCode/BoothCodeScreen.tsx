import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QrCodeSkeleton } from '../../components/QrCodeCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useEarlyFairId } from '../../hooks/useEarlyFairId';
import { useToday } from '../../hooks/useServerTime';
import { getBoothState, selectBooth } from './boothState';
import { ExhibitHeader } from './ExhibitHeader';
import { NoFairToday } from './NoFairToday';
import { TodayBooth } from './TodayBooth';
import { useBoothToken } from './useBoothToken';
import { useCompanyExhibits } from './useCompanyExhibits';

export function BoothCodeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const query = useCompanyExhibits();
  const [selectedFairId, setSelectedFairId] = useState<string>();
  const todayExhibits = query.data?.filter(({ fair }) => fair.date === today) ?? [];
  const exhibit = selectBooth(todayExhibits, selectedFairId);
  const isActive = exhibit && getBoothState(exhibit) === 'active';
  useBoothToken(useEarlyFairId(query));

  return (
    <Screen
      header={
        <ExhibitHeader
          title={t('common.tabs.boothCode')}
          exhibits={todayExhibits}
          selectedExhibit={exhibit}
          onSelectFair={setSelectedFairId}
        />
      }
      offlineMessage={isActive ? t('boothCode.offline') : undefined}
    >
      <QueryView query={query} skeleton={<QrCodeSkeleton />}>
        {(exhibits) => (
          <ScrollContent onRefresh={query.refetch}>
            {exhibit ? (
              <TodayBooth key={exhibit.fair.id} exhibit={exhibit} />
            ) : (
              <NoFairToday exhibits={exhibits} today={today} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
