import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { FairSwitcher } from '../../components/FairSwitcher';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToday } from '../../hooks/useServerTime';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../i18n/useFormat';

type Exhibit = Schemas['CompanyExhibit'];

interface ExhibitHeaderProps {
  title: string;
  exhibits: Exhibit[];
  selectedExhibit: Exhibit | undefined;
  onSelectFair(fairId: string): void;
}

/** The header of a recruiter's tab. It names the selected fair, with today's count if there is one. */
export function ExhibitHeader({
  title,
  exhibits,
  selectedExhibit,
  onSelectFair,
}: ExhibitHeaderProps) {
  const { t } = useTranslation();
  const { formatFairLabel, formatNumber } = useFormat();
  const { companyName } = useUser();
  const today = useToday();

  function formatLabel({ fair, candidateCount }: Exhibit): string {
    if (fair.date !== today) return formatFairLabel(fair, 'withYear');
    if (candidateCount === 0) return formatFairLabel(fair, 'full');
    return t('candidates.todaySubtitle', {
      format: t(`enums.fairFormat.${fair.format}`),
      candidateCount: formatNumber(candidateCount),
    });
  }

  const switcher = selectedExhibit && (
    <FairSwitcher
      fairs={exhibits.map(({ fair }) => fair)}
      selectedFairId={selectedExhibit.fair.id}
      label={formatLabel(selectedExhibit)}
      onSelect={onSelectFair}
    />
  );
  return <ScreenHeader title={title} subtitle={switcher ?? companyName} leading="account" />;
}
