import { PALETTES, type ColorName } from './tokens';

const { light, dark } = PALETTES;

/** Reception's result cards lie on the camera image, so their colours are the same in both themes. */
export const SCAN_RESULT_COLORS = {
  pending: { background: light['tab-bar'], text: 'white' },
  failed: { background: light.surface, text: 'viewfinder' },
  undone: { background: light.primary, text: 'white' },
  ok: { background: light.success, text: 'white' },
  already_checked_in: { background: dark.warning, text: 'viewfinder' },
  no_reservation: { background: light.danger, text: 'white' },
  code_expired: { background: '#1D4ED8', text: 'white' },
  fair_mismatch: { background: '#6D28D9', text: 'white' },
  fair_not_active: { background: light.warning, text: 'white' },
  token_purpose_mismatch: { background: '#A21CAF', text: 'white' },
  invalid_code: { background: light.secondary, text: 'white' },
} satisfies Record<string, { background: string; text: ColorName }>;
