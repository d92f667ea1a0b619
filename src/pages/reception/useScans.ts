import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import type { Schemas } from '../../api/types';
import { useServices } from '../../services/services';
import { getScanState, type Scan, type ScanRequest, type ScanSubject } from './scans';
import { SCAN_SIGNALS } from './scanSignals';
import { useCheckInRequest } from './useCheckInRequest';

const MAX_SCAN_COUNT = 30;

/** The recent scans of this phone, newest first. A slow scan never blocks the next attendee's. */
export function useScans(fairId: string) {
  const { device, serverClock } = useServices();
  const { mutateAsync: sendCheckIn } = useCheckInRequest();
  const [scans, setScans] = useState<Scan[]>([]);
  const latestScanIdRef = useRef<string>(undefined);

  function replaceScan(newScan: Scan): void {
    setScans((oldScans) =>
      oldScans.map((scan) => (scan.scanId === newScan.scanId ? newScan : scan)),
    );
  }

  async function sendScan({ scanId, fairId, subject }: ScanRequest): Promise<void> {
    const pendingScan: Scan = { scanId, fairId, subject, scannedAt: serverClock.now() };
    latestScanIdRef.current = scanId;
    setScans((oldScans) =>
      [pendingScan, ...oldScans.filter((scan) => scan.scanId !== scanId)].slice(0, MAX_SCAN_COUNT),
    );

    const settledScan: Scan = await sendCheckIn(pendingScan).then(
      (outcome) => ({ ...pendingScan, outcome }),
      (error: unknown) => ({ ...pendingScan, error }),
    );
    replaceScan(settledScan);
    // Only the latest scan plays a haptic, because only its result is on the card.
    const { haptic } = SCAN_SIGNALS[getScanState(settledScan)];
    if (haptic && latestScanIdRef.current === scanId) device.haptics.playFeedback(haptic);
  }

  /** A subject whose earlier scan has no outcome keeps that `scanId`: the scan may have succeeded. */
  function submitScan(subject: ScanSubject): void {
    const unconfirmedScan = scans.find(
      (scan) => !scan.outcome && JSON.stringify(scan.subject) === JSON.stringify(subject),
    );
    void sendScan({ scanId: unconfirmedScan?.scanId ?? randomUUID(), fairId, subject });
  }

  /** Shows on `scan` a manual check-in or an undo that followed it. */
  function amendScan(scan: Scan, attendee: Schemas['Attendee']): void {
    replaceScan({ ...scan, outcome: { result: 'ok', attendee } });
  }

  return { scans, submitScan, amendScan, retryScan: (scan: Scan) => void sendScan(scan) };
}
