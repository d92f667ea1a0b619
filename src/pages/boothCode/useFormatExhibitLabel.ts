import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';

/** Returns the function that names an exhibit's fair, with today's count once there is one. */
export function useFormatExhibitLabel(): (exhibit: Schemas['CompanyExhibit']) => string {
  const { t } = useTranslation();
  const { formatFairLabel, formatNumber } = useFormat();
  const today = useToday();

  return ({ fair, candidateCount }) => {
    if (fair.date !== today) return formatFairLabel(fair, 'withYear');
    if (candidateCount === 0) return formatFairLabel(fair, 'full');
    return t('candidates.todaySubtitle', {
      format: t(`enums.fairFormat.${fair.format}`),
      candidateCount: formatNumber(candidateCount),
    });
  };
}
