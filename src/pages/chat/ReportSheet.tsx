import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CONSTRAINTS } from '../../api/constraints';
import { FailureBanner, Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { countCodePoints } from '../../domain/text';
import { useServices } from '../../services/services';

const { maxLength } = CONSTRAINTS.ChatReportRequest.reason;

interface ReportSheetProps {
  conversationId: string;
  /** The text that was typed before the sheet was last closed. */
  initialReason: string;
  onChangeReason(reason: string): void;
  onClose(): void;
}

// The state is inside the sheet's portal: a value from outside arrives a render late, which
// interrupts IME composition.
function ReportForm({ conversationId, initialReason, onChangeReason, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(initialReason);
  const isTooLong = countCodePoints(reason) > maxLength;
  const report = useServices().api.useMutation('post', '/conversations/{conversationId}/reports', {
    onSuccess() {
      showToast(t('chat.report.sent'));
      onChangeReason('');
      onClose();
    },
  });

  function changeReason(value: string): void {
    setReason(value);
    onChangeReason(value);
  }

  return (
    <>
      <TextField
        label={t('chat.report.reason')}
        isOptional
        multiline
        value={reason}
        lengthLimit={maxLength}
        error={isTooLong ? t('common.tooLong', { maxLength }) : undefined}
        onChangeText={changeReason}
      />
      <Note message={t('chat.report.note')} />
      <FailureBanner error={report.error} />
      <Button
        label={t('chat.report.submit')}
        isBusy={report.isPending}
        isDisabled={isTooLong}
        onPress={() => report.mutate({ params: { path: { conversationId } }, body: { reason } })}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}

export function ReportSheet(props: ReportSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('chat.report.action')} onClose={props.onClose}>
      <ReportForm {...props} />
    </Sheet>
  );
}
