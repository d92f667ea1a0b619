import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { TouchableCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { CHECK_IN_POINTS, getGiftProgress } from '../../domain/points';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useFormat } from '../../i18n/useFormat';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/tokens';
import { useVisitList } from '../exhibitors/useVisitList';
import { useFairStage } from '../fairs/fairStage';
import { usePublishingNotice } from '../fairs/usePublishingNotice';

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  onPress(): void;
}

function Tile({ icon, tone, title, caption, onPress }: TileProps) {
  const isLargeText = useIsLargeText();
  return (
    <TouchableCard
      containerClassName={isLargeText ? '' : 'flex-1'}
      isStretched={!isLargeText}
      onPress={onPress}
    >
      <IconTile icon={icon} tone={tone} />
      <Text variant="heading" isTabular className="mt-2.5">
        {title}
      </Text>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
    </TouchableCard>
  );
}

function usePointsCaption(fair: Schemas['Fair']): string {
  const { t } = useTranslation();
  const { giftUnitCount, missingPoints } = getGiftProgress(fair.pointBalance);

  switch (useFairStage(fair)) {
    case 'reserve':
    case 'countdown':
    case 'checkIn':
      return t('home.points.checkIn', { points: CHECK_IN_POINTS });
    case 'scanBooths':
      return t('home.points.missing', { points: missingPoints });
    case 'collectGifts':
      return t('home.points.gifts', { count: giftUnitCount });
    case 'finished':
    case 'unavailable':
    case 'cancelled':
      return t('home.points.history');
  }
}

/** The seeker's point balance and saved companies at `fair`. */
export function FairTiles({ fair }: { fair: Schemas['Fair'] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useAppNavigation();
  const savedCount = useVisitList(fair.id).length;
  const pointsCaption = usePointsCaption(fair);
  const publishingNotice = usePublishingNotice(fair);
  const isLargeText = useIsLargeText();

  return (
    <View className={`gap-3 ${isLargeText ? 'flex-col' : 'flex-row'}`}>
      <Tile
        icon="gift"
        tone="primary"
        title={t('home.points.balance', { points: formatNumber(fair.pointBalance) })}
        caption={pointsCaption}
        onPress={() =>
          navigation.navigate('SeekerTabs', { screen: 'Points', params: { fairId: fair.id } })
        }
      />
      <Tile
        icon="heart"
        tone="teal"
        title={t('home.saved.title', { savedCount })}
        caption={publishingNotice ?? t('home.saved.total', { count: fair.exhibitorCount })}
        onPress={() =>
          navigation.navigate('SeekerTabs', {
            screen: 'Exhibitors',
            params: { fairId: fair.id, isSavedOnly: savedCount > 0 },
          })
        }
      />
    </View>
  );
}
