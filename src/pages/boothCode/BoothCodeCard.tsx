import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { RotatingQrCode } from '../../components/RotatingQrCode';
import { Text } from '../../components/Text';
import { useUser } from '../../hooks/useUser';
import { BOOTH_REFRESH_SECONDS, useBoothToken } from './useBoothToken';

export function BoothCodeCard({ exhibit }: { exhibit: Schemas['CompanyExhibit'] }) {
  const { t } = useTranslation();
  const { companyName } = useUser();
  const query = useBoothToken(exhibit.fair.id);

  return (
    <RotatingQrCode
      query={query}
      title={t('boothCode.codeTitle')}
      subtitle={t('boothCode.codeSubtitle')}
      refreshSeconds={BOOTH_REFRESH_SECONDS}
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
