import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../i18n/useFormat';
import { FacetSheet } from './FacetSheet';
import { FACETS, hasActiveFilter, TOGGLES, type Facet } from './filters';
import { FilterSheetHeader } from './FilterSheetHeader';
import type { ExhibitorSearch } from './useExhibitorSearch';
import { useFacetLabel } from './useFacetLabel';

const FACET_ICONS = {
  industry: 'buildings',
  jobType: 'briefcase',
  prefecture: 'location',
} as const;

/** Every filter in one place, with result counts. A change applies at once. */
export function FilterSheet({ search, onClose }: { search: ExhibitorSearch; onClose(): void }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const getFacetLabel = useFacetLabel();
  const [openFacet, setOpenFacet] = useState<Facet>();
  const { filters } = search;

  return (
    <>
      <Sheet onClose={onClose}>
        <FilterSheetHeader
          title={t('exhibitors.filters.title')}
          resultCount={search.countResults({})}
          onClose={onClose}
        />
        <View className="gap-1">
          {TOGGLES.map((toggle) => (
            <OptionRow
              key={toggle}
              role="checkbox"
              label={t(`exhibitors.filters.${toggle}`)}
              description={toggle === 'isMatch' ? t('exhibitors.match.explanation') : undefined}
              detail={String(search.countResults({ [toggle]: true }))}
              isSelected={filters[toggle]}
              onPress={() => search.updateFilters({ [toggle]: !filters[toggle] })}
            />
          ))}
        </View>
        <Divider />
        <View className="px-3">
          {FACETS.map((facet) => (
            <ListRow
              key={facet}
              icon={FACET_ICONS[facet]}
              tone={filters[facet].length > 0 ? 'primary' : 'neutral'}
              title={t(`exhibitors.filters.${facet}`)}
              subtitle={
                formatList(filters[facet].map((value) => getFacetLabel(facet, value))) ||
                t('exhibitors.filters.any')
              }
              onPress={() => setOpenFacet(facet)}
            />
          ))}
        </View>
        <Button
          label={t('exhibitors.filters.clear')}
          variant="secondary"
          isDisabled={!hasActiveFilter(filters)}
          onPress={search.clearFilters}
        />
      </Sheet>
      {openFacet && (
        <FacetSheet facet={openFacet} search={search} onClose={() => setOpenFacet(undefined)} />
      )}
    </>
  );
}
