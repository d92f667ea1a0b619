import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { QrCodeSkeleton } from '../../components/QrCodeCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useEarlyFairId } from '../../hooks/useEarlyFairId';
import { useFairs } from '../../hooks/useFairs';
import { useFormat } from '../../i18n/useFormat';
import { CheckedInView } from './CheckedInView';
import { CheckInCodeView } from './CheckInCodeView';
import { NoCodeView } from './NoCodeView';
import { useCheckInToken } from './useCheckInToken';
import { useCheckInWatcher } from './useCheckInWatcher';

function CheckInContent({ fair }: { fair: Schemas['Fair'] | undefined }) {
  // The list of fairs ends at today, so a fair that is missing from it is over.
  if (!fair) return <NoCodeView reason="fairEnded" />;
  if (fair.status === 'cancelled') return <NoCodeView reason="fairCancelled" />;
  if (fair.status === 'closed') return <NoCodeView reason="fairEnded" />;

  const { reservation } = fair;
  if (!reservation) return <NoCodeView reason="notReserved" fairId={fair.id} />;
  if (reservation.status === 'cancelled') {
    return <NoCodeView reason="reservationCancelled" fairId={fair.id} />;
  }
  if (reservation.checkedInAt) {
    return (
      <CheckedInView
        fair={fair}
        reservationNumber={reservation.number}
        checkedInAt={reservation.checkedInAt}
      />
    );
  }
  return <CheckInCodeView fair={fair} reservationNumber={reservation.number} />;
}

export function CheckInCodeScreen({ route }: ScreenProps<'CheckInCode'>) {
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  const fairsQuery = useFairs();
  const fair = fairsQuery.data?.find(({ id }) => id === route.params.fairId);
  useCheckInToken(useEarlyFairId(fairsQuery, route.params.fairId));
  useCheckInWatcher(fair);

  return (
    <Screen
      offlineMessage={fair?.reservation?.status === 'reserved' ? t('checkIn.offline') : undefined}
      header={
        <ScreenHeader
          leading="back"
          title={t('checkIn.title')}
          subtitle={fair && formatFairLabel(fair, 'full')}
        />
      }
    >
      <QueryView query={fairsQuery} skeleton={<QrCodeSkeleton />}>
        {() => <CheckInContent fair={fair} />}
      </QueryView>
    </Screen>
  );
}
