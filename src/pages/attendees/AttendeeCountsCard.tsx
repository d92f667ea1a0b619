import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { SkeletonShape } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useFormat } from '../../i18n/useFormat';

const COUNT_COLUMNS = [
  { name: 'reserved', color: 'foreground' },
  { name: 'checkedIn', color: 'success' },
  { name: 'exited', color: 'primary' },
] as const;

function AttendanceBar({ reserved = 0, checkedIn = 0, exited = 0 }) {
  return (
    <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-border">
      <View className="bg-success" style={{ flexGrow: Math.max(checkedIn - exited, 0) }} />
      <View className="bg-primary" style={{ flexGrow: exited }} />
      <View style={{ flexGrow: reserved - checkedIn }} />
    </View>
  );
}

export function AttendeeCountsCard({ counts }: { counts: Schemas['AttendeeCounts'] | undefined }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isLargeText = useIsLargeText();
  return (
    <Card className="mb-3 gap-3">
      <View className={isLargeText ? 'flex-col' : 'flex-row gap-2'}>
        {COUNT_COLUMNS.map(({ name, color }) => (
          <View
            key={name}
            accessible
            className={isLargeText ? 'flex-row flex-wrap items-center gap-x-3' : 'flex-1'}
          >
            {counts ? (
              <Text variant="title" color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
                {formatNumber(counts[name])}
              </Text>
            ) : (
              <SkeletonShape className="my-1 h-6 w-12 rounded-full" />
            )}
            <Text variant="caption" color="secondary">
              {t(`attendees.counts.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <AttendanceBar {...counts} />
    </Card>
  );
}
