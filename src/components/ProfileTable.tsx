import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../api/types';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useFormat } from '../i18n/useFormat';
import { Text } from './Text';

// A longer value gets the full width under its label instead of a narrow right-aligned column.
const MAX_INLINE_WIDTH = 60;
// A wider name and kana name get a line each, so that neither breaks in the middle.
const MAX_NAME_WIDTH = 30;

/** Estimates the width of `text` in Latin letters. A Japanese character is twice as wide. */
function estimateWidth(text: string): number {
  return [...text].reduce((width, character) => width + (character < '\u3000' ? 1 : 2), 0);
}

/** Every field of a profile or snapshot, in full. Place it on a card or a sheet. */
export function ProfileTable({ profile }: { profile: Schemas['Profile'] }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const isLargeText = useIsLargeText();
  const { name, nameKana } = profile;
  const inlineName = t('common.profile.nameValue', { name, nameKana });
  const rows = {
    name:
      !isLargeText && estimateWidth(inlineName) <= MAX_NAME_WIDTH
        ? inlineName
        : `${name}\n${nameKana}`,
    birthYear: t('common.profile.yearValue', { year: profile.birthYear }),
    prefecture: t(`enums.prefecture.${profile.prefecture}`),
    currentJob: t('common.profile.jobValue', {
      jobType: t(`enums.jobType.${profile.currentJobType}`),
      count: profile.yearsExperience,
    }),
    desiredJobs: formatList(profile.desiredJobTypes.map((type) => t(`enums.jobType.${type}`))),
    desiredAreas: formatList(profile.desiredAreas.map((area) => t(`enums.prefecture.${area}`))),
    skills: profile.skills,
    education: profile.education,
  };

  return (
    <View className="gap-2.5 rounded-control bg-field p-3.5">
      {(Object.keys(rows) as (keyof typeof rows)[]).map((field) => {
        const value = rows[field];
        if (!value) return null;
        const isInline = !isLargeText && estimateWidth(value) <= MAX_INLINE_WIDTH;
        return (
          <View key={field} accessible className={isInline ? 'flex-row gap-4' : 'gap-1'}>
            <Text variant="caption" color="secondary">
              {t(`common.profile.${field}`)}
            </Text>
            <Text variant="captionBold" className={isInline ? 'flex-1 text-right' : ''}>
              {value}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
