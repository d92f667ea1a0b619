import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { useServerTime } from '../../hooks/useServerTime';
import { isNewExhibit } from './exhibitorEntries';

/** The New badge, or nothing for an exhibit that was published earlier. */
export function NewBadge({ exhibit }: { exhibit: Schemas['Exhibit'] }) {
  const { t } = useTranslation();
  const isNew = useServerTime((now) => isNewExhibit(exhibit, now.getTime()), 60_000);
  return isNew ? <Badge label={t('exhibitors.new')} tone="warning" /> : null;
}
