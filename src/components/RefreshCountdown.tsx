import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerTime } from '../hooks/useServerTime';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

function formatSeconds(seconds: number): string {
  if (seconds <= 60) return String(seconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface RefreshCountdownProps {
  issuedAt: string;
  refreshSeconds: number;
}

/** Counts down to a QR token's refresh. A tick renders this component only. */
export function RefreshCountdown({ issuedAt, refreshSeconds }: RefreshCountdownProps) {
  const { t } = useTranslation();
  const seconds = useServerTime((now) => {
    const ageSeconds = Math.floor((now.getTime() - Date.parse(issuedAt)) / 1000);
    return Math.min(Math.max(refreshSeconds - ageSeconds, 0), refreshSeconds);
  });

  return (
    <View accessible role="timer" aria-label={t('common.secondsLeft', { seconds })}>
      <ProgressRing fraction={seconds / refreshSeconds} size={48}>
        <Text variant="captionBold" color="primary" isTabular allowFontScaling={false}>
          {formatSeconds(seconds)}
        </Text>
      </ProgressRing>
    </View>
  );
}
