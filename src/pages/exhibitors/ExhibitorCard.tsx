import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Divider, TouchableCard } from '../../components/Card';
import { Decoration } from '../../components/Decoration';
import { Icon } from '../../components/Icon';
import { Monogram } from '../../components/Monogram';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServerTime } from '../../hooks/useServerTime';
import { isNewExhibit, type ExhibitorEntry } from './exhibitorEntries';
import { getRootBadges } from './rootBadges';
import { mergeSalaryRanges } from './salary';
import { SaveButton } from './SaveButton';
import { useCompanyFormat } from './useCompanyFormat';

// A fourth badge would take a line of its own.
const MAX_BADGE_COUNT = 3;

function ExhibitorBadges({ entry }: { entry: ExhibitorEntry }) {
  const { t } = useTranslation();
  const isNew = useServerTime((now) => isNewExhibit(entry, now.getTime()), 60_000);
  const statusBadges: BadgeProps[] = [];
  if (entry.matchCount > 0)
    statusBadges.push({ label: t('exhibitors.match.short'), tone: 'success' });
  if (isNew) statusBadges.push({ label: t('exhibitors.new'), tone: 'warning' });
  const rootBadges = getRootBadges(entry.company, t).slice(
    0,
    MAX_BADGE_COUNT - statusBadges.length,
  );

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {[...rootBadges, ...statusBadges].map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </View>
  );
}

interface ExhibitorCardProps {
  entry: ExhibitorEntry;
  fairId: string;
  /** Undefined while the company is not saved. */
  note: string | null | undefined;
}

export const ExhibitorCard = memo(function ExhibitorCard({
  entry,
  fairId,
  note,
}: ExhibitorCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatIndustryAndSize, formatSalary } = useCompanyFormat();
  const { company, jobPostings, boothNo, isMet } = entry;
  const jobCount =
    jobPostings.length > 0
      ? t('exhibitors.jobCount', { count: jobPostings.length })
      : t('exhibitors.noJobs');
  const salary = formatSalary(mergeSalaryRanges(jobPostings));

  return (
    <View>
      <TouchableCard
        className="gap-2.5"
        onPress={() => navigation.navigate('CompanyDetail', { companyId: company.id, fairId })}
      >
        <View className="flex-row items-center gap-3 pr-8">
          <Decoration>
            <Monogram name={company.name} />
          </Decoration>
          <View className="flex-1">
            <Text variant="label" numberOfLines={3}>
              {company.name}
            </Text>
            <Text variant="caption" color="secondary">
              {formatIndustryAndSize(company)}
            </Text>
          </View>
        </View>
        <ExhibitorBadges entry={entry} />
        {typeof note === 'string' && (
          <View className="flex-row items-center gap-2 rounded-icon bg-field px-3 py-2">
            <Icon name="note" size={16} color="secondary" />
            <Text variant="caption" color="secondary" numberOfLines={2} className="flex-1">
              {note}
            </Text>
          </View>
        )}
        <Divider />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" color="secondary">
            {salary ? `${jobCount} · ${salary}` : jobCount}
          </Text>
          <View className="flex-row items-center gap-1">
            {isMet && <Icon name="check" size={16} color="success" isFilled />}
            <Text variant="captionBold" color={isMet ? 'success' : 'foreground'}>
              {t(isMet ? 'exhibitors.visits.metAt' : 'exhibitors.booth', { boothNo })}
            </Text>
          </View>
        </View>
      </TouchableCard>
      <View className="absolute right-1.5 top-[18px]">
        <SaveButton company={company} note={note} background="none" />
      </View>
    </View>
  );
});
