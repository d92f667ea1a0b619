import palettes from './palettes.json';

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof palettes.light | 'white';
export type Palette = Record<ColorName, string>;

export const PALETTES: Record<ColorScheme, Palette> = {
  light: { ...palettes.light, white: '#FFFFFF' },
  dark: { ...palettes.dark, white: '#FFFFFF' },
};

/** The featured card keeps these colours in both themes, with white text on them. */
export const FEATURED_GRADIENTS = {
  primary: { start: '#9A3412', end: '#C2410C', highlight: '#EA7600' },
  teal: { start: '#134E4A', end: '#0F766E', highlight: '#14B8A6' },
};

/** A colour pair: the text or icon colour, and the tint behind it. */
export const TONES = {
  primary: { color: 'primary', tintClassName: 'bg-primary-tint' },
  teal: { color: 'teal', tintClassName: 'bg-teal-tint' },
  success: { color: 'success', tintClassName: 'bg-success-tint' },
  warning: { color: 'warning', tintClassName: 'bg-warning-tint' },
  danger: { color: 'danger', tintClassName: 'bg-danger-tint' },
  neutral: { color: 'secondary', tintClassName: 'bg-field' },
  /** For the featured card and the camera view. */
  overlay: { color: 'white', tintClassName: 'bg-black/25' },
} as const satisfies Record<string, { color: ColorName; tintClassName: string }>;
export type Tone = keyof typeof TONES;

export const FAIR_FORMAT_TONES = { general: 'primary', engineer: 'teal' } as const;

export const SCREEN_PADDING = 20;
export const CONTENT_GAP = 12;
export const TAB_BAR_HEIGHT = 62;
