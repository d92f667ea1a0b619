import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getJapanTime } from '../../i18n/japanTime';
import { ResultHeading } from './ResultHeading';
import { getOwnAttendee, getScanState, type Scan } from './scans';
import { SCAN_SIGNALS } from './scanSignals';
import { useScanText } from './useScanText';

interface ScanResultCardProps {
  scan: Scan;
  onRetry(): void;
  onCheckInManually(reservationId: string): void;
  onOpenDetails(): void;
}

export function ScanResultCard({
  scan,
  onRetry,
  onCheckInManually,
  onOpenDetails,
}: ScanResultCardProps) {
  const { t } = useTranslation();
  const { title, message } = useScanText(scan);
  const isLargeText = useIsLargeText();
  const state = getScanState(scan);
  const signals = SCAN_SIGNALS[state];
  const { background, text: color } = signals.colors;
  const attendee = scan.outcome?.attendee;
  const ownAttendee = getOwnAttendee(scan);
  const nameLineCount = isLargeText ? 4 : 2;

  return (
    <View className="gap-3 rounded-card p-4" style={{ backgroundColor: background }}>
      <ResultHeading
        signals={signals}
        title={title}
        titleVariant={state === 'ok' ? 'display' : 'title'}
        attendeeName={attendee?.name}
        time={state === 'ok' ? getJapanTime(attendee?.checkedInAt ?? scan.scannedAt) : undefined}
      />
      {attendee && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="title" color={color} numberOfLines={nameLineCount}>
              {attendee.name}
            </Text>
            <Text color={color} numberOfLines={nameLineCount}>
              {attendee.nameKana}
            </Text>
          </View>
          {ownAttendee && (
            <IconButton
              icon="more"
              label={t('reception.details')}
              background="overlay"
              color={color}
              onPress={onOpenDetails}
            />
          )}
        </View>
      )}
      {message !== undefined && (
        <Text variant="label" color={color}>
          {message}
        </Text>
      )}
      {state === 'failed' && <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
      {state === 'code_expired' && ownAttendee?.status === 'reserved' && (
        <Button
          variant="surface"
          icon="userTick"
          label={t('attendees.checkIn')}
          onPress={() => onCheckInManually(ownAttendee.reservationId)}
        />
      )}
      {ownAttendee?.note ? (
        <View className="rounded-chip bg-black/20 p-3">
          <Text variant="caption" color={color} numberOfLines={4}>
            <Text variant="captionBold" color={color}>
              {t('reception.question')}
            </Text>{' '}
            {ownAttendee.note}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
