import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { RotatingQrCode } from '../../components/RotatingQrCode';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useUserName } from '../../hooks/useUser';
import { BrandSummary } from './BrandSummary';
import { ExitNotices } from './ExitNotices';
import { EXIT_REFRESH_SECONDS, useExitToken } from './exitToken';

interface ExitCodeProps {
  state: Schemas['ExitState'];
  request: Schemas['ExitRequest'];
  onChangeGifts(): void;
}

export function ExitCode({ state, request, onChangeGifts }: ExitCodeProps) {
  const { t } = useTranslation();
  const userName = useUserName();
  const query = useExitToken(request.id);
  const brands = request.brands.flatMap(
    (brandId) => state.activeBrands.find(({ id }) => id === brandId) ?? [],
  );

  return (
    <ScrollContent>
      {brands.length === 0 && <ExitNotices state={state} />}
      <RotatingQrCode
        query={query}
        title={t('points.exit.codeTitle')}
        subtitle={t('points.exit.codeSubtitle')}
        refreshSeconds={EXIT_REFRESH_SECONDS}
        fallbackMessage={t('points.exit.codeFallback')}
      >
        <Text variant="heading" className="text-center">
          {userName}
        </Text>
        <BrandSummary brands={brands} />
      </RotatingQrCode>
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
