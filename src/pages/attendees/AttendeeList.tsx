import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ErrorState } from '../../components/QueryView';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { AttendeeCountsCard } from './AttendeeCountsCard';
import { AttendeeRow } from './AttendeeRow';
import { AttendeeSheet } from './AttendeeSheet';
import { useAttendeeCounts } from './useAttendeeCounts';
import { useAttendeeSearch, type AttendeeCriteria } from './useAttendeeSearch';

interface AttendeeListProps {
  fairId: string;
  criteria: AttendeeCriteria;
  onClearCriteria(): void;
}

export function AttendeeList({ fairId, criteria, onClearCriteria }: AttendeeListProps) {
  const { t } = useTranslation();
  const countsQuery = useAttendeeCounts(fairId);
  const searchQuery = useAttendeeSearch(fairId, criteria);
  const [openAttendee, setOpenAttendee] = useState<Schemas['ListedAttendee']>();
  const { data: attendees, error, hasNextPage, isFetchNextPageError } = searchQuery;

  function refetchAll() {
    return Promise.all([countsQuery.refetch(), searchQuery.refetch()]);
  }

  function loadNextPage(): void {
    if (hasNextPage && !searchQuery.isFetchingNextPage) void searchQuery.fetchNextPage();
  }

  function renderPlaceholder(rowCount: number) {
    return (
      <Skeleton>
        <SkeletonRows count={rowCount} />
      </Skeleton>
    );
  }

  function renderEmptyList() {
    if (error) return <ErrorState error={error} onRetry={refetchAll} />;
    if (!attendees) return renderPlaceholder(4);
    const hasCriteria = criteria.term !== '' || criteria.filter !== 'all';
    return hasCriteria ? (
      <EmptyState
        icon="search"
        title={t('attendees.noMatches.title')}
        message={t('attendees.noMatches.message')}
        action={{
          label: t('attendees.noMatches.action'),
          variant: 'secondary',
          onPress: onClearCriteria,
        }}
      />
    ) : (
      <EmptyState
        icon="people"
        title={t('attendees.noReservations.title')}
        message={t('attendees.noReservations.message')}
      />
    );
  }

  const footer = (
    <View className="pt-3">
      {isFetchNextPageError ? (
        <ErrorState error={error} onRetry={loadNextPage} />
      ) : (
        renderPlaceholder(1)
      )}
    </View>
  );

  return (
    <>
      <List
        // A new result starts at its top.
        key={`${criteria.filter} ${criteria.term}`}
        data={attendees}
        keyExtractor={({ reservationId }) => reservationId}
        renderItem={({ item }) => (
          <AttendeeRow attendee={item} onPress={() => setOpenAttendee(item)} />
        )}
        ListHeaderComponent={
          criteria.term === '' ? <AttendeeCountsCard counts={countsQuery.data} /> : null
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={hasNextPage ? footer : null}
        onEndReached={loadNextPage}
        onRefresh={refetchAll}
      />
      {openAttendee && (
        <AttendeeSheet
          fairId={fairId}
          attendee={openAttendee}
          onClose={() => setOpenAttendee(undefined)}
        />
      )}
    </>
  );
}
