import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { TouchableCard } from '../../components/Card';
import { Decoration } from '../../components/Decoration';
import { Monogram } from '../../components/Monogram';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getJapanTime } from '../../i18n/japanTime';
import { STATUS_APPEARANCES } from './statusAppearance';

export function CandidateRow({ candidate }: { candidate: Schemas['Candidate'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { interviewId, profileSnapshot: profile, status, note, createdAt } = candidate;

  return (
    <TouchableCard
      onPress={() => navigation.navigate('CandidateDetail', { interviewId })}
      className="flex-row gap-3"
    >
      <Decoration>
        <Monogram name={profile.name} shape="circle" size={44} />
      </Decoration>
      <View className="flex-1 items-start gap-2">
        <View className="self-stretch">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="label" numberOfLines={2} className="shrink">
              {profile.name}
            </Text>
            <Text variant="caption" color="secondary" isTabular>
              {getJapanTime(createdAt)}
            </Text>
          </View>
          <Text variant="caption" color="secondary">
            {t('candidates.summary', {
              jobType: t(`enums.jobType.${profile.currentJobType}`),
              count: profile.yearsExperience,
              prefecture: t(`enums.prefecture.${profile.prefecture}`),
            })}
          </Text>
        </View>
        <Badge label={t(`candidates.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />
        {note !== '' && (
          <View className="self-stretch rounded-icon bg-field px-2.5 py-2">
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {note}
            </Text>
          </View>
        )}
      </View>
    </TouchableCard>
  );
}
