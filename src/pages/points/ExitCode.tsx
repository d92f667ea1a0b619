import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { QrCodeCard, QrCodeSkeleton } from '../../components/QrCodeCard';
import { ErrorState } from '../../components/QueryView';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useTokenRefresh } from '../../hooks/useTokenRefresh';
import { useUserName } from '../../hooks/useUser';
import { useServices } from '../../services/services';
import { BrandSummary } from './BrandSummary';
import { ExitNotices } from './ExitNotices';

const REFRESH_SECONDS = 5 * 60;

interface ExitCodeProps {
  state: Schemas['ExitState'];
  request: Schemas['ExitRequest'];
  onChangeGifts(): void;
}

export function ExitCode({ state, request, onChangeGifts }: ExitCodeProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const userName = useUserName();
  const { data, error, refetch } = api.useQuery(
    'get',
    '/exit-requests/{exitRequestId}/token',
    { params: { path: { exitRequestId: request.id } } },
    useTokenRefresh(REFRESH_SECONDS),
  );
  const brands = request.brands.flatMap(
    (brandId) => state.activeBrands.find(({ id }) => id === brandId) ?? [],
  );

  return (
    <ScrollContent>
      {brands.length === 0 && <ExitNotices state={state} />}
      {data && (
        <QrCodeCard
          title={t('points.exit.codeTitle')}
          subtitle={t('points.exit.codeSubtitle')}
          qrToken={data}
          refreshSeconds={REFRESH_SECONDS}
          expiredMessage={t('points.exit.codeExpired')}
        >
          <Text variant="heading" className="text-center">
            {userName}
          </Text>
          <BrandSummary brands={brands} />
        </QrCodeCard>
      )}
      {!data && error && <ErrorState error={error} onRetry={refetch} />}
      {!data && !error && (
        <Skeleton>
          <QrCodeSkeleton />
        </Skeleton>
      )}
      {brands.length > 0 && (
        <Button
          variant="surface"
          icon="swap"
          label={t('points.exit.changeGifts')}
          onPress={onChangeGifts}
        />
      )}
    </ScrollContent>
  );
}
