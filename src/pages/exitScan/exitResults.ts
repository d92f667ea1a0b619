import type { Schemas } from '../../api/types';
import type { HapticFeedback } from '../../device/haptics';

export type ResultTone = 'success' | 'warning' | 'danger';

export const TONE_FEEDBACK: Record<ResultTone, HapticFeedback> = {
  success: 'success',
  warning: 'warning',
  danger: 'error',
};

/** Returns what became of a confirmed exit. `recorded` is an exit with zero units. */
export function getExitOutcome({ redemption }: Schemas['StaffExit']) {
  return redemption?.status ?? 'recorded';
}

export function getResultTone(result: Schemas['ExitResult']): ResultTone {
  switch (result.result) {
    case 'ready':
      return 'success';
    case 'ok':
      return ['issued', 'recorded'].includes(getExitOutcome(result.exit)) ? 'success' : 'warning';
    case 'already_used':
    case 'code_expired':
    case 'selection_outdated':
      return 'warning';
    case 'invalid_code':
    case 'token_purpose_mismatch':
    case 'not_checked_in':
      return 'danger';
  }
}
