import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner, FailureBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Reveal } from '../../components/Reveal';
import { Scanner } from '../../components/scanner/Scanner';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../theme/ThemeProvider';
import { ConfirmationFailure } from './ConfirmationFailure';
import { ExitDetails } from './ExitDetails';
import { ExitResultCard } from './ExitResultCard';
import { getResultTone } from './exitResults';
import { useExitScan } from './useExitScan';

function ScanCard({ scan }: { scan: ReturnType<typeof useExitScan> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { result, previewError } = scan;
  const cancelButton = (
    <Button
      variant="secondary"
      label={t('common.cancel')}
      isDisabled={scan.isConfirming}
      onPress={scan.dismissScan}
    />
  );

  if (result?.result === 'ready') {
    const hasGifts = result.exit.units > 0;
    return (
      <Card className="gap-3">
        <ExitDetails exit={result.exit} />
        <ConfirmationFailure error={scan.confirmationError} />
        <View className="flex-row flex-wrap gap-2.5">
          {cancelButton}
          <Button
            icon={hasGifts ? 'gift' : 'exit'}
            label={hasGifts ? t('exitScan.issue') : t('exitScan.recordExit')}
            isBusy={scan.isConfirming}
            containerClassName="grow"
            onPress={scan.confirmExit}
          />
        </View>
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
    return (
      <Card className="gap-3">
        <FailureBanner error={previewError} />
        <View className="flex-row flex-wrap gap-2.5">
          {cancelButton}
          <Button
            icon="refresh"
            label={t('common.retry')}
            containerClassName="grow"
            onPress={scan.retryPreview}
          />
        </View>
      </Card>
    );
  }
  return (
    <Card className="flex-row items-center gap-3">
      <ActivityIndicator color={colors.primary} />
      <Text variant="label" className="flex-1">
        {t('exitScan.checking')}
      </Text>
    </Card>
  );
}

export function ExitScannerScreen() {
  const { t } = useTranslation();
  const scan = useExitScan();
  const isOnline = useIsOnline();

  return (
    <Scanner
      leading="account"
      title={t('exitScan.title')}
      subtitle={t('exitScan.subtitle')}
      hint={scan.isActive ? undefined : t('exitScan.hint')}
      frameTone={scan.result && getResultTone(scan.result)}
      isPaused={scan.isActive}
      onScan={scan.startScan}
    >
      {!scan.isActive && !isOnline && <Banner icon="offline" message={t('exitScan.offline')} />}
      {scan.isActive && (
        <Reveal key={scan.result?.result}>
          <ScanCard scan={scan} />
        </Reveal>
      )}
    </Scanner>
  );
}
