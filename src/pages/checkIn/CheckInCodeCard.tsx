import { useTranslation } from 'react-i18next';
import { RotatingQrCode } from '../../components/RotatingQrCode';
import { ReservationHolder } from './ReservationHolder';
import { CHECK_IN_REFRESH_SECONDS, useCheckInToken } from './useCheckInToken';

interface CheckInCodeCardProps {
  fairId: string;
  reservationNumber: string;
}

export function CheckInCodeCard({ fairId, reservationNumber }: CheckInCodeCardProps) {
  const { t } = useTranslation();
  const query = useCheckInToken(fairId);

  return (
    <RotatingQrCode
      query={query}
      title={t('checkIn.codeTitle')}
      subtitle={t('checkIn.codeSubtitle')}
      refreshSeconds={CHECK_IN_REFRESH_SECONDS}
      fallbackMessage={t('checkIn.codeFallback', { number: reservationNumber })}
    >
      <ReservationHolder reservationNumber={reservationNumber} />
    </RotatingQrCode>
  );
}
