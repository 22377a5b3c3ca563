export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 8, section: 12, card: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  metadata: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  scientific: { fontFamily: fonts.italic, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

/** For content drawn over photos, which looks the same in both themes. */
export const overlayColors = {
  text: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  faintText: 'rgba(255, 255, 255, 0.35)',
  alert: '#D32F2F',
  denseScrim: 'rgba(0, 0, 0, 0.8)',
  lightScrim: 'rgba(0, 0, 0, 0.25)',
  backdrop: '#000000',
  selection: '#FFD54F',
} as const;

export const brandGradient = ['#2E7D32', '#1B5E20'] as const;

export const softShadow = '0 2px 8px rgba(0, 0, 0, 0.1)';

export type Tone = 'neutral' | 'healthy' | 'warning' | 'critical' | 'water' | 'sun';

interface ToneColors {
  accent: string;
  tint: string;
  /** Has a contrast of at least 4.5 on `tint`. */
  text: string;
}

const lightColors = {
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  primaryTint: '#E8F5E9',
  background: '#F7F9FC',
  card: '#FFFFFF',
  text: '#333333',
  textSecondary: '#666666',
  border: '#E1E4E8',
  error: '#D32F2F',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    neutral: { accent: '#9E9E9E', tint: '#EEF1F5', text: '#4A4F57' },
    healthy: { accent: '#4CAF50', tint: '#E8F5E9', text: '#1B5E20' },
    warning: { accent: '#FFC107', tint: '#FFF8E1', text: '#6D4C00' },
    critical: { accent: '#F44336', tint: '#FFEBEE', text: '#B71C1C' },
    water: { accent: '#2196F3', tint: '#E3F2FD', text: '#0D47A1' },
    sun: { accent: '#FFD54F', tint: '#FFF8E1', text: '#6D4C00' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    primary: '#4CAF50',
    onPrimary: '#0B1F0C',
    primaryTint: '#1F2E1F',
    background: '#121212',
    card: '#1E1E1E',
    text: '#FFFFFF',
    textSecondary: '#A0A0A0',
    border: '#333333',
    error: '#EF5350',
  },
  tones: {
    neutral: { accent: '#757575', tint: '#2A2A2A', text: '#D0D0D0' },
    healthy: { accent: '#4CAF50', tint: '#1F2E1F', text: '#A5D6A7' },
    warning: { accent: '#FFC107', tint: '#332A15', text: '#FFE082' },
    critical: { accent: '#F44336', tint: '#2D1A1A', text: '#EF9A9A' },
    water: { accent: '#2196F3', tint: '#14263A', text: '#90CAF9' },
    sun: { accent: '#FFD54F', tint: '#332A15', text: '#FFE082' },
  },
};
