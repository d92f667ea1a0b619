import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import { useBrightScreen } from '../hooks/useBrightScreen';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServerTime } from '../hooks/useServerTime';
import { getJapanTime } from '../i18n/japanTime';
import { useTheme } from '../theme/ThemeProvider';
import { SCREEN_PADDING } from '../theme/tokens';
import { Badge } from './Badge';
import { Card } from './Card';
import { Decoration } from './Decoration';
import { IconTile } from './IconTile';
import { RefreshCountdown } from './RefreshCountdown';
import { SkeletonShape } from './Skeleton';
import { Text } from './Text';

const MODULE_COUNT = 29;
const QUIET_ZONE_MODULE_COUNT = 4;
const CARD_PADDING = 16;
const BORDER_WIDTH = 1;
const MAX_CODE_SIZE = 360;

/** Fits the code to the measured width. Until the first layout, it assumes a full-width card. */
function useCodeSize() {
  const estimatedWidth = useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING);
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // A hidden screen measures 0.
  const width = measuredWidth || estimatedWidth;
  return {
    size: Math.min(Math.floor(width) - 2 * BORDER_WIDTH, MAX_CODE_SIZE),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setMeasuredWidth(nativeEvent.layout.width),
  };
}

export function QrCodeSkeleton() {
  return (
    <Card className="gap-4">
      <SkeletonShape className="h-10 w-3/4 rounded-icon" />
      <SkeletonShape className="aspect-square w-full rounded-control" />
      <SkeletonShape className="h-6 w-1/2 self-center rounded-full" />
    </Card>
  );
}

interface QrCodeCardProps {
  title: string;
  subtitle: string;
  qrToken: { token: string; issuedAt: string; expiresAt: string };
  refreshSeconds: number;
  /** What to do instead, shown in place of a code that expired before the next one arrived. */
  expiredMessage: string;
  /** Shows a spinner instead of `expiredMessage`, as when a cached code is about to be replaced. */
  isRefreshing?: boolean;
  /** Shown under the code. */
  children?: ReactNode;
}

/** A rotating QR code with its countdown. The screen stays bright and awake while it is visible. */
export function QrCodeCard({
  title,
  subtitle,
  qrToken,
  refreshSeconds,
  expiredMessage,
  isRefreshing = false,
  children,
}: QrCodeCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { size, onLayout } = useCodeSize();
  const frameSize = size + 2 * BORDER_WIDTH;
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const isExpired = useServerTime((now) => now.getTime() > Date.parse(qrToken.expiresAt));
  const time = getJapanTime(qrToken.expiresAt);
  useBrightScreen();

  const heading = (
    <View className="flex-row items-center gap-3" onLayout={onLayout}>
      <Decoration>
        <IconTile icon="qrCode" />
      </Decoration>
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </View>
      {isOnline && <RefreshCountdown issuedAt={qrToken.issuedAt} refreshSeconds={refreshSeconds} />}
    </View>
  );

  // With large text the heading follows the code, which then shows without scrolling.
  return (
    <Card className="gap-4">
      {!isLargeText && heading}
      <View
        className="max-w-full items-center justify-center self-center overflow-hidden rounded-control border border-border"
        style={{ width: frameSize, minHeight: frameSize }}
      >
        <View
          accessible
          role="img"
          aria-label={t('common.qrCode.label')}
          className={isExpired ? 'absolute opacity-5' : 'relative opacity-100'}
        >
          <QrCode
            value={qrToken.token}
            size={size}
            ecl="M"
            color="#000000"
            backgroundColor="#FFFFFF"
            quietZone={(size / MODULE_COUNT) * QUIET_ZONE_MODULE_COUNT}
          />
        </View>
        {isExpired && isRefreshing && (
          <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
        )}
        {isExpired && !isRefreshing && (
          <View className="items-center gap-2 px-6 py-4">
            <IconTile icon="hourglass" tone="warning" size={56} />
            <Text variant="heading" className="text-center">
              {t('common.qrCode.expiredAt', { time })}
            </Text>
            <Text color="secondary" className="text-center">
              {expiredMessage}
            </Text>
          </View>
        )}
      </View>
      {!isOnline && !isExpired && (
        <View className="items-center">
          <Badge tone="warning" icon="clock" label={t('common.qrCode.validUntil', { time })} />
        </View>
      )}
      {isLargeText && heading}
      {children}
    </Card>
  );
}
