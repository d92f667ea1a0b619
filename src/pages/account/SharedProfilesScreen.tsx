import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Note } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../services/services';
import { SnapshotSheet, useFormatSentAt } from '../boothScan/SnapshotSheet';

export function SharedProfilesScreen() {
  const { t } = useTranslation();
  const { api } = useServices();
  const formatSentAt = useFormatSentAt();
  const [openInterview, setOpenInterview] = useState<Schemas['Interview']>();
  const query = api.useInfiniteQuery(
    'get',
    '/me/interviews',
    {},
    {
      initialPageParam: null,
      getNextPageParam: ({ nextCursor }: { nextCursor: string | null }) => nextCursor,
      meta: { invalidateOn: ['conversation.unlocked'] },
    },
  );
  const hasInterviews = Boolean(query.data?.pages[0]?.items.length);

  return (
    <Screen header={<ScreenHeader title={t('boothScan.shared.title')} leading="back" isCompact />}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RowGroup>
            <ListRow
              leading={<Monogram name={item.booth.companyName} />}
              title={item.booth.companyName}
              subtitle={formatSentAt(item.createdAt)}
              onPress={() => setOpenInterview(item)}
            />
          </RowGroup>
        )}
        ListHeaderComponent={
          hasInterviews ? (
            <View className="pb-4">
              <Note message={t('boothScan.shared.explanation')} />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="shield"
            tone="success"
            title={t('boothScan.shared.emptyTitle')}
            message={t('boothScan.shared.emptyMessage')}
          />
        }
      />
      {openInterview && (
        <SnapshotSheet interview={openInterview} onClose={() => setOpenInterview(undefined)} />
      )}
    </Screen>
  );
}
