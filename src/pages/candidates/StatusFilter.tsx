import { useTranslation } from 'react-i18next';
import { ENUM_VALUES } from '../../api/constraints';
import type { Schemas } from '../../api/types';
import { Chip, ChipRow } from '../../components/Chip';
import { useFormat } from '../../i18n/useFormat';

interface StatusFilterProps {
  counts: Schemas['CandidateStatusCounts'] | undefined;
  /** Undefined selects every status. */
  selectedStatus: Schemas['CandidateStatus'] | undefined;
  onSelect(status: Schemas['CandidateStatus'] | undefined): void;
}

export function StatusFilter({ counts, selectedStatus, onSelect }: StatusFilterProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const totalCount = counts && Object.values(counts).reduce((sum, count) => sum + count, 0);

  function formatLabel(name: string, count: number | undefined): string {
    return count === undefined ? name : `${name} ${formatNumber(count)}`;
  }

  return (
    <ChipRow>
      <Chip
        label={formatLabel(t('candidates.all'), totalCount)}
        isSelected={selectedStatus === undefined}
        onPress={() => onSelect(undefined)}
      />
      {ENUM_VALUES.CandidateStatus.map((status) => (
        <Chip
          key={status}
          label={formatLabel(t(`candidates.statuses.${status}`), counts?.[status])}
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status === selectedStatus ? undefined : status)}
        />
      ))}
    </ChipRow>
  );
}
