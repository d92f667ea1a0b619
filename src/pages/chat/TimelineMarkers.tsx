import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useServerTime';
import { countDaysBetween } from '../../i18n/japanTime';
import { useFormat } from '../../i18n/useFormat';
import type { TimelineMarker } from './timeline';
import { useChatRole } from './useChatRole';

function DaySeparator({ date }: { date: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const relativeLabel = [t('common.today'), t('common.yesterday')][countDaysBetween(date, today)];
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <Text role="heading" variant="captionBold" color="secondary">
      {relativeLabel ?? formatDate(date, isThisYear ? 'full' : 'withYear')}
    </Text>
  );
}

export function TimelineMarkers({ markers }: { markers: TimelineMarker[] }) {
  const { t } = useTranslation();
  const role = useChatRole();
  if (markers.length === 0) return null;
  return (
    <View className="items-center gap-3 px-5 pb-3 pt-1">
      {markers.map((marker) =>
        marker.type === 'day' ? (
          <DaySeparator key={marker.key} date={marker.date} />
        ) : (
          <Badge
            key={marker.key}
            tone="success"
            icon="unlock"
            label={t(`chat.profileSent.${role}`, { boothNo: marker.boothNo })}
          />
        ),
      )}
    </View>
  );
}
