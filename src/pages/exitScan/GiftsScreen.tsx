import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { invalidateByEvents } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/services';
import { StaffHeader } from '../reception/StaffHeader';
import { useReceptionFair } from '../reception/useReceptionFair';
import { GiftTotals } from './GiftTotals';
import { PendingRedemptionCard } from './PendingRedemptionCard';
import { useGiftTotals } from './useGiftTotals';
import { usePendingRedemptionCount } from './usePendingRedemptionCount';
import { usePendingRedemptions } from './usePendingRedemptions';
import { useRedemptionRetry } from './useRedemptionRetry';

export function GiftsScreen() {
  const { t } = useTranslation();
  const { queryClient } = useServices();
  const { formatNumber } = useFormat();
  const { fair, earlyFairId } = useReceptionFair();
  const totalsQuery = useGiftTotals(fair?.id ?? earlyFairId);
  const today = useToday();
  const query = usePendingRedemptions();
  const pendingCount = usePendingRedemptionCount();
  const retry = useRedemptionRetry();
  const exits = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const retryingIds = retry.isPending ? retry.variables.map(({ id }) => id) : [];
  const deliverableExits = exits.filter(({ name }) => name !== null);

  const listHeader = (
    <View className="gap-3 pb-3">
      <SectionTitle title={t('exitScan.gifts.pending')} detail={formatNumber(pendingCount)} />
      {deliverableExits.length > 1 && (
        <Button
          isCompact
          variant="surface"
          icon="refresh"
          label={t('exitScan.gifts.retryAll', { count: deliverableExits.length })}
          isBusy={retryingIds.length > 1}
          onPress={() => retry.mutate(deliverableExits)}
        />
      )}
    </View>
  );

  return (
    <Screen header={<StaffHeader title={t('exitScan.gifts.title')} />}>
      <QueryView query={query}>
        {() => (
          <List
            data={exits}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <PendingRedemptionCard
                exit={item}
                today={today}
                isRetrying={retryingIds.includes(item.id)}
                onRetry={() => retry.mutate([item])}
              />
            )}
            ListHeaderComponent={listHeader}
            ListEmptyComponent={
              <EmptyState
                icon="check"
                tone="success"
                title={t('exitScan.gifts.emptyTitle')}
                message={t('exitScan.gifts.emptyMessage')}
              />
            }
            ListFooterComponent={fair && <GiftTotals query={totalsQuery} />}
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            onRefresh={() => invalidateByEvents(queryClient, ['exit.changed'])}
          />
        )}
      </QueryView>
    </Screen>
  );
}
