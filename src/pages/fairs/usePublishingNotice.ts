import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';

/** Says when exhibitors will be listed, or returns undefined once some are. */
export function usePublishingNotice(fair: Schemas['Fair']): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  if (fair.exhibitorCount > 0) return undefined;
  return today < fair.exhibitorPublishFrom
    ? t('fairs.exhibitors.from', { date: formatDate(fair.exhibitorPublishFrom, 'short') })
    : t('fairs.exhibitors.soon');
}
