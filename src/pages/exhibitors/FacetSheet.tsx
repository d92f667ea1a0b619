import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { Facet, FacetValue } from './filters';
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
      {/* The button is above the options, because they can be taller than the screen. */}
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Text role="heading" variant="heading">
          {t(`exhibitors.filters.${facet}`)}
        </Text>
        <Button
          label={t('exhibitors.filters.show', { count: search.countResults({}) })}
          isCompact
          onPress={onClose}
        />
      </View>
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
