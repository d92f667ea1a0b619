import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { RotatingQrCode } from '../../components/RotatingQrCode';
import { Text } from '../../components/Text';
import { useTokenRefresh } from '../../hooks/useTokenRefresh';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../services/services';

const REFRESH_SECONDS = 5 * 60;

export function BoothCodeCard({ exhibit }: { exhibit: Schemas['CompanyExhibit'] }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { companyName } = useUser();
  const query = api.useQuery(
    'get',
    '/fairs/{fairId}/booth-token',
    { params: { path: { fairId: exhibit.fair.id } } },
    useTokenRefresh(REFRESH_SECONDS),
  );

  return (
    <RotatingQrCode
      query={query}
      title={t('boothCode.codeTitle')}
      subtitle={t('boothCode.codeSubtitle')}
      refreshSeconds={REFRESH_SECONDS}
      fallbackMessage={t('boothCode.codeFallback')}
    >
      <View accessible className="items-center gap-0.5">
        <Text variant="heading" className="text-center">
          {companyName}
        </Text>
        <Text variant="captionBold" color="secondary">
          {t('boothCode.booth', { boothNo: exhibit.boothNo })}
        </Text>
      </View>
    </RotatingQrCode>
  );
}
