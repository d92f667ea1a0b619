import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFailureCode } from '../../api/errors';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationFailure } from '../../components/ConfirmationFailure';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { BrandSummary } from '../points/BrandSummary';
import { SCAN_SIGNALS } from '../reception/scanSignals';
import { AttendeeHeading } from './AttendeeHeading';
import { ExitCard } from './ExitCard';
import { ExitResultCard } from './ExitResultCard';
import type { useExitScan } from './useExitScan';

/** The current scan at each step: the preview request, the confirmation and the result. */
export function ExitScanCard({ scan }: { scan: ReturnType<typeof useExitScan> }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const { result, previewError } = scan;
  useAnnouncement(result?.result === 'ready' ? (result.exit.name ?? undefined) : undefined);
  const cancelButton = (
    <Button
      variant="secondary"
      label={t('common.cancel')}
      isDisabled={scan.isConfirming}
      onPress={scan.dismissScan}
    />
  );

  function renderActions(mainAction: ButtonProps) {
    return (
      <View className="flex-row flex-wrap gap-2.5">
        {cancelButton}
        <Button {...mainAction} containerClassName="grow" />
      </View>
    );
  }

  if (result?.result === 'ready') {
    const hasGifts = result.exit.units > 0;
    return (
      <Card aria-live="polite" className="gap-3">
        <AttendeeHeading attendee={result.exit} unitCount={result.exit.units} />
        <BrandSummary brands={result.exit.brands} />
        <ConfirmationFailure
          error={scan.confirmationError}
          unconfirmedMessage={t('exitScan.unconfirmed')}
        />
        {renderActions({
          icon: hasGifts ? 'gift' : 'exit',
          label: hasGifts ? t('exitScan.issue') : t('exitScan.recordExit'),
          isBusy: scan.isConfirming,
          onPress: scan.confirmExit,
        })}
      </Card>
    );
  }
  if (result) {
    return (
      <ExitResultCard
        result={result}
        dismissLabel={'exit' in result ? t('exitScan.next') : t('exitScan.scanAgain')}
        onChange={scan.showResult}
        onDismiss={scan.dismissScan}
      />
    );
  }
  if (previewError) {
    const isUnreachable = getFailureCode(previewError) === 'unreachable';
    return (
      <ExitCard
        signals={SCAN_SIGNALS.failed}
        title={isUnreachable ? t('common.offlineTitle') : t('exitScan.previewFailed')}
        message={getFailureMessage(previewError)}
      >
        {renderActions({ icon: 'refresh', label: t('common.retry'), onPress: scan.retryPreview })}
      </ExitCard>
    );
  }
  return (
    <ExitCard signals={SCAN_SIGNALS.pending} title={t('reception.titles.pending')}>
      {cancelButton}
    </ExitCard>
  );
}
