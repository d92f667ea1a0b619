import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { SCREEN_PADDING } from '../theme/tokens';

function ItemGap() {
  return <View className="h-3" />;
}

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?(): Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

/** The padded, virtualized body of a screen. Rows are recycled, so they must hold no own state. */
export function List<Item>({ onRefresh, ...props }: ListProps<Item>) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <FlashList
      ItemSeparatorComponent={ItemGap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      // By default, FlashList scrolls a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: useBottomInset() }}
      {...props}
    />
  );
}
