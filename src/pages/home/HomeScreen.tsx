import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { useEarlyFairId } from '../../hooks/useEarlyFairId';
import { selectFair } from '../../hooks/useFairs';
import { useToday } from '../../hooks/useServerTime';
import { useUserName } from '../../hooks/useUser';
import { useServices } from '../../services/services';
import { useVisitList } from '../exhibitors/useVisitList';
import { VisitList } from '../exhibitors/VisitList';
import { FairStatusBanner } from '../fairs/FairStatusBanner';
import { useUpcomingFairs } from '../fairs/useUpcomingFairs';
import { NotificationBell } from '../notifications/NotificationBell';
import { NotificationOffer } from '../notifications/NotificationOffer';
import { FairCard } from './FairCard';
import { FairTiles } from './FairTiles';
import { FeaturedFair } from './FeaturedFair';
import { HomeSkeleton } from './HomeSkeleton';
import { HomeSubtitle } from './HomeSubtitle';
import { isNearestOfFormat } from './nearestFairs';

type Fair = Schemas['Fair'];

// Beyond these limits, a name would wrap in the header's large title.
const MAX_TITLE_LENGTH = 14;
const MIN_TITLE_SCREEN_WIDTH = 360;

function HomeContent({ fairs, featuredFair }: { fairs: Fair[]; featuredFair: Fair | undefined }) {
  const { t } = useTranslation();
  const { queryClient } = useServices();
  const today = useToday();
  const nextFairs = fairs.filter((fair) => fair !== featuredFair);

  return (
    <ScrollContent
      onRefresh={() =>
        invalidateByEvents(queryClient, [
          'fairs.changed',
          'exhibits.changed',
          'notifications.changed',
        ])
      }
    >
      {fairs.length === 0 && (
        <EmptyState icon="calendar" title={t('home.emptyTitle')} message={t('home.emptyMessage')} />
      )}
      {featuredFair && (
        <>
          <FairStatusBanner fair={featuredFair} />
          <FeaturedFair fair={featuredFair} isNearest={isNearestOfFormat(featuredFair, fairs)} />
          <FairTiles fair={featuredFair} />
          {featuredFair.date === today && <VisitList fairId={featuredFair.id} />}
        </>
      )}
      {fairs.some(({ reservation }) => reservation?.status === 'reserved') && <NotificationOffer />}
      {nextFairs.length > 0 && <SectionTitle title={t('home.nextFairs')} />}
      {nextFairs.map((fair) => (
        <FairCard key={fair.id} fair={fair} isNearest={isNearestOfFormat(fair, fairs)} />
      ))}
    </ScrollContent>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const name = useUserName();
  const { width } = useWindowDimensions();
  const fairsQuery = useUpcomingFairs();
  const [selectedFairId, setSelectedFairId] = useState<string>();
  const fairs = fairsQuery.data ?? [];
  const featuredFair = selectFair(fairs, selectedFairId);
  useVisitList(useEarlyFairId(fairsQuery));

  return (
    <Screen
      header={
        <ScreenHeader
          title={name}
          isCompact={name.length > MAX_TITLE_LENGTH || width < MIN_TITLE_SCREEN_WIDTH}
          subtitle={
            featuredFair ? (
              <HomeSubtitle fair={featuredFair} fairs={fairs} onSelect={setSelectedFairId} />
            ) : (
              t('home.welcome')
            )
          }
          leading="account"
          trailing={<NotificationBell />}
        />
      }
    >
      <QueryView query={fairsQuery} skeleton={<HomeSkeleton />}>
        {() => <HomeContent fairs={fairs} featuredFair={featuredFair} />}
      </QueryView>
    </Screen>
  );
}
