import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CONSTRAINTS } from '../../api/constraints';
import type { Schemas } from '../../api/types';
import { FailureBanner, Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FeaturedCard } from '../../components/FeaturedCard';
import { Footer } from '../../components/Footer';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { TextField } from '../../components/TextField';
import { CHECK_IN_POINTS, INTERVIEW_POINTS } from '../../domain/points';
import { countCodePoints } from '../../domain/text';
import { useAppNavigation, type ScreenProps } from '../../hooks/useAppNavigation';
import { FAIR_FORMAT_TONES } from '../../theme/tokens';
import { FairQueryView } from './FairQueryView';
import { useFairStage } from './fairStage';
import { FairStatusBanner } from './FairStatusBanner';
import { FairSummary } from './FairSummary';
import { useReserveMutation } from './useReservationMutations';

const { maxLength } = CONSTRAINTS.ReservationInput.note;

function ReserveForm({ fair }: { fair: Schemas['Fair'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stage = useFairStage(fair);
  const { mutate, error, isPending, isSuccess } = useReserveMutation();
  const savedNote = fair.reservation?.note ?? '';
  const [note, setNote] = useState(savedNote);
  const isTooLong = countCodePoints(note) > maxLength;
  const isClosed = stage === 'unavailable' || stage === 'cancelled';
  // After a lost response, the refetched fair shows that the request succeeded.
  const isReserved = isSuccess || (error !== null && fair.reservation?.status === 'reserved');

  // An effect, so that DiscardGuard is already off when the screen is replaced.
  useEffect(() => {
    if (isReserved) navigation.replace('CheckInCode', { fairId: fair.id });
  }, [isReserved, navigation, fair.id]);

  return (
    <>
      <ScrollContent>
        <FeaturedCard tone={FAIR_FORMAT_TONES[fair.format]}>
          <FairSummary fair={fair} />
        </FeaturedCard>
        <Card className="gap-3">
          <TextField
            label={t('fairs.reserve.question')}
            placeholder={t('fairs.reserve.questionPlaceholder')}
            isOptional
            multiline
            lengthLimit={maxLength}
            value={note}
            error={isTooLong ? t('common.tooLong', { maxLength }) : undefined}
            hint={t('fairs.reserve.questionHint')}
            onChangeText={setNote}
          />
        </Card>
        <RowGroup>
          <ListRow
            icon="gift"
            title={t('fairs.reserve.checkInPoints', { points: CHECK_IN_POINTS })}
            subtitle={t('fairs.reserve.interviewPoints', { points: INTERVIEW_POINTS })}
          />
        </RowGroup>
        <Note message={t('fairs.reserve.terms')} />
      </ScrollContent>
      <Footer>
        {isClosed ? <FairStatusBanner fair={fair} /> : <FailureBanner error={error} />}
        <Button
          label={t('fairs.reserve.confirm')}
          isBusy={isPending || isReserved}
          isDisabled={isTooLong || isClosed}
          onPress={() => mutate({ params: { path: { fairId: fair.id } }, body: { note } })}
        />
      </Footer>
      <DiscardGuard hasUnsavedInput={note.trim() !== savedNote && !isReserved} />
    </>
  );
}

export function ReserveScreen({ route }: ScreenProps<'Reserve'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('fairs.reserve.title')} leading="back" />}
      offlineMessage={t('fairs.reserve.offline')}
    >
      <FairQueryView fairId={route.params.fairId}>
        {(fair) => <ReserveForm fair={fair} />}
      </FairQueryView>
    </Screen>
  );
}
