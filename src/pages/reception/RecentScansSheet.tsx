import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { ScanRow } from './ScanRow';
import { getOwnAttendee, getScanState, type Scan } from './scans';

interface RecentScansSheetProps {
  scans: Scan[];
  onRetry(scan: Scan): void;
  onOpenDetails(scan: Scan): void;
  onClose(): void;
}

export function RecentScansSheet({
  scans,
  onRetry,
  onOpenDetails,
  onClose,
}: RecentScansSheetProps) {
  const { t } = useTranslation();

  function renderRetryButton(scan: Scan) {
    return (
      <Button
        isCompact
        variant="secondary"
        label={t('common.retry')}
        onPress={() => onRetry(scan)}
      />
    );
  }

  return (
    <Sheet title={t('reception.recentScans')} onClose={onClose}>
      <View>
        {scans.map((scan) => (
          <ScanRow
            key={scan.scanId}
            scan={scan}
            trailing={getScanState(scan) === 'failed' ? renderRetryButton(scan) : undefined}
            onPress={getOwnAttendee(scan) && (() => onOpenDetails(scan))}
          />
        ))}
      </View>
    </Sheet>
  );
}
