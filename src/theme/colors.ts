export type ColorScheme = 'light' | 'dark';

const HERO_COLORS = {
  onHero: '#FFFFFF',
  onHeroSecondary: '#C9D0FF',
  heroInvested: '#AEB9FF',
  heroInterest: '#FFB83D',
  heroOverlay: 'rgba(255, 255, 255, 0.12)',
};

const LIGHT_COLORS = {
  ...HERO_COLORS,
  hero: '#1F2C8C',
  background: '#F5F6FB',
  card: '#FFFFFF',
  field: '#ECEEF7',
  outline: '#74788C',
  outlineVariant: '#DFE1EC',
  text: '#171A26',
  textSecondary: '#565B70',
  primary: '#3346C2',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0E3FF',
  onPrimaryContainer: '#0C1866',
  success: '#0B7350',
  successContainer: '#D5F3E4',
  warning: '#7A4A00',
  warningContainer: '#FFEBC8',
  error: '#B3261E',
  errorContainer: '#FCE4E1',
  accent: '#9C2B5B',
  accentContainer: '#FFDDE8',
  inverseSurface: '#2A2D3B',
  onInverseSurface: '#F1F1FA',
  inversePrimary: '#B9C3FF',
  scrim: 'rgba(15, 17, 25, 0.48)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...HERO_COLORS,
  hero: '#232F86',
  background: '#0F1119',
  card: '#1A1D29',
  field: '#232736',
  outline: '#8E92A8',
  outlineVariant: '#2C3042',
  text: '#E6E7F2',
  textSecondary: '#A9ADC2',
  primary: '#B9C3FF',
  onPrimary: '#0C1866',
  primaryContainer: '#2A3790',
  onPrimaryContainer: '#E0E3FF',
  success: '#6FDBAE',
  successContainer: '#0C3D2C',
  warning: '#FFCB73',
  warningContainer: '#46300A',
  error: '#FFB4AB',
  errorContainer: '#5C1712',
  accent: '#FFB0CB',
  accentContainer: '#5E1334',
  inverseSurface: '#E6E7F2',
  onInverseSurface: '#171A26',
  inversePrimary: '#3346C2',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** A tinted container and the colour of the text or icon on it. */
export const TONES = {
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  success: { container: 'successContainer', content: 'success' },
  warning: { container: 'warningContainer', content: 'warning' },
  error: { container: 'errorContainer', content: 'error' },
  accent: { container: 'accentContainer', content: 'accent' },
  neutral: { container: 'field', content: 'textSecondary' },
} as const satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
