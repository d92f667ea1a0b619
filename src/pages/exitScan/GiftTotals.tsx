import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Card, Divider } from '../../components/Card';
import { Monogram } from '../../components/Monogram';
import { ErrorState } from '../../components/QueryView';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import type { useGiftTotals } from './useGiftTotals';

function Figure({ label, value }: { label: string; value: number }) {
  const { formatNumber } = useFormat();
  return (
    <View accessible className="flex-1">
      <Text variant="display" isTabular>
        {formatNumber(value)}
      </Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </View>
  );
}

function TotalsCard({ totals: { exitCount, items } }: { totals: Schemas['GiftTotals'] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const totalCount = items.reduce((sum, { issuedCount }) => sum + issuedCount, 0);

  return (
    <Card className="gap-4">
      <View className="flex-row gap-3">
        <Figure label={t('exitScan.gifts.issuedCount')} value={totalCount} />
        <Figure label={t('exitScan.gifts.exitCount')} value={exitCount} />
      </View>
      {items.length > 0 && <Divider />}
      {items.map(({ brand, issuedCount }) => (
        <View key={brand.id} accessible className="flex-row items-center gap-3">
          <Monogram name={brand.name} size={36} />
          <View className="flex-1 gap-1">
            <View className="flex-row justify-between gap-3">
              <Text className="flex-1">{brand.name}</Text>
              <Text variant="label" isTabular>
                {formatNumber(issuedCount)}
              </Text>
            </View>
            <View className="h-1.5 overflow-hidden rounded-full bg-field">
              <View
                className="h-1.5 rounded-full bg-primary"
                style={{ width: `${(100 * issuedCount) / Math.max(totalCount, 1)}%` }}
              />
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
}

export function GiftTotals({ query }: { query: ReturnType<typeof useGiftTotals> }) {
  const { t } = useTranslation();
  const { data, error, refetch } = query;

  return (
    <View className="gap-3 pt-3">
      <SectionTitle title={t('exitScan.gifts.totals')} />
      {data && <TotalsCard totals={data} />}
      {!data && error && <ErrorState error={error} onRetry={refetch} />}
      {!data && !error && (
        <Skeleton>
          <SkeletonRows count={2} />
        </Skeleton>
      )}
    </View>
  );
}
