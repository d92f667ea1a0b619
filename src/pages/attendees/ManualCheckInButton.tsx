import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Banner, FailureBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { useServices } from '../../services/services';
import { getScanState } from '../reception/scans';
import { useCheckInRequest } from '../reception/useCheckInRequest';

interface ManualCheckInButtonProps {
  fairId: string;
  reservationId: string;
  onCheckedIn(attendee: Schemas['Attendee']): void;
}

export function ManualCheckInButton({
  fairId,
  reservationId,
  onCheckedIn,
}: ManualCheckInButtonProps) {
  const { t } = useTranslation();
  const { haptics } = useServices().device;
  const { mutateAsync, data: outcome, error, isPending } = useCheckInRequest();
  // A second press after a lost response is the same check-in, so it has the same scanId.
  const [scanId] = useState(() => randomUUID());
  const state = getScanState({ outcome, error });

  function handleOutcome(newOutcome: Schemas['CheckInOutcome']): void {
    const { attendee } = newOutcome;
    if (!attendee || getScanState({ outcome: newOutcome }) !== 'ok') {
      return haptics.playFeedback('error');
    }
    haptics.playFeedback('success');
    showToast(t('attendees.checkInDone', { name: attendee.name }));
    onCheckedIn(attendee);
  }

  // The callbacks of `mutate` would be dropped if the socket event unmounted this button first.
  function checkInAttendee(): void {
    mutateAsync({ fairId, scanId, subject: { reservationId } }).then(handleOutcome, () =>
      haptics.playFeedback('error'),
    );
  }

  return (
    <>
      <FailureBanner error={error} />
      {outcome && state !== 'ok' && (
        <Banner tone="danger" icon="warning" message={t(`reception.titles.${state}`)} />
      )}
      <Button
        icon="userTick"
        label={t('attendees.checkIn')}
        isBusy={isPending}
        onPress={checkInAttendee}
      />
    </>
  );
}
