import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { ConfirmationFailure } from '../../components/ConfirmationFailure';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/services';
import { AttendeeHeading } from './AttendeeHeading';
import { ExitCard } from './ExitCard';
import { getExitOutcome, getResultSignals } from './exitResults';
import { PendingReason } from './PendingReason';

type ExitResult = Schemas['ExitResult'];

// The dismiss button appears where Issue was, so the second tap of a double tap would land on it.
const DISMISS_DELAY_MS = 600;

function useIsDismissible(): boolean {
  const [isDismissible, setIsDismissible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDismissible(true), DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDismissible;
}

function useResultText(result: ExitResult): { title: string; message: string } {
  const { t } = useTranslation();
  if (result.result === 'token_purpose_mismatch') {
    return {
      title: t('reception.titles.token_purpose_mismatch'),
      message: t(`scanner.purposeMismatch.${result.tokenPurpose}`),
    };
  }
  if (!('exit' in result)) {
    return {
      title: t(`exitScan.refusals.${result.result}.title`),
      message: t(`exitScan.refusals.${result.result}.message`),
    };
  }
  const outcome = getExitOutcome(result.exit);
  const isRepeat = result.result === 'already_used';
  return {
    title: isRepeat ? t('exitScan.alreadyUsed') : t(`exitScan.outcomes.${outcome}.title`),
    message: t(`exitScan.outcomes.${outcome}.message`),
  };
}

interface ExitResultCardProps {
  result: ExitResult;
  dismissLabel: string;
  /** Receives the result of retrying a pending redemption. */
  onChange(result: ExitResult): void;
  onDismiss(): void;
}

export function ExitResultCard({ result, dismissLabel, onChange, onDismiss }: ExitResultCardProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { formatTimestamp } = useFormat();
  const today = useToday();
  const { title, message } = useResultText(result);
  const retry = api.useMutation('post', '/redemptions/{redemptionId}/retry');
  const exit = 'exit' in result ? result.exit : undefined;
  const isDismissible = useIsDismissible();
  const redemption = exit?.redemption;

  function retryRedemption(redemptionId: string): void {
    retry.mutate(
      { params: { path: { redemptionId } } },
      { onSuccess: (retriedExit) => onChange({ result: 'ok', exit: retriedExit }) },
    );
  }

  return (
    <ExitCard
      signals={getResultSignals(result)}
      title={title}
      attendeeName={exit?.name}
      time={exit?.confirmedAt ? formatTimestamp(exit.confirmedAt, today) : undefined}
      message={message}
    >
      {exit && <AttendeeHeading attendee={exit} unitCount={exit.units} />}
      {exit && <PendingReason exit={exit} />}
      <ConfirmationFailure error={retry.error} unconfirmedMessage={t('exitScan.unconfirmed')} />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          label={dismissLabel}
          isDisabled={exit !== undefined && !isDismissible}
          containerClassName="grow"
          onPress={onDismiss}
        />
        {redemption?.status === 'pending' && (
          <Button
            icon="refresh"
            label={t('common.retry')}
            isBusy={retry.isPending}
            containerClassName="grow"
            onPress={() => retryRedemption(redemption.id)}
          />
        )}
      </View>
    </ExitCard>
  );
}
