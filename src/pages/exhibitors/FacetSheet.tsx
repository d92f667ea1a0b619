import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import type { Facet, FacetValue } from './filters';
import { FilterSheetHeader } from './FilterSheetHeader';
import type { ExhibitorSearch } from './useExhibitorSearch';
import { useFacetLabel } from './useFacetLabel';

interface FacetSheetProps {
  facet: Facet;
  search: ExhibitorSearch;
  onClose(): void;
}

/** The values of one facet, each with the number of companies that it finds. */
export function FacetSheet({ facet, search, onClose }: FacetSheetProps) {
  const { t } = useTranslation();
  const getFacetLabel = useFacetLabel();
  const selectedValues = search.filters[facet];

  function toggleValue(value: FacetValue): void {
    const values = selectedValues.includes(value)
      ? selectedValues.filter((selectedValue) => selectedValue !== value)
      : [...selectedValues, value];
    search.updateFilters({ [facet]: values });
  }

  return (
    <Sheet onClose={onClose}>
      <FilterSheetHeader
        title={t(`exhibitors.filters.${facet}`)}
        resultCount={search.countResults({})}
        onClose={onClose}
      />
      <View className="gap-1">
        <OptionRow
          role="checkbox"
          label={t('exhibitors.filters.any')}
          detail={String(search.countResults({ [facet]: [] }))}
          isSelected={selectedValues.length === 0}
          onPress={() => search.updateFilters({ [facet]: [] })}
        />
        {search.listValues(facet).map((value) => (
          <OptionRow
            key={value}
            role="checkbox"
            label={getFacetLabel(facet, value)}
            detail={String(search.countResults({ [facet]: [value] }))}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
