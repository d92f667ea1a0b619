import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Scanner } from '../../components/scanner/Scanner';
import { Text } from '../../components/Text';
import { INTERVIEW_POINTS } from '../../domain/points';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../theme/ThemeProvider';
import { ConsentSheet } from './ConsentSheet';
import { FailureCard, RefusalCard } from './OutcomeCards';
import { useBoothScan } from './useBoothScan';

function PendingCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card aria-live="polite" className="flex-row items-center justify-center gap-3">
      <ActivityIndicator color={colors.primary} />
      <Text variant="label">{t('boothScan.checking')}</Text>
    </Card>
  );
}

interface BoothScannerProps {
  onUnlock(receipt: Schemas['InterviewReceipt']): void;
}

export function BoothScanner({ onUnlock }: BoothScannerProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const scan = useBoothScan(onUnlock);
  const { consent, refusal, error, isPending } = scan;
  const hasError = Boolean(refusal ?? error);
  const isPaused = isPending || consent !== undefined;

  function renderStatus() {
    if (consent) return null;
    if (isPending) return <PendingCard />;
    if (refusal) return <RefusalCard refusal={refusal} onDismiss={scan.dismissOutcome} />;
    if (error) return <FailureCard error={error} onRetry={scan.repeatPreview} />;
    if (!isOnline) return <Banner icon="offline" message={t('boothScan.offline')} />;
    return <Banner tone="overlay" icon="shield" message={t('boothScan.privacy')} />;
  }

  return (
    <>
      <Scanner
        title={t('boothScan.title')}
        subtitle={t('boothScan.subtitle', { points: INTERVIEW_POINTS })}
        leading="back"
        hint={hasError || isPaused ? undefined : t('boothScan.hint')}
        frameTone={hasError ? 'warning' : 'idle'}
        isPaused={isPaused}
        onScan={scan.previewCode}
      >
        {renderStatus()}
      </Scanner>
      {consent && (
        <ConsentSheet
          consent={consent}
          isSending={isPending}
          error={error}
          onConfirm={scan.sendProfile}
          onEditProfile={() => navigation.navigate('ProfileEdit')}
          onClose={scan.dismissOutcome}
        />
      )}
    </>
  );
}
