import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Note } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow, RowGroup } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useServerTime';
import { useUser } from '../../hooks/useUser';
import { getJapanDate } from '../../i18n/japanTime';
import { useFormat } from '../../i18n/useFormat';
import { isMatchingPosting } from './exhibitorEntries';
import { useCompanyFormat } from './useCompanyFormat';

type JobPosting = Schemas['JobPosting'];

function JobPostingCard({ posting, isMatch }: { posting: JobPosting; isMatch: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatLocation, formatSalary } = useCompanyFormat();
  const jobType = t(`enums.jobType.${posting.jobType}`);
  const prefecture = t(`enums.prefecture.${posting.prefecture}`);
  const salary = formatSalary(posting);
  const updateDate = getJapanDate(posting.updatedAt);
  const isThisYear = useToday().slice(0, 4) === updateDate.slice(0, 4);

  return (
    <Card className="gap-2">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text role="heading" variant="label" className="shrink">
            {posting.title}
          </Text>
          {isMatch && <Badge label={t('exhibitors.match.long')} tone="success" />}
        </View>
        <Text variant="caption" color="secondary" className="mt-0.5">
          {`${jobType} · ${formatLocation(posting.prefecture, posting.location)}`}
        </Text>
      </View>
      <Text variant="label" color={salary ? 'primary' : 'secondary'}>
        {salary ? t('exhibitors.salary.annual', { salary }) : t('exhibitors.salary.unstated')}
      </Text>
      {posting.requirements !== '' && <Text variant="caption">{posting.requirements}</Text>}
      {isMatch && (
        <View className="flex-row items-center gap-2 rounded-icon bg-success-tint px-3 py-2">
          <Icon name="sparkle" size={16} color="success" isFilled />
          <Text variant="caption" color="success" className="flex-1">
            {t('exhibitors.match.reason', { jobType, prefecture })}
          </Text>
        </View>
      )}
      <Text variant="caption" color="secondary">
        {t('exhibitors.detail.updated', {
          date: formatDate(updateDate, isThisYear ? 'short' : 'withYear'),
        })}
      </Text>
    </Card>
  );
}

/** A company's postings, with those that match the seeker first. */
export function JobPostings({ postings }: { postings: JobPosting[] }) {
  const { t } = useTranslation();
  const { profile } = useUser();
  const matches = postings.filter((posting) => isMatchingPosting(posting, profile));
  const otherPostings = postings.filter((posting) => !matches.includes(posting));

  if (postings.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="briefcase"
          tone="neutral"
          title={t('exhibitors.noJobs')}
          subtitle={t('exhibitors.detail.noPostingsHint')}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionTitle title={t('exhibitors.detail.postingCount', { count: postings.length })} />
      {[...matches, ...otherPostings].map((posting) => (
        <JobPostingCard key={posting.id} posting={posting} isMatch={matches.includes(posting)} />
      ))}
      {matches.length > 0 && <Note message={t('exhibitors.match.privacy')} />}
    </>
  );
}
