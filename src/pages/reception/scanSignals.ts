import type { FrameTone } from '../../components/scanner/Scanner';
import type { HapticFeedback } from '../../device/haptics';
import type { IconName } from '../../theme/icons';
import { SCAN_RESULT_COLORS as COLORS } from '../../theme/scanResultColors';
import type { ColorName } from '../../theme/tokens';
import type { ScanState } from './scans';

/** What tells staff a scan's result without reading it. */
export interface ScanSignals {
  /** Omitted while the request is pending, which shows a spinner. */
  icon?: IconName;
  colors: { background: string; text: ColorName };
  tone: FrameTone;
  haptic?: HapticFeedback;
}

const SUCCESS = { tone: 'success', haptic: 'success' } as const;
const WARNING = { tone: 'warning', haptic: 'warning' } as const;
const DANGER = { tone: 'danger', haptic: 'error' } as const;

export const SCAN_SIGNALS: Record<ScanState, ScanSignals> = {
  pending: { tone: 'idle', colors: COLORS.pending },
  failed: { ...DANGER, icon: 'offline', colors: COLORS.failed },
  undone: { ...WARNING, icon: 'undo', colors: COLORS.undone },
  ok: { ...SUCCESS, icon: 'check', colors: COLORS.ok },
  already_checked_in: { ...WARNING, icon: 'clock', colors: COLORS.already_checked_in },
  no_reservation: { ...DANGER, icon: 'userRemove', colors: COLORS.no_reservation },
  code_expired: { ...WARNING, haptic: 'impact', icon: 'hourglass', colors: COLORS.code_expired },
  fair_mismatch: { ...DANGER, icon: 'swap', colors: COLORS.fair_mismatch },
  fair_not_active: { ...DANGER, icon: 'calendarRemove', colors: COLORS.fair_not_active },
  token_purpose_mismatch: { ...DANGER, icon: 'qrCode', colors: COLORS.token_purpose_mismatch },
  invalid_code: { ...DANGER, icon: 'block', colors: COLORS.invalid_code },
};
