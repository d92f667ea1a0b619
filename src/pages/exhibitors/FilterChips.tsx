import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { FacetSheet } from './FacetSheet';
import { FACETS, type Facet, type Toggle } from './filters';
import type { ExhibitorSearch } from './useExhibitorSearch';
import { useFacetLabel } from './useFacetLabel';

const TOGGLE_ICONS = {
  isSaved: 'heart',
  isLocal: 'house',
  isMatch: 'sparkle',
  hasNoRelocation: 'location',
} as const;

function ToggleChip({ toggle, search }: { toggle: Toggle; search: ExhibitorSearch }) {
  const { t } = useTranslation();
  const isSelected = search.filters[toggle];
  return (
    <Chip
      label={t(`exhibitors.filters.${toggle}`)}
      icon={TOGGLE_ICONS[toggle]}
      isSelected={isSelected}
      onPress={() => search.updateFilters({ [toggle]: !isSelected })}
    />
  );
}

export function FilterChips({ search }: { search: ExhibitorSearch }) {
  const { t } = useTranslation();
  const getFacetLabel = useFacetLabel();
  const [openFacet, setOpenFacet] = useState<Facet>();

  function getChipLabel(facet: Facet): string {
    const [firstValue, ...otherValues] = search.filters[facet];
    if (!firstValue) return t(`exhibitors.filters.${facet}`);
    const label = getFacetLabel(facet, firstValue);
    return otherValues.length > 0 ? `${label} +${otherValues.length}` : label;
  }

  return (
    <>
      <ChipRow>
        <ToggleChip toggle="isSaved" search={search} />
        <ToggleChip toggle="isLocal" search={search} />
        {FACETS.map((facet) => (
          <Chip
            key={facet}
            label={getChipLabel(facet)}
            hasMenu
            isSelected={search.filters[facet].length > 0}
            onPress={() => setOpenFacet(facet)}
          />
        ))}
        <ToggleChip toggle="isMatch" search={search} />
        <ToggleChip toggle="hasNoRelocation" search={search} />
      </ChipRow>
      {openFacet && (
        <FacetSheet facet={openFacet} search={search} onClose={() => setOpenFacet(undefined)} />
      )}
    </>
  );
}
