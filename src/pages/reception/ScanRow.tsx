import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { getJapanTime } from '../../i18n/japanTime';
import { getRowTone, getScanState, SCAN_SIGNALS, type Scan } from './scans';
import { useScanText } from './useScanText';

interface ScanRowProps {
  scan: Scan;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ScanRow({ scan, trailing, onPress }: ScanRowProps) {
  const { summary } = useScanText(scan);
  const state = getScanState(scan);
  const name = scan.outcome?.attendee?.name;
  const time = getJapanTime(scan.scannedAt);
  const detail = state === 'already_checked_in' ? summary : `${summary} · ${time}`;

  return (
    <ListRow
      icon={SCAN_SIGNALS[state].icon}
      tone={getRowTone(state)}
      title={name ?? summary}
      subtitle={name ? detail : time}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
