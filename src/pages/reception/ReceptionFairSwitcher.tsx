import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { FairSwitcher } from '../../components/FairSwitcher';
import { useFormat } from '../../i18n/useFormat';
import { useAttendeeCounts } from '../attendees/useAttendeeCounts';
import { useReceptionFair } from './useReceptionFair';

export function ReceptionFairSwitcher({ fair }: { fair: Schemas['Fair'] }) {
  const { t } = useTranslation();
  const { formatFairLabel, formatNumber } = useFormat();
  const { fairs, selectFairId } = useReceptionFair();
  const { data: counts } = useAttendeeCounts(fair.id);
  const label = counts
    ? t('reception.subtitle', {
        fair: t(`enums.fairFormat.${fair.format}`),
        checkedIn: formatNumber(counts.checkedIn),
        reserved: formatNumber(counts.reserved),
      })
    : formatFairLabel(fair);

  return (
    <FairSwitcher
      isOverlay
      fairs={fairs}
      selectedFairId={fair.id}
      label={label}
      onSelect={selectFairId}
    />
  );
}
