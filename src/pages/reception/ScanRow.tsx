import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { getJapanTime } from '../../i18n/japanTime';
import { getScanState, type Scan } from './scans';
import { SCAN_SIGNALS } from './scanSignals';
import { useScanText } from './useScanText';

interface ScanRowProps {
  scan: Scan;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ScanRow({ scan, trailing, onPress }: ScanRowProps) {
  const { summary } = useScanText(scan);
  const state = getScanState(scan);
  const { icon = 'scan', tone } = SCAN_SIGNALS[state];
  const name = scan.outcome?.attendee?.name;
  const time = getJapanTime(scan.scannedAt);
  const detail = state === 'already_checked_in' ? summary : `${summary} · ${time}`;

  return (
    <ListRow
      icon={icon}
      tone={tone === 'idle' ? 'neutral' : tone}
      title={name ?? summary}
      subtitle={name ? detail : time}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
