import type { Schemas } from '../../api/types';
import type { FrameTone } from '../../components/scanner/Scanner';
import type { HapticFeedback } from '../../device/haptics';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/tokens';

/** A scanned code's text, or the reservation that staff check in without a code. */
export type ScanSubject = { token: string } | { reservationId: string };

export interface ScanRequest {
  scanId: string;
  fairId: string;
  subject: ScanSubject;
}

/** A scan is pending while it has neither an outcome nor an error. */
export interface Scan extends ScanRequest {
  scannedAt: Date;
  outcome?: Schemas['CheckInOutcome'];
  error?: unknown;
}

type ScanState = Schemas['CheckInResult'] | 'pending' | 'failed' | 'undone';

export function getScanState({ outcome, error }: Pick<Scan, 'outcome' | 'error'>): ScanState {
  if (!outcome) return error ? 'failed' : 'pending';
  // The server repeats `ok` for a scanId that has succeeded, also if staff have since undone it.
  if (outcome.result === 'ok' && outcome.attendee?.status !== 'checked_in') return 'undone';
  return outcome.result;
}

interface ScanSignals {
  icon: IconName;
  tone: FrameTone;
  haptic?: HapticFeedback;
}

export const SCAN_SIGNALS: Record<ScanState, ScanSignals> = {
  pending: { icon: 'scan', tone: 'idle' },
  failed: { icon: 'offline', tone: 'danger', haptic: 'error' },
  undone: { icon: 'undo', tone: 'warning', haptic: 'warning' },
  ok: { icon: 'check', tone: 'success', haptic: 'success' },
  already_checked_in: { icon: 'clock', tone: 'warning', haptic: 'warning' },
  no_reservation: { icon: 'userRemove', tone: 'danger', haptic: 'error' },
  code_expired: { icon: 'hourglass', tone: 'warning', haptic: 'impact' },
  fair_mismatch: { icon: 'swap', tone: 'danger', haptic: 'error' },
  fair_not_active: { icon: 'calendarRemove', tone: 'danger', haptic: 'error' },
  token_purpose_mismatch: { icon: 'qrCode', tone: 'danger', haptic: 'error' },
  invalid_code: { icon: 'block', tone: 'danger', haptic: 'error' },
};

export function getRowTone(state: ScanState): Tone {
  const { tone } = SCAN_SIGNALS[state];
  return tone === 'idle' ? 'neutral' : tone;
}

/** Returns the scan's attendee, unless the reservation is for another fair. */
export function getOwnAttendee({ outcome }: Scan): Schemas['Attendee'] | undefined {
  return outcome?.otherFair ? undefined : (outcome?.attendee ?? undefined);
}
