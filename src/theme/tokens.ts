export const colors = {
  primary: '#0D4C92',
  primaryTint: '#EBF4FF',
  accent: '#2563EB',
  accentTint: '#DBEAFE',
  page: '#F8FAFC',
  card: '#FFFFFF',
  muted: '#F1F5F9',
  divider: '#E2E8F0',
  border: '#CBD5E1',
  /** The outline of an input control: 3:1 against `card` and `page`. */
  controlBorder: '#7C8BA1',
  text: '#1E293B',
  textSecondary: '#475569',
  textPlaceholder: '#64748B',
  textDisabled: '#94A3B8',
  inverse: '#FFFFFF',
  success: '#14532D',
  successTint: '#DCFCE7',
  danger: '#7F1D1D',
  dangerTint: '#FEE2E2',
  warning: '#78350F',
  warningTint: '#FEF3C7',
  badge: '#991B1B',
  star: '#F59E0B',
  live: '#86EFAC',
  washTeal: '#CDEFEA',
  washBlue: '#BFDBFE',
  scrim: 'rgba(15, 23, 42, 0.55)',
  heroHighlight: 'rgba(255, 255, 255, 0.07)',
  heroShade: 'rgba(8, 30, 74, 0.35)',
  heroTrack: 'rgba(255, 255, 255, 0.3)',
  sidebarHighlight: 'rgba(255, 255, 255, 0.14)',
  transparent: 'transparent',
} as const;

export const gradients = {
  hero: [colors.primary, colors.accent],
  elderHero: [colors.primary, '#1E40AF'],
  activeTab: ['#0EA5E9', '#0369A1'],
} as const;

export interface ColorPair {
  foreground: string;
  background: string;
}

/** Foreground and background pairs, each with a contrast of at least 7:1. */
export const tones = {
  primary: { foreground: colors.primary, background: colors.primaryTint },
  success: { foreground: colors.success, background: colors.successTint },
  danger: { foreground: colors.danger, background: colors.dangerTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  neutral: { foreground: colors.text, background: colors.muted },
  teal: { foreground: '#134E4A', background: '#CCFBF1' },
  orange: { foreground: '#7C2D12', background: '#FFEDD5' },
  violet: { foreground: '#4C1D95', background: '#EDE9FE' },
  solid: { foreground: colors.inverse, background: colors.primary },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  field: 12,
  button: 14,
  card: 16,
  tile: 20,
  hero: 24,
  round: 999,
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.06)' },
  hero: { boxShadow: '0 8px 18px rgba(13, 76, 146, 0.24)' },
  floating: { boxShadow: '0 6px 20px rgba(15, 23, 42, 0.14)' },
  footer: { boxShadow: '0 -2px 10px rgba(15, 23, 42, 0.07)' },
} as const;

export const PRESSED_OPACITY = 0.7;
