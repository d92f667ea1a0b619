import type { FlashListProps } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from './Banner';
import { Button } from './Button';
import { List } from './List';
import { QueryView } from './QueryView';
import { Skeleton, SkeletonRows } from './Skeleton';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown>;

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <View className="gap-3 pt-3">
      {query.isError && !query.isFetching ? (
        <>
          <FailureBanner error={query.error} />
          <Button label={t('common.retry')} variant="surface" onPress={query.fetchNextPage} />
        </>
      ) : (
        <Skeleton>
          <SkeletonRows count={1} />
        </Skeleton>
      )}
    </View>
  );
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'renderItem' | 'ListEmptyComponent' | 'ListHeaderComponent'
> {
  query: PagedQuery<Item>;
}

/** A screen's body from a keyset-paged query, which loads the next page near the list's end. */
export function PagedList<Item>({ query, ...props }: PagedListProps<Item>) {
  async function loadNextPage(): Promise<void> {
    // Fetching a page would cancel a running refetch and leave the earlier pages outdated.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryView query={query}>
      {({ pages }) => (
        <List
          data={pages.flatMap(({ items }) => items)}
          onRefresh={query.refetch}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          ListFooterComponent={<NextPageStatus query={query} />}
          {...props}
        />
      )}
    </QueryView>
  );
}
