import type { Schemas } from '../../api/types';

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

export type ScanState = Schemas['CheckInResult'] | 'pending' | 'failed' | 'undone';

export function getScanState({ outcome, error }: Pick<Scan, 'outcome' | 'error'>): ScanState {
  if (!outcome) return error ? 'failed' : 'pending';
  // The server repeats `ok` for a scanId that has succeeded, also if staff have since undone it.
  if (outcome.result === 'ok' && outcome.attendee?.status !== 'checked_in') return 'undone';
  return outcome.result;
}

/** Returns the scan's attendee, unless the reservation is for another fair. */
export function getOwnAttendee({ outcome }: Scan): Schemas['Attendee'] | undefined {
  return outcome?.otherFair ? undefined : (outcome?.attendee ?? undefined);
}
