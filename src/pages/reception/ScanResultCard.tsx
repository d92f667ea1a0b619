import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { getJapanTime } from '../../i18n/japanTime';
import { SCAN_RESULT_COLORS } from '../../theme/scanResultColors';
import { PALETTES } from '../../theme/tokens';
import { getOwnAttendee, getScanState, SCAN_SIGNALS, type Scan } from './scans';
import { useScanText } from './useScanText';

interface ScanResultCardProps {
  scan: Scan;
  onRetry(): void;
  onCheckInManually(reservationId: string): void;
  onOpenDetails(): void;
}

/** The latest scan, large enough to read at arm's length. */
export function ScanResultCard({
  scan,
  onRetry,
  onCheckInManually,
  onOpenDetails,
}: ScanResultCardProps) {
  const { t } = useTranslation();
  const { title, message } = useScanText(scan);
  const state = getScanState(scan);
  const { background, text: color } = SCAN_RESULT_COLORS[state];
  const attendee = scan.outcome?.attendee;
  const ownAttendee = getOwnAttendee(scan);
  const announcement = `${title} ${attendee?.name ?? ''}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <View className="gap-3 rounded-card p-[18px]" style={{ backgroundColor: background }}>
      <View className="min-h-[44px] flex-row items-center gap-3">
        {state === 'pending' ? (
          <ActivityIndicator size="large" color={PALETTES.light.white} />
        ) : (
          <Icon name={SCAN_SIGNALS[state].icon} size={42} color={color} isFilled />
        )}
        <Text
          role="heading"
          variant={state === 'ok' ? 'display' : 'title'}
          color={color}
          className="flex-1"
        >
          {title}
        </Text>
        {state === 'ok' && (
          <Text variant="label" color={color} isTabular>
            {getJapanTime(attendee?.checkedInAt ?? scan.scannedAt)}
          </Text>
        )}
      </View>
      {attendee && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="title" color={color} numberOfLines={2}>
              {attendee.name}
            </Text>
            <Text color={color} numberOfLines={2}>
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
