import type { Schemas } from '../../api/types';
import { SCAN_SIGNALS, type ScanSignals } from '../reception/scanSignals';

/** Returns what became of a confirmed exit. `recorded` is an exit with zero units. */
export function getExitOutcome({ redemption }: Schemas['StaffExit']) {
  return redemption?.status ?? 'recorded';
}

function getResultState(result: Schemas['ExitResult']) {
  return result.result === 'ok' ? getExitOutcome(result.exit) : result.result;
}

// A result that reception also has looks and feels the same at the exit.
const EXIT_SIGNALS: Record<ReturnType<typeof getResultState>, ScanSignals> = {
  ready: { ...SCAN_SIGNALS.ok, haptic: 'impact' },
  issued: SCAN_SIGNALS.ok,
  recorded: SCAN_SIGNALS.ok,
  pending: { ...SCAN_SIGNALS.undone, icon: 'gift' },
  failed: SCAN_SIGNALS.undone,
  already_used: SCAN_SIGNALS.already_checked_in,
  selection_outdated: SCAN_SIGNALS.fair_mismatch,
  not_checked_in: SCAN_SIGNALS.no_reservation,
  code_expired: SCAN_SIGNALS.code_expired,
  token_purpose_mismatch: SCAN_SIGNALS.token_purpose_mismatch,
  invalid_code: SCAN_SIGNALS.invalid_code,
};

export function getResultSignals(result: Schemas['ExitResult']): ScanSignals {
  return EXIT_SIGNALS[getResultState(result)];
}
