import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonRows, SkeletonShape } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUpcomingFairs } from './useUpcomingFairs';

function FairNotFound() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon="calendarRemove"
        title={t('fairs.notFound.title')}
        message={t('fairs.notFound.message')}
        action={{
          label: t('fairs.notFound.action'),
          onPress: () => navigation.popTo('SeekerTabs', { screen: 'Home' }),
        }}
      />
    </ScrollContent>
  );
}

interface FairQueryViewProps {
  fairId: string;
  children(fair: Schemas['Fair']): ReactNode;
}

/** Renders a screen's body from one upcoming fair, or its loading, error or not-found state. */
export function FairQueryView({ fairId, children }: FairQueryViewProps) {
  const { data: fairs, error, isFetching, refetch } = useUpcomingFairs();
  const fair = fairs?.find(({ id }) => id === fairId);
  // A notification can name a fair that is newer than the cached list.
  if (fairs && !fair && !isFetching && !error) return <FairNotFound />;

  return (
    <QueryView
      query={{ data: fair, error, refetch }}
      skeleton={
        <>
          <SkeletonShape className="h-[156px] rounded-card" />
          <SkeletonRows count={3} />
        </>
      }
    >
      {children}
    </QueryView>
  );
}
