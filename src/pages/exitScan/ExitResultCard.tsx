import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/services';
import type { IconName } from '../../theme/icons';
import { ConfirmationFailure } from './ConfirmationFailure';
import { ExitDetails } from './ExitDetails';
import { getExitOutcome, getResultTone } from './exitResults';

type ExitResult = Schemas['ExitResult'];

const TONE_CLASS_NAMES = { success: 'bg-success', warning: 'bg-warning', danger: 'bg-danger' };

const RESULT_ICONS = {
  issued: 'check',
  recorded: 'check',
  pending: 'hourglass',
  failed: 'undo',
  invalid_code: 'closeCircle',
  code_expired: 'clock',
  selection_outdated: 'refresh',
  not_checked_in: 'userRemove',
} as const;

function useResultText(result: ExitResult): { icon: IconName; title: string; message: string } {
  const { t } = useTranslation();
  if (result.result === 'token_purpose_mismatch') {
    return {
      icon: 'qrCode',
      title: t(`scanner.purposeMismatch.${result.tokenPurpose}`),
      message: t('exitScan.refusals.invalid_code.message'),
    };
  }
  if (!('exit' in result)) {
    return {
      icon: RESULT_ICONS[result.result],
      title: t(`exitScan.refusals.${result.result}.title`),
      message: t(`exitScan.refusals.${result.result}.message`),
    };
  }
  const outcome = getExitOutcome(result.exit);
  if (result.result === 'already_used') {
    return {
      icon: 'info',
      title: t('exitScan.alreadyUsed'),
      message: t(`exitScan.outcomes.${outcome}.message`),
    };
  }
  return {
    icon: RESULT_ICONS[outcome],
    title: t(`exitScan.outcomes.${outcome}.title`),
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
  const { icon, title, message } = useResultText(result);
  const retry = api.useMutation('post', '/redemptions/{redemptionId}/retry');
  const exit = 'exit' in result ? result.exit : undefined;
  const redemption = exit?.redemption;

  function retryRedemption(redemptionId: string): void {
    retry.mutate(
      { params: { path: { redemptionId } } },
      { onSuccess: (retriedExit) => onChange({ result: 'ok', exit: retriedExit }) },
    );
  }

  return (
    <View className="overflow-hidden rounded-card bg-surface">
      <View
        accessible
        role="alert"
        className={`gap-1.5 p-4 ${TONE_CLASS_NAMES[getResultTone(result)]}`}
      >
        <View className="flex-row items-center gap-2.5">
          <Icon name={icon} size={32} color="on-accent" isFilled />
          <Text variant="heading" color="on-accent" className="flex-1">
            {title}
          </Text>
          {exit?.confirmedAt && (
            <Text variant="captionBold" color="on-accent" isTabular>
              {formatTimestamp(exit.confirmedAt, today)}
            </Text>
          )}
        </View>
        <Text variant="caption" color="on-accent">
          {message}
        </Text>
      </View>
      <View className="gap-3 p-4">
        {exit && <ExitDetails exit={exit} />}
        <ConfirmationFailure error={retry.error} />
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            label={dismissLabel}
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
      </View>
    </View>
  );
}
