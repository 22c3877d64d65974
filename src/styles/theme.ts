export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radii = { verse: 12, control: 16, card: 20, hero: 24, kids: 28, full: 999 } as const;
export const MIN_TOUCH_SIZE = 48;

export type Gradient = readonly [string, string, ...string[]];

const sharedColors = {
  decorativeSecondary: '#D4AF37',
  hairline: '#C9A04A',
  glow: '#FF9F2E',
  onGradient: '#33140C',
  onHero: '#FFF3DC',
  onHeroAccent: '#F6CF72',
  scrim: '#1D0D0C',
};

const lightColors = {
  ...sharedColors,
  background: '#FEF6DA',
  surface: '#FFFBF5',
  surfaceMuted: '#F7EBC4',
  surfaceAccent: '#FFE8D1',
  border: '#EBDBB6',
  borderStrong: '#9C7F55',
  textPrimary: '#4A2C2A',
  textSecondary: '#755836',
  textAccent: '#B83000',
  textGold: '#7D5A00',
  accent: '#CA3500',
  onAccent: '#FFFFFF',
  success: '#2B6B3F',
  successSurface: '#E4F0D5',
  warning: '#8E1B2E',
  warningSurface: '#FBDDD7',
  decorativePrimary: '#FF6B00',
  skyline: '#9A2F1B',
  toast: '#33140C',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...sharedColors,
  background: '#17121F',
  surface: '#241C2E',
  surfaceMuted: '#2F2539',
  surfaceAccent: '#402A2C',
  border: '#3D3149',
  borderStrong: '#85748F',
  textPrimary: '#F5E8D3',
  textSecondary: '#BFAE9E',
  textAccent: '#FFB068',
  textGold: '#E6C667',
  accent: '#F29A4B',
  onAccent: '#2A1308',
  success: '#96D2A0',
  successSurface: '#1F3329',
  warning: '#FFA9A3',
  warningSurface: '#47202B',
  decorativePrimary: '#FF8A33',
  skyline: '#17121F',
  toast: '#4A3A52',
};

const lightGradients = {
  primary: ['#E76A4A', '#FFA241'],
  maroon: ['#5E1420', '#8A2420'],
  indigo: ['#1C163A', '#4A2A58'],
  teal: ['#0E3440', '#16605F'],
  skyMorning: ['#FFEBBE', '#FFD08A', '#FFA241', '#E76A4A'],
  skyAfternoon: ['#FFE6C4', '#FFC896', '#F99A62', '#E76A4A'],
  skyNight: ['#0F0C22', '#211A44', '#4A2A58', '#94485A'],
} as const;

/** Stop positions of the three sky gradients. */
export const SKY_STOPS = [0, 0.45, 0.8, 1] as const;

export type GradientName = keyof typeof lightGradients;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  gradients: Record<GradientName, Gradient>;
  /** Values for the `boxShadow` style. The dark themes rely on borders. */
  shadows: Partial<Record<'card' | 'raised' | 'bar', string>>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  gradients: lightGradients,
  shadows: {
    card: '0 2px 8px rgba(139, 69, 19, 0.06)',
    raised: '0 8px 20px rgba(107, 42, 16, 0.14)',
    bar: '0 -4px 12px rgba(107, 42, 16, 0.05)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  gradients: { ...lightGradients, maroon: ['#46121F', '#6A1F24'] },
  shadows: {},
};

export const havanTheme: Theme = {
  ...darkTheme,
  colors: {
    ...darkColors,
    background: '#2A0B10',
    surface: '#3D1418',
    surfaceMuted: '#481A1B',
    surfaceAccent: '#55231B',
    border: '#5C2A27',
    borderStrong: '#A67A68',
    textSecondary: '#D9BBA5',
  },
};
