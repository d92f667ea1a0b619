import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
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

function EmptyList({ criteria, onClearCriteria }: Omit<AttendeeListProps, 'fairId'>) {
  const { t } = useTranslation();
  if (criteria.term === '' && criteria.filter === 'all') {
    return (
      <EmptyState
        icon="people"
        title={t('attendees.noReservations.title')}
        message={t('attendees.noReservations.message')}
      />
    );
  }
  return (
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
  );
}

export function AttendeeList({ fairId, criteria, onClearCriteria }: AttendeeListProps) {
  const { data: counts } = useAttendeeCounts(fairId);
  const searchQuery = useAttendeeSearch(fairId, criteria);
  const [openAttendee, setOpenAttendee] = useState<Schemas['ListedAttendee']>();

  return (
    <>
      <PagedList
        // A new result starts at its top.
        key={`${criteria.filter} ${criteria.term}`}
        query={searchQuery}
        keyExtractor={({ reservationId }) => reservationId}
        renderItem={({ item }) => (
          <AttendeeRow attendee={item} onPress={() => setOpenAttendee(item)} />
        )}
        ListHeaderComponent={criteria.term === '' ? <AttendeeCountsCard counts={counts} /> : null}
        ListEmptyComponent={<EmptyList criteria={criteria} onClearCriteria={onClearCriteria} />}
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
