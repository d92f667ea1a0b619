import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QrCodeCard, QrCodeSkeleton } from '../../components/QrCodeCard';
import { Skeleton } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTokenRefresh } from '../../hooks/useTokenRefresh';
import { useServices } from '../../services/services';
import { ReservationHolder } from './ReservationHolder';

const REFRESH_SECONDS = 60;

interface CheckInCodeCardProps {
  fairId: string;
  reservationNumber: string;
}

/** The reservation number stays visible in every state, because reception accepts it too. */
export function CheckInCodeCard({ fairId, reservationNumber }: CheckInCodeCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, isFetching, errorUpdatedAt, dataUpdatedAt, refetch } = useServices().api.useQuery(
    'get',
    '/fairs/{fairId}/check-in-token',
    { params: { path: { fairId } } },
    useTokenRefresh(REFRESH_SECONDS),
  );
  // Unlike `error`, this stays set during a retry, so the screen does not alternate with a skeleton.
  const hasFailed = errorUpdatedAt > dataUpdatedAt;
  const fallbackMessage = t('checkIn.useNumber', { number: reservationNumber });
  const holder = <ReservationHolder reservationNumber={reservationNumber} />;

  if (data) {
    return (
      <QrCodeCard
        title={t('checkIn.showAtReception')}
        subtitle={t('checkIn.refreshNote')}
        qrToken={data}
        refreshSeconds={REFRESH_SECONDS}
        expiredMessage={fallbackMessage}
        isRefreshing={isFetching && isOnline && !hasFailed}
      >
        {holder}
      </QrCodeCard>
    );
  }
  return (
    <>
      {hasFailed ? (
        <EmptyState
          icon={isOnline ? 'warning' : 'offline'}
          tone="warning"
          title={t('checkIn.codeUnavailable')}
          message={fallbackMessage}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            isBusy: isFetching,
            onPress: refetch,
          }}
        />
      ) : (
        <Skeleton>
          <QrCodeSkeleton />
        </Skeleton>
      )}
      <Card>{holder}</Card>
    </>
  );
}
