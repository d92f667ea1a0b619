import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../api/errors';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonRows, SkeletonShape } from '../../components/Skeleton';
import { useAppNavigation, type ScreenProps } from '../../hooks/useAppNavigation';
import { getJapanTime } from '../../i18n/japanTime';
import { useFormat } from '../../i18n/useFormat';
import { CandidateDetail } from './CandidateDetail';
import { useCandidate } from './useCandidates';

function DetailSkeleton() {
  return (
    <>
      <SkeletonRows count={1} />
      <Card className="gap-3">
        <SkeletonShape className="h-4 w-1/3 rounded-full" />
        <SkeletonShape className="h-64 rounded-control" />
      </Card>
    </>
  );
}

export function CandidateDetailScreen({ route }: ScreenProps<'CandidateDetail'>) {
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  const navigation = useAppNavigation();
  const query = useCandidate(route.params.interviewId);
  const isRemoved = getFailureCode(query.error) === 'not_found';
  const subtitle =
    query.data && `${formatFairLabel(query.data.fair)} · ${getJapanTime(query.data.createdAt)}`;

  return (
    <Screen
      header={
        <ScreenHeader title={t('candidates.detail.title')} subtitle={subtitle} leading="back" />
      }
    >
      {isRemoved ? (
        <ScrollContent>
          <EmptyState
            icon="userRemove"
            tone="neutral"
            title={t('candidates.removed.title')}
            message={t('candidates.removed.message')}
            action={{ label: t('common.close'), variant: 'secondary', onPress: navigation.goBack }}
          />
        </ScrollContent>
      ) : (
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {(candidate) => (
            <CandidateDetail
              key={candidate.interviewId}
              candidate={candidate}
              onRefresh={query.refetch}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
