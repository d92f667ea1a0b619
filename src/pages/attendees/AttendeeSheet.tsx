import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { FailureBanner, Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getJapanTime } from '../../i18n/japanTime';
import { useServices } from '../../services/services';
import { AttendeeSummary } from './AttendeeSummary';
import { ManualCheckInButton } from './ManualCheckInButton';
import { UndoCheckInSheet } from './UndoCheckInSheet';
import { useStaffQueryOptions } from './useStaffQueryOptions';

interface AttendeeSheetProps {
  fairId: string;
  /** Shown at once, until the details arrive. */
  attendee: Schemas['Attendee'];
  /** Called after a manual check-in or an undo, before the sheet closes. */
  onChange?(attendee: Schemas['Attendee']): void;
  onClose(): void;
}

export function AttendeeSheet({ fairId, attendee, onChange, onClose }: AttendeeSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const { reservationId } = attendee;
  const { data: detail, error } = useServices().api.useQuery(
    'get',
    '/fairs/{fairId}/attendees/{reservationId}',
    { params: { path: { fairId, reservationId } } },
    // A cached detail could be older than `attendee`.
    { ...useStaffQueryOptions(fairId), gcTime: 0 },
  );
  const { status } = detail ?? attendee;

  function finishChange(changedAttendee: Schemas['Attendee']): void {
    onChange?.(changedAttendee);
    onClose();
  }

  function openManualExit(): void {
    onClose();
    navigation.navigate('ManualExit', { reservationId });
  }

  if (isConfirmingUndo) {
    return (
      <UndoCheckInSheet
        fairId={fairId}
        attendee={attendee}
        onUndone={finishChange}
        onClose={() => setIsConfirmingUndo(false)}
      />
    );
  }
  return (
    <Sheet onClose={onClose}>
      <AttendeeSummary attendee={detail ?? attendee} actions={detail?.actions ?? []} />
      {status === 'reserved' && (
        <ManualCheckInButton
          fairId={fairId}
          reservationId={reservationId}
          onCheckedIn={finishChange}
        />
      )}
      {status === 'checked_in' && (
        <>
          <FailureBanner error={error} />
          <Button icon="exit" label={t('attendees.recordExit')} onPress={openManualExit} />
        </>
      )}
      {detail?.undoableUntil && (
        <>
          <Button
            variant="dangerTint"
            icon="undo"
            label={t('attendees.undo.action')}
            onPress={() => setIsConfirmingUndo(true)}
          />
          <Note
            icon="clock"
            message={t('attendees.undo.deadline', { time: getJapanTime(detail.undoableUntil) })}
          />
        </>
      )}
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
