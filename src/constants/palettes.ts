export interface Palette {
  canvas: string;
  card: string;
  inset: string;
  cardBorder: string;
  fieldBorder: string;
  text: string;
  secondary: string;
  accent: string;
  accentFill: string;
  accentGradient: readonly [string, string];
  onAccent: string;
  success: string;
  warning: string;
  error: string;
  /** Opaque backgrounds for text and icons in the color of the same name. */
  tints: Record<Tone, string>;
  backdrop: string;
  cardShadow: string;
  accentGlow: string;
}

export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'secondary';

export const lightPalette: Palette = {
  canvas: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  cardBorder: '#E2E8F0',
  fieldBorder: '#8491A3',
  text: '#1A202C',
  secondary: '#5B6778',
  accent: '#0E7482',
  accentFill: '#46B7C6',
  accentGradient: ['#46B7C6', '#46B7C6'],
  onAccent: '#0D0D0D',
  success: '#047857',
  warning: '#92400E',
  error: '#B91C1C',
  tints: {
    accent: '#EAF7F9',
    success: '#E7F8F2',
    warning: '#FEF5E7',
    error: '#FDECEC',
    secondary: '#F3F4F6',
  },
  backdrop: '#0D0D0D80',
  cardShadow: '0 1px 3px #0000000D',
  accentGlow: '0 6px 20px #46B7C659',
};

export const darkPalette: Palette = {
  canvas: '#0D0D0D',
  card: '#191919',
  inset: '#242424',
  cardBorder: '#303030',
  fieldBorder: '#6B6B6B',
  text: '#FAFAFA',
  secondary: '#A6A6A6',
  accent: '#46B7C6',
  accentFill: '#46B7C6',
  accentGradient: ['#46B7C6', '#3D97C5'],
  onAccent: '#0D0D0D',
  success: '#10B981',
  warning: '#F59E0B',
  error: '#F87171',
  tints: {
    accent: '#203133',
    success: '#183129',
    warning: '#3A2D17',
    error: '#3A2626',
    secondary: '#242424',
  },
  backdrop: '#000000B3',
  cardShadow: '0 1px 3px #00000066',
  accentGlow: '0 6px 24px #46B7C64D',
};
