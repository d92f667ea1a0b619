import { useTranslation } from 'react-i18next';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ErrorState } from '../../components/QueryView';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { getGiftProgress, POINTS_PER_GIFT } from '../../domain/points';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/services';
import { BalanceCard } from './BalanceCard';
import { CompanyStamps } from './CompanyStamps';
import { EarningGuide, LapseRule } from './EarningGuide';
import { EntryHistory } from './EntryHistory';
import { PointsSkeleton } from './PointsSkeleton';
import { usePointSummary, useRedemptions } from './queries';
import { RedemptionCard } from './RedemptionCard';

type Fair = Schemas['Fair'];

interface RedemptionSectionProps {
  title: string;
  redemptions: Schemas['GiftRedemption'][];
}

function RedemptionSection({ title, redemptions }: RedemptionSectionProps) {
  if (redemptions.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      {redemptions.map((redemption) => (
        <RedemptionCard key={redemption.id} redemption={redemption} />
      ))}
    </>
  );
}

function UnredeemedFairs({ fairs, onSelect }: { fairs: Fair[]; onSelect(fairId: string): void }) {
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  if (fairs.length === 0) return null;
  return (
    <RowGroup>
      {fairs.map((fair) => (
        <ListRow
          key={fair.id}
          icon="gift"
          title={t('points.unredeemedGifts', {
            count: getGiftProgress(fair.pointBalance).giftUnitCount,
          })}
          subtitle={formatFairLabel(fair)}
          onPress={() => onSelect(fair.id)}
        />
      ))}
    </RowGroup>
  );
}

interface FairPointsProps {
  fair: Fair;
  fairs: Fair[];
  onSelectFair(fairId: string): void;
}

/** The body of the Points screen. Gift codes stay visible when the summary fails to load. */
export function FairPoints({ fair, fairs, onSelectFair }: FairPointsProps) {
  const { t } = useTranslation();
  const { queryClient } = useServices();
  const today = useToday();
  const { data: summary, error, refetch } = usePointSummary(fair.id);
  const redemptionsQuery = useRedemptions();
  const redemptions = redemptionsQuery.data ?? [];
  const hasEnded = fair.date < today || fair.status === 'closed' || fair.status === 'cancelled';

  return (
    <ScrollContent onRefresh={() => invalidateByEvents(queryClient, ['points.changed'])}>
      {summary && (
        <>
          <BalanceCard fair={fair} balance={summary.balance} hasEnded={hasEnded} />
          <LapseRule />
        </>
      )}
      {!summary && error && <ErrorState error={error} onRetry={refetch} />}
      {!summary && !error && (
        <Skeleton>
          <PointsSkeleton />
        </Skeleton>
      )}
      <UnredeemedFairs
        fairs={fairs.filter(
          ({ id, pointBalance }) => id !== fair.id && pointBalance >= POINTS_PER_GIFT,
        )}
        onSelect={onSelectFair}
      />
      {summary && !redemptionsQuery.data && redemptionsQuery.error && (
        <ErrorState error={redemptionsQuery.error} onRetry={redemptionsQuery.refetch} />
      )}
      <RedemptionSection
        title={t('points.gifts.title')}
        redemptions={redemptions.filter((redemption) => redemption.fair.id === fair.id)}
      />
      {summary?.entries.length === 0 && <EarningGuide />}
      {summary && summary.entries.length > 0 && (
        <>
          <CompanyStamps fairId={fair.id} summary={summary} hasEnded={hasEnded} />
          <EntryHistory entries={summary.entries} />
        </>
      )}
      <RedemptionSection
        title={t('points.gifts.otherFairs')}
        redemptions={redemptions.filter((redemption) => redemption.fair.id !== fair.id)}
      />
    </ScrollContent>
  );
}
