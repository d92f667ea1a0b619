import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFailureCode } from '../api/errors';
import { useFailureMessage } from '../hooks/useFailureMessage';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';
import { Skeleton, SkeletonRows } from './Skeleton';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const isUnreachable = getFailureCode(error) === 'unreachable';
  return (
    <EmptyState
      icon={isUnreachable ? 'offline' : 'warning'}
      tone={isUnreachable ? 'warning' : 'danger'}
      title={isUnreachable ? t('common.offlineTitle') : t('common.errorTitle')}
      message={getFailureMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  /** Shapes that resemble the content. The default is a few rows. */
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a screen's body from `query`: its data, cached or fresh, or else its error or a skeleton. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return (
      <ScrollContent>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollContent>
    );
  }
  return (
    <View className="flex-1 overflow-hidden px-5">
      <Skeleton>{skeleton}</Skeleton>
    </View>
  );
}
