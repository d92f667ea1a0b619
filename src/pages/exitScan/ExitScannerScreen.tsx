import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Reveal } from '../../components/Reveal';
import { Scanner } from '../../components/scanner/Scanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getResultSignals } from './exitResults';
import { ExitScanCard } from './ExitScanCard';
import { useExitScan } from './useExitScan';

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
      frameTone={scan.previewError ? 'danger' : scan.result && getResultSignals(scan.result).tone}
      isPaused={scan.isActive}
      onScan={scan.startScan}
    >
      {!scan.isActive && !isOnline && <Banner icon="offline" message={t('exitScan.offline')} />}
      {scan.isActive && (
        <Reveal key={scan.result?.result}>
          <ExitScanCard scan={scan} />
        </Reveal>
      )}
    </Scanner>
  );
}
