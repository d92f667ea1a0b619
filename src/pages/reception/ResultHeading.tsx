import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import type { ScanSignals } from './scanSignals';

interface ResultHeadingProps {
  signals: ScanSignals;
  title: string;
  titleVariant?: 'title' | 'display';
  /** Announced after `title`, so that a screen reader reports two equal results in a row. */
  attendeeName?: string | null;
  time?: string;
}

/** The first row of a reception or exit result, large enough to read at arm's length. */
export function ResultHeading({
  signals,
  title,
  titleVariant = 'title',
  attendeeName,
  time,
}: ResultHeadingProps) {
  const { colors } = useTheme();
  const color = signals.colors.text;
  const announcement = `${title} ${attendeeName ?? ''}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="min-h-[44px] shrink flex-row items-center gap-3">
        {signals.icon ? (
          <Icon name={signals.icon} size={42} color={color} isFilled />
        ) : (
          <ActivityIndicator size="large" color={colors[color]} />
        )}
        <Text role="heading" variant={titleVariant} color={color} className="shrink">
          {title}
        </Text>
      </View>
      {time !== undefined && (
        <Text variant="label" color={color} isTabular>
          {time}
        </Text>
      )}
    </View>
  );
}
