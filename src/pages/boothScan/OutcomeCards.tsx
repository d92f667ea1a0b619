import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { getFailureCode } from '../../api/errors';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Decoration } from '../../components/Decoration';
import { IconTile } from '../../components/IconTile';
import { Reveal } from '../../components/Reveal';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useFormat } from '../../i18n/useFormat';
import type { IconName } from '../../theme/icons';
import type { ScanRefusal } from './useBoothScan';

const REFUSAL_ICONS: Record<ScanRefusal['result'], IconName> = {
  invalid_code: 'qrCode',
  token_purpose_mismatch: 'qrCode',
  code_expired: 'hourglass',
  exhibit_not_visible: 'buildings',
  fair_not_active: 'calendarRemove',
  not_checked_in: 'ticket',
  fair_mismatch: 'swap',
};

interface OutcomeCardProps {
  icon: IconName;
  title: string;
  message: string;
  action: ButtonProps;
}

function OutcomeCard({ icon, title, message, action }: OutcomeCardProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Reveal>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Decoration>
            <IconTile icon={icon} tone="warning" size={48} />
          </Decoration>
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
        </View>
        <Text color="secondary">{message}</Text>
        <Button {...action} />
      </Card>
    </Reveal>
  );
}

export function RefusalCard({ refusal, onDismiss }: { refusal: ScanRefusal; onDismiss(): void }) {
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  const navigation = useAppNavigation();
  const icon = REFUSAL_ICONS[refusal.result];
  const title =
    refusal.result === 'token_purpose_mismatch'
      ? t(`scanner.purposeMismatch.${refusal.purpose}`)
      : t(`boothScan.refusalTitles.${refusal.result}`);

  if (!('booth' in refusal)) {
    return (
      <OutcomeCard
        icon={icon}
        title={title}
        message={t(`boothScan.refusalMessages.${refusal.result}`)}
        action={{ label: t('boothScan.scanAgain'), icon: 'scan', onPress: onDismiss }}
      />
    );
  }

  const { booth, hasReservation } = refusal;
  const params = { fairId: booth.fair.id };
  const names = { company: booth.companyName, fair: formatFairLabel(booth.fair) };
  return hasReservation ? (
    <OutcomeCard
      icon={icon}
      title={title}
      message={t(`boothScan.refusalMessages.${refusal.result}`, names)}
      action={{
        label: t('boothScan.showCheckInCode'),
        icon: 'qrCode',
        onPress: () => navigation.navigate('CheckInCode', params),
      }}
    />
  ) : (
    <OutcomeCard
      icon={icon}
      title={title}
      message={t('boothScan.noReservation', names)}
      action={{
        label: t('boothScan.viewFair'),
        icon: 'calendar',
        onPress: () => navigation.navigate('FairDetail', params),
      }}
    />
  );
}

export function FailureCard({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const isUnreachable = getFailureCode(error) === 'unreachable';
  return (
    <OutcomeCard
      icon={isUnreachable ? 'offline' : 'warning'}
      title={isUnreachable ? t('common.offlineTitle') : t('boothScan.failureTitle')}
      message={getFailureMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
