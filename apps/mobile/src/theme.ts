import { useColorScheme, type TextStyle } from 'react-native';

export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';

const dayColors = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  fill: '#F4F4F4',
  text: '#111111',
  textSecondary: '#5F6673',
  border: '#E5E7EB',
  handle: '#9CA3AF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  primary: '#D62828',
  onPrimary: '#FFFFFF',
  /** `primary` for text, where it needs more contrast at night. */
  primaryText: '#C81E1E',
  accent: '#FF6A00',
  /** Dark cards, capsules and banners, in both themes. */
  ink: '#111111',
  inkRaised: '#333338',
  onInk: '#FFFFFF',
  onInkSecondary: '#B9BDC6',
  /** The selected segment and the highest-contrast button. */
  contrast: '#111111',
  onContrast: '#FFFFFF',
  floating: '#FFFFFF',
};

export type ColorName = keyof typeof dayColors;

export interface Theme {
  scheme: 'day' | 'night';
  colors: Record<ColorName, string>;
  tones: Record<Tone, { fill: string; text: string }>;
}

export const dayTheme: Theme = {
  scheme: 'day',
  colors: dayColors,
  tones: {
    success: { fill: '#DCFCE7', text: '#166534' },
    warning: { fill: '#FEF3C7', text: '#92400E' },
    danger: { fill: '#FEE2E2', text: '#B91C1C' },
    info: { fill: '#DBEAFE', text: '#1E40AF' },
    neutral: { fill: '#F4F4F4', text: '#5F6673' },
  },
};

export const nightTheme: Theme = {
  scheme: 'night',
  colors: {
    ...dayColors,
    background: '#0A0A0A',
    surface: '#141414',
    fill: '#232326',
    text: '#F5F5F5',
    textSecondary: '#A1A7B3',
    border: '#2C2C30',
    handle: '#6B7280',
    scrim: 'rgba(0, 0, 0, 0.7)',
    primaryText: '#FF7A7A',
    ink: '#26262B',
    inkRaised: '#3A3A41',
    contrast: '#F5F5F5',
    onContrast: '#111111',
    floating: '#2C2C30',
  },
  tones: {
    success: { fill: '#12301C', text: '#86EFAC' },
    warning: { fill: '#3A2A0A', text: '#FCD34D' },
    danger: { fill: '#3B1414', text: '#FCA5A5' },
    info: { fill: '#14254A', text: '#A9C7FF' },
    neutral: { fill: '#232326', text: '#A1A7B3' },
  },
};

/** Status dots on `ink`. */
export const indicatorColors: Record<Tone, string> = {
  success: '#22C55E',
  warning: '#F59E0B',
  danger: '#EF4444',
  info: '#60A5FA',
  neutral: '#9CA3AF',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radii = { md: 12, lg: 16, xl: 20, pill: 999 } as const;
export const sizes = { minimumControl: 44, control: 56, maxContentWidth: 560 } as const;
export const shadows = { floating: '0 4px 14px rgba(0, 0, 0, 0.18)' } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

function defineNumerals(fontSize: number): TextStyle {
  return {
    fontFamily: fonts.bold,
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    letterSpacing: -fontSize * 0.025,
    fontVariant: ['tabular-nums'],
  };
}

export const typography = {
  largeTitle: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  instruction: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14, letterSpacing: 0.8 },
  countdown: defineNumerals(56),
  readoutLarge: defineNumerals(44),
  readoutMedium: defineNumerals(32),
  readout: defineNumerals(24),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? nightTheme : dayTheme;
}
