import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { QrCodeCard, QrCodeSkeleton } from '../../components/QrCodeCard';
import { ErrorState } from '../../components/QueryView';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useTokenRefresh } from '../../hooks/useTokenRefresh';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../services/services';

const REFRESH_SECONDS = 5 * 60;

export function BoothCodeCard({ exhibit }: { exhibit: Schemas['CompanyExhibit'] }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { companyName } = useUser();
  const { data, error, refetch } = api.useQuery(
    'get',
    '/fairs/{fairId}/booth-token',
    { params: { path: { fairId: exhibit.fair.id } } },
    useTokenRefresh(REFRESH_SECONDS),
  );

  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton>
        <QrCodeSkeleton />
      </Skeleton>
    );
  }

  return (
    <QrCodeCard
      title={t('boothCode.cardTitle')}
      subtitle={t('boothCode.cardSubtitle')}
      qrToken={data}
      refreshSeconds={REFRESH_SECONDS}
      expiredMessage={t('boothCode.expired')}
    >
      <View accessible className="items-center gap-0.5">
        <Text variant="heading" className="text-center">
          {companyName}
        </Text>
        <Text variant="captionBold" color="secondary">
          {t('boothCode.booth', { boothNo: exhibit.boothNo })}
        </Text>
      </View>
    </QrCodeCard>
  );
}
