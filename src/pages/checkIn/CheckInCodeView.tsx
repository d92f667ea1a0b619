import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { CHECK_IN_POINTS, INTERVIEW_POINTS } from '../../domain/points';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';
import { CheckInCodeCard } from './CheckInCodeCard';

interface CheckInCodeViewProps {
  fair: Schemas['Fair'];
  reservationNumber: string;
}

export function CheckInCodeView({ fair, reservationNumber }: CheckInCodeViewProps) {
  const { t } = useTranslation();
  const { formatDate, formatHours } = useFormat();
  const isBeforeFairDate = useToday() < fair.date;

  return (
    <ScrollContent>
      {isBeforeFairDate && (
        <Banner
          tone="success"
          icon="calendarTick"
          message={t('checkIn.notYet', { date: formatDate(fair.date) })}
        />
      )}
      <CheckInCodeCard fairId={fair.id} reservationNumber={reservationNumber} />
      <RowGroup>
        <ListRow
          icon="location"
          tone="teal"
          title={fair.venueName}
          subtitle={t('checkIn.hours', { hours: formatHours(fair) })}
        />
        <ListRow
          icon="gift"
          title={t('checkIn.checkInPoints', { points: CHECK_IN_POINTS })}
          subtitle={t('checkIn.interviewPoints', { points: INTERVIEW_POINTS })}
        />
      </RowGroup>
    </ScrollContent>
  );
}
