import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../api/errors';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/Toast';
import { CHECK_IN_POINTS } from '../../domain/points';
import { useServices } from '../../services/services';

interface UndoCheckInSheetProps {
  fairId: string;
  attendee: Schemas['Attendee'];
  onUndone(attendee: Schemas['Attendee']): void;
  onClose(): void;
}

export function UndoCheckInSheet({ fairId, attendee, onUndone, onClose }: UndoCheckInSheetProps) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();

  function finishUndo(): void {
    showToast(t('attendees.undo.done'));
    onUndone({ ...attendee, status: 'reserved', checkedInAt: null });
  }

  const { mutate, isPending, error } = api.useMutation(
    'delete',
    '/fairs/{fairId}/attendees/{reservationId}/check-in',
    {
      onSuccess: finishUndo,
      onError(failure) {
        // An earlier attempt whose response was lost, or a colleague, has already undone it.
        if (getFailureCode(failure) === 'not_checked_in') finishUndo();
      },
      onSettled: () => void invalidateByEvents(queryClient, ['checkIn.changed']),
    },
  );
  const path = { fairId, reservationId: attendee.reservationId };

  return (
    <ConfirmSheet
      isDestructive
      title={t('attendees.undo.title')}
      message={t('attendees.undo.message', { name: attendee.name, points: CHECK_IN_POINTS })}
      confirmLabel={t('attendees.undo.confirm')}
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate({ params: { path } })}
      onClose={onClose}
    />
  );
}
