import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FairSwitcher } from '../../components/FairSwitcher';
import { QrCodeSkeleton } from '../../components/QrCodeCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useToday } from '../../hooks/useServerTime';
import { useUser } from '../../hooks/useUser';
import { getBoothState, selectBooth } from './boothState';
import { NoFairToday } from './NoFairToday';
import { TodayBooth } from './TodayBooth';
import { useCompanyExhibits } from './useCompanyExhibits';
import { useFormatExhibitLabel } from './useFormatExhibitLabel';

export function BoothCodeScreen() {
  const { t } = useTranslation();
  const formatExhibitLabel = useFormatExhibitLabel();
  const { companyName } = useUser();
  const today = useToday();
  const query = useCompanyExhibits();
  const [selectedFairId, setSelectedFairId] = useState<string>();
  const todayExhibits = query.data?.filter(({ fair }) => fair.date === today) ?? [];
  const exhibit = selectBooth(todayExhibits, selectedFairId);
  const isActive = exhibit && getBoothState(exhibit) === 'active';

  const subtitle = exhibit ? (
    <FairSwitcher
      fairs={todayExhibits.map(({ fair }) => fair)}
      selectedFairId={exhibit.fair.id}
      label={formatExhibitLabel(exhibit)}
      onSelect={setSelectedFairId}
    />
  ) : (
    companyName
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('common.tabs.boothCode')} subtitle={subtitle} leading="account" />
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
