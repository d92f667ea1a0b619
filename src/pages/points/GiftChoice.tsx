import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Banner, FailureBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FeaturedCard } from '../../components/FeaturedCard';
import { Footer } from '../../components/Footer';
import { Icon } from '../../components/Icon';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { POINTS_PER_GIFT } from '../../domain/points';
import { useFormat } from '../../i18n/useFormat';
import { BrandPicker } from './BrandPicker';
import { ExitNotices } from './ExitNotices';
import { useBrandSelection } from './useBrandSelection';
import { useExitRequest } from './useExitRequest';

function EarnedUnits({ state: { balance, giftUnitCount } }: { state: Schemas['ExitState'] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <FeaturedCard tone="primary">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" color="white">
            {t('points.exit.earned')}
          </Text>
          <Text variant="display" color="white">
            {t('points.exit.units', { count: giftUnitCount })}
          </Text>
        </View>
        <View className="rounded-full bg-black/25 p-3.5">
          <Icon name="gift" size={28} color="white" isFilled />
        </View>
      </View>
      <Text variant="caption" color="white" className="mt-1">
        {t('points.exit.exchange', {
          used: formatNumber(giftUnitCount * POINTS_PER_GIFT),
          balance: formatNumber(balance),
        })}
      </Text>
    </FeaturedCard>
  );
}

interface GiftChoiceProps {
  fairId: string;
  state: Schemas['ExitState'];
  onSaved(): void;
}

export function GiftChoice({ fairId, state, onSaved }: GiftChoiceProps) {
  const { t } = useTranslation();
  const { request, activeBrands } = state;
  const selection = useBrandSelection(state, request?.confirmedAt ? [] : request?.brands);
  const { saveBrands, isPending, error } = useExitRequest(fairId, onSaved);
  const { missingCount, brandIds } = selection;

  if (activeBrands.length === 0) {
    return (
      <ScrollContent>
        <EarnedUnits state={state} />
        <EmptyState
          icon="gift"
          tone="warning"
          title={t('points.exit.noBrands')}
          message={t('points.exit.noBrandsDetail')}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent>
        {request?.status === 'outdated' && request.brands.length > 0 && (
          <Banner icon="refresh" message={t('points.exit.outdated')} />
        )}
        {request?.redemption?.status === 'failed' && (
          <Banner icon="undo" message={t('points.exit.refunded')} />
        )}
        <EarnedUnits state={state} />
        <ExitNotices state={state} />
        <BrandPicker selection={selection} />
      </ScrollContent>
      <Footer>
        <FailureBanner error={error} />
        <Button
          icon={missingCount > 0 ? undefined : 'qrCode'}
          label={
            missingCount > 0
              ? t('points.exit.missingChoices', { count: missingCount })
              : t('points.exit.showCode')
          }
          isDisabled={missingCount > 0}
          isBusy={isPending}
          onPress={() => saveBrands(brandIds)}
        />
      </Footer>
    </>
  );
}
