import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { QrCodeCard, QrCodeSkeleton } from './QrCodeCard';
import { Skeleton } from './Skeleton';

type CardProps = ComponentProps<typeof QrCodeCard>;

interface RotatingQrCodeProps extends Pick<
  CardProps,
  'title' | 'subtitle' | 'refreshSeconds' | 'children'
> {
  /** A query with the options of `useTokenRefresh(refreshSeconds)`. */
  query: UseQueryResult<CardProps['qrToken'], unknown>;
  /** What to do while there is no valid code. */
  fallbackMessage: string;
}

/** The check-in, booth or exit code in each state of its query. `children` show in all of them. */
export function RotatingQrCode({ query, fallbackMessage, ...cardProps }: RotatingQrCodeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, isFetching, errorUpdatedAt, dataUpdatedAt, refetch } = query;
  // Unlike `error`, this stays set during a retry, so the screen does not alternate with a skeleton.
  const hasFailed = errorUpdatedAt > dataUpdatedAt;

  if (data) {
    return (
      <QrCodeCard
        {...cardProps}
        qrToken={data}
        expiredMessage={fallbackMessage}
        isRefreshing={isFetching && isOnline && !hasFailed}
      />
    );
  }
  return (
    <>
      {hasFailed ? (
        <EmptyState
          icon={isOnline ? 'warning' : 'offline'}
          tone={isOnline ? 'danger' : 'warning'}
          title={isOnline ? t('common.errorTitle') : t('common.offlineTitle')}
          message={fallbackMessage}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            isBusy: isFetching,
            onPress: refetch,
          }}
        />
      ) : (
        <Skeleton>
          <QrCodeSkeleton />
        </Skeleton>
      )}
      <Card className="gap-4">{cardProps.children}</Card>
    </>
  );
}
