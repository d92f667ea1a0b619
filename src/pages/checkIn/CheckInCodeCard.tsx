import { useTranslation } from 'react-i18next';
import { RotatingQrCode } from '../../components/RotatingQrCode';
import { useTokenRefresh } from '../../hooks/useTokenRefresh';
import { useServices } from '../../services/services';
import { ReservationHolder } from './ReservationHolder';

const REFRESH_SECONDS = 60;

interface CheckInCodeCardProps {
  fairId: string;
  reservationNumber: string;
}

export function CheckInCodeCard({ fairId, reservationNumber }: CheckInCodeCardProps) {
  const { t } = useTranslation();
  const query = useServices().api.useQuery(
    'get',
    '/fairs/{fairId}/check-in-token',
    { params: { path: { fairId } } },
    useTokenRefresh(REFRESH_SECONDS),
  );

  return (
    <RotatingQrCode
      query={query}
      title={t('checkIn.codeTitle')}
      subtitle={t('checkIn.codeSubtitle')}
      refreshSeconds={REFRESH_SECONDS}
      fallbackMessage={t('checkIn.codeFallback', { number: reservationNumber })}
    >
      <ReservationHolder reservationNumber={reservationNumber} />
    </RotatingQrCode>
  );
}
