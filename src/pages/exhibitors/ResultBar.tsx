import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SORT_ORDERS, type SortOrder } from './exhibitorEntries';
import { hasActiveFilter } from './filters';
import type { ExhibitorSearch } from './useExhibitorSearch';

/** The result count, the button that clears the search and every filter, and the sort order. */
export function ResultBar({ search }: { search: ExhibitorSearch }) {
  const { t } = useTranslation();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const { results, totalCount, sortOrder } = search;
  const isFiltered = hasActiveFilter(search.appliedFilters);
  const sortLabel = t(`exhibitors.sort.${sortOrder}`);

  return (
    <View className="flex-row flex-wrap items-center px-1">
      <Text variant="captionBold" color="secondary" isTabular aria-live="polite">
        {isFiltered
          ? t('exhibitors.resultCount', { resultCount: results.length, totalCount })
          : t('exhibitors.allCompanies')}
      </Text>
      {isFiltered && (
        <Touchable onPress={search.clearFilters} className="min-h-[44px] justify-center px-3">
          <Text variant="captionBold" color="primary">
            {t('exhibitors.filters.clear')}
          </Text>
        </Touchable>
      )}
      <Touchable
        aria-label={`${t('exhibitors.sort.title')}: ${sortLabel}`}
        onPress={() => setIsSortSheetOpen(true)}
        containerClassName="ml-auto"
        className="min-h-[44px] flex-row items-center gap-1"
      >
        <Icon name="sort" size={16} />
        <Text variant="captionBold">{sortLabel}</Text>
      </Touchable>
      {isSortSheetOpen && (
        <OptionSheet<SortOrder>
          title={t('exhibitors.sort.title')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`exhibitors.sort.${value}`) }))}
          selectedValue={sortOrder}
          onSelect={search.setSortOrder}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}
