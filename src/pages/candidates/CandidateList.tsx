import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { useDebounce } from '../../hooks/useDebounce';
import { CandidateRow } from './CandidateRow';
import { StatusFilter } from './StatusFilter';
import { useCandidates } from './useCandidates';

export function CandidateList({ fairId }: { fairId: string }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<Schemas['CandidateStatus']>();
  const search = useDebounce(searchText.trim());
  const query = useCandidates(fairId, { search, status });

  function clearFilters(): void {
    setSearchText('');
    setStatus(undefined);
  }

  return (
    <>
      <View className="gap-2 px-5 pb-2">
        <SearchField
          placeholder={t('candidates.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <StatusFilter
          counts={query.data?.pages[0]?.statusCounts}
          selectedStatus={status}
          onSelect={setStatus}
        />
      </View>
      <PagedList
        // Each filter starts at the top of its results.
        key={`${status}:${search}`}
        query={query}
        keyExtractor={({ interviewId }) => interviewId}
        renderItem={({ item }) => <CandidateRow candidate={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('candidates.noMatches.title')}
            message={t('candidates.noMatches.message')}
            action={{
              label: t('candidates.noMatches.clear'),
              variant: 'secondary',
              onPress: clearFilters,
            }}
          />
        }
      />
    </>
  );
}
