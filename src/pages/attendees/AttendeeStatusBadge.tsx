import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { getJapanTime } from '../../i18n/japanTime';

interface AttendeeStatusBadgeProps {
  attendee: Schemas['Attendee'] & { exitedAt?: string | null };
}

export function AttendeeStatusBadge({ attendee }: AttendeeStatusBadgeProps) {
  const { t } = useTranslation();
  const { status, checkedInAt, exitedAt } = attendee;

  if (status === 'cancelled') {
    return <Badge tone="danger" icon="closeCircle" label={t('attendees.statuses.cancelled')} />;
  }
  if (exitedAt) {
    const label = t('attendees.statuses.exited', { time: getJapanTime(exitedAt) });
    return <Badge tone="primary" icon="exit" label={label} />;
  }
  if (checkedInAt) {
    const label = t('attendees.statuses.checked_in', { time: getJapanTime(checkedInAt) });
    return <Badge tone="success" icon="check" label={label} />;
  }
  return <Badge label={t('attendees.statuses.reserved')} />;
}
