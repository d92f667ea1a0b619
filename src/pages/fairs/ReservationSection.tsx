import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/IconTile';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useServerTime } from '../../hooks/useServerTime';
import { isFairReservable } from './fairStage';
import { useCancelMutation } from './useReservationMutations';

interface ReservationProps {
  fair: Schemas['Fair'];
  reservation: Schemas['Reservation'];
}

function CancelSheet({ fair, reservation, onClose }: ReservationProps & { onClose(): void }) {
  const { t } = useTranslation();
  const cancellation = useCancelMutation(reservation);
  const isReservable = useServerTime((now) => isFairReservable(fair, now));
  return (
    <ConfirmSheet
      title={t('fairs.cancel.title')}
      message={t(isReservable ? 'fairs.cancel.message' : 'fairs.cancel.finalMessage')}
      confirmLabel={t('fairs.cancel.confirm')}
      cancelLabel={t('fairs.cancel.keep')}
      isDestructive
      isBusy={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate({ params: { path: { fairId: fair.id } } })}
      onClose={onClose}
    />
  );
}

export function ReservationSection({ fair, reservation }: ReservationProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SectionTitle title={t('fairs.reservation.title')} />
      <Card className="gap-3">
        <View accessible className="flex-row items-center gap-3">
          <IconTile icon="ticket" />
          <View className="flex-1">
            <Text variant="caption" color="secondary">
              {t('fairs.reservation.number')}
            </Text>
            <Text variant="heading" isTabular>
              {reservation.number}
            </Text>
          </View>
        </View>
        {reservation.note !== null && (
          <View accessible className="gap-1 rounded-control bg-field p-3.5">
            <Text variant="captionBold" color="secondary">
              {t('fairs.reservation.question')}
            </Text>
            <Text>{reservation.note}</Text>
          </View>
        )}
        {reservation.status === 'reserved' && fair.status !== 'closed' && (
          <Button
            label={t('fairs.cancel.action')}
            variant="dangerTint"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Card>
      {isConfirming && (
        <CancelSheet fair={fair} reservation={reservation} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
