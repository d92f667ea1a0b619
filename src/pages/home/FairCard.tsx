import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { TouchableCard } from '../../components/Card';
import { Decoration } from '../../components/Decoration';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useFormat } from '../../i18n/useFormat';
import { FAIR_FORMAT_TONES, TONES } from '../../theme/tokens';
import { FairBadges } from '../fairs/FairBadges';

export function FairCard({ fair, isNearest }: { fair: Schemas['Fair']; isNearest: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatHours } = useFormat();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const isCancelled = fair.status === 'cancelled';
  const { color, tintClassName } = TONES[isCancelled ? 'neutral' : FAIR_FORMAT_TONES[fair.format]];

  return (
    <TouchableCard
      accessibilityHint={t('home.openFairHint')}
      onPress={() => navigation.navigate('FairDetail', { fairId: fair.id })}
      className={`gap-3 ${isLargeText ? 'items-start' : 'flex-row items-center'}`}
    >
      <View
        className={`items-center rounded-chip ${tintClassName} ${isLargeText ? 'flex-row gap-2 px-3' : 'min-w-[52px] px-1.5 py-2'}`}
      >
        <Text variant="badge" color={color}>
          {formatDate(fair.date, 'month').toUpperCase()}
        </Text>
        <Text variant="heading" color={color} className={isCancelled ? 'line-through' : ''}>
          {formatDate(fair.date, 'day')}
        </Text>
      </View>
      <View className={isLargeText ? 'self-stretch' : 'flex-1'}>
        <View className="mb-1 flex-row flex-wrap gap-1.5">
          <FairBadges fair={fair} />
        </View>
        <Text variant="label" color={isCancelled ? 'secondary' : 'foreground'}>
          {fair.venueName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <Text variant="caption" color="secondary">
            {`${formatDate(fair.date, 'weekday')} · ${formatHours(fair)}`}
          </Text>
          {isNearest && (
            <View className="flex-row items-center gap-1">
              <Icon name="flag" size={13} color={color} isFilled />
              <Text variant="captionBold" color={color}>
                {t('home.nearest')}
              </Text>
            </View>
          )}
        </View>
      </View>
      <Decoration>
        <Icon name="chevronRight" size={16} color="secondary" />
      </Decoration>
    </TouchableCard>
  );
}
