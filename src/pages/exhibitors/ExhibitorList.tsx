import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { List } from '../../components/List';
import { SearchField } from '../../components/SearchField';
import { useToday } from '../../hooks/useServerTime';
import { NoResultsState } from './EmptyStates';
import { ExhibitorCard } from './ExhibitorCard';
import type { ExhibitorEntry } from './exhibitorEntries';
import { FilterChips } from './FilterChips';
import { hasActiveFilter } from './filters';
import { ResultBar } from './ResultBar';
import type { ExhibitorSearch } from './useExhibitorSearch';
import { VisitStrip } from './VisitStrip';

function getEntryKey({ id }: ExhibitorEntry): string {
  return id;
}

interface ExhibitorListProps {
  fair: Schemas['Fair'];
  search: ExhibitorSearch;
  onRefresh(): Promise<unknown>;
}

export function ExhibitorList({ fair, search, onRefresh }: ExhibitorListProps) {
  const { t } = useTranslation();
  const { filters, appliedFilters, results, savedNotes } = search;
  const isFairDay = useToday() === fair.date && fair.status !== 'cancelled';
  const listRef = useRef<FlashListRef<ExhibitorEntry>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [appliedFilters, fair.id]);

  const renderItem = useCallback(
    ({ item }: { item: ExhibitorEntry }) => (
      <ExhibitorCard entry={item} fairId={fair.id} note={savedNotes.get(item.company.id)} />
    ),
    [fair.id, savedNotes],
  );

  return (
    <List
      ref={listRef}
      data={results}
      keyExtractor={getEntryKey}
      renderItem={renderItem}
      onRefresh={onRefresh}
      ListEmptyComponent={<NoResultsState search={search} />}
      ListHeaderComponent={
        <View>
          <View className="pb-2">
            <SearchField
              placeholder={t('exhibitors.search')}
              value={filters.searchText}
              onChangeText={(searchText) => search.updateFilters({ searchText })}
            />
          </View>
          <FilterChips search={search} />
          {isFairDay && !hasActiveFilter(appliedFilters) && <VisitStrip fairId={fair.id} />}
          <ResultBar search={search} />
        </View>
      }
    />
  );
}
