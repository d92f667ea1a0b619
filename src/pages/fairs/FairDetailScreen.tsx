import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { FeaturedCard } from '../../components/FeaturedCard';
import { Footer } from '../../components/Footer';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useFairs } from '../../hooks/useFairs';
import { FAIR_FORMAT_TONES } from '../../theme/tokens';
import { FairLinks } from './FairLinks';
import { FairQueryView } from './FairQueryView';
import { FairStatusBanner } from './FairStatusBanner';
import { FairSummary } from './FairSummary';
import { ReservationSection } from './ReservationSection';
import { SeminarSchedule } from './SeminarSchedule';
import { useStageAction } from './useStageAction';

function FairDetail({ fair }: { fair: Schemas['Fair'] }) {
  const { t } = useTranslation();
  const { refetch } = useFairs();
  const action = useStageAction(fair);
  const { reservation } = fair;

  return (
    <>
      <ScrollContent onRefresh={refetch}>
        <FairStatusBanner fair={fair} />
        <FeaturedCard tone={FAIR_FORMAT_TONES[fair.format]}>
          <FairSummary fair={fair} />
        </FeaturedCard>
        <FairLinks fair={fair} />
        {fair.status !== 'cancelled' && (
          <>
            <SeminarSchedule fair={fair} />
            <RowGroup>
              <ListRow
                icon="question"
                tone="teal"
                title={t('fairs.consultation.title')}
                subtitle={t('fairs.consultation.message')}
              />
            </RowGroup>
          </>
        )}
        {reservation && reservation.status !== 'cancelled' && (
          <ReservationSection fair={fair} reservation={reservation} />
        )}
      </ScrollContent>
      {action && (
        <Footer>
          <Button {...action} />
        </Footer>
      )}
    </>
  );
}

export function FairDetailScreen({ route }: ScreenProps<'FairDetail'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('fairs.title')} leading="back" />}>
      <FairQueryView fairId={route.params.fairId}>
        {(fair) => <FairDetail key={fair.id} fair={fair} />}
      </FairQueryView>
    </Screen>
  );
}
