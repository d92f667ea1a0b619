import { useTranslation } from 'react-i18next';
import { ENUM_VALUES } from '../../api/constraints';
import type { Schemas } from '../../api/types';
import { Chip, ChipRow } from '../../components/Chip';

interface AttendeeFilterChipsProps {
  selectedFilter: Schemas['AttendeeFilter'];
  onSelect(filter: Schemas['AttendeeFilter']): void;
}

export function AttendeeFilterChips({ selectedFilter, onSelect }: AttendeeFilterChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {ENUM_VALUES.AttendeeFilter.map((filter) => (
        <Chip
          key={filter}
          label={t(`attendees.filters.${filter}`)}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipRow>
  );
}
