/** Colours of content that looks the same in both colour schemes: gradients, camera and QR codes. */
const FIXED_COLORS = {
  onGradient: '#FFFFFF',
  onGradientFaint: 'rgba(255, 255, 255, 0.2)',
  cameraBackground: '#1C1815',
  cameraControl: 'rgba(70, 64, 60, 0.8)',
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
  chartAccent: '#FF9B6B',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F6F2EE',
  sheet: '#F6F2EE',
  surface: '#FFFFFF',
  surfaceMuted: '#EDE4DB',
  border: '#E6DDD4',
  text: '#33291F',
  textMuted: '#6B5E54',
  primary: '#B54708',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFECE3',
  success: '#17703F',
  successContainer: '#DFF3E7',
  warning: '#855200',
  warningContainer: '#FFF0D1',
  danger: '#B82828',
  dangerContainer: '#FDE4E2',
  info: '#2A5BB0',
  infoContainer: '#E2ECFC',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#121212',
  sheet: '#181516',
  surface: '#211C1D',
  surfaceMuted: '#2F2829',
  border: '#383031',
  text: '#FFF8F3',
  textMuted: '#B8ABA3',
  primary: '#FFA726',
  onPrimary: '#2A1600',
  primaryContainer: '#3D2A12',
  success: '#6FD79E',
  successContainer: '#16301F',
  warning: '#FFC861',
  warningContainer: '#3A2C0E',
  danger: '#FF8F8A',
  dangerContainer: '#3F1C1B',
  info: '#93B8FF',
  infoContainer: '#1A2842',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
} satisfies Record<string, ColorPair>;
export type Tone = keyof typeof TONES;

export const GRADIENTS = {
  brand: ['#C4540A', '#A03C08'],
  success: ['#1E8556', '#11594A'],
  neutral: ['#5E4A3E', '#33291F'],
} as const;
export type GradientName = keyof typeof GRADIENTS;

export const CARD_SHADOW = '0 8px 20px rgba(51, 41, 31, 0.14)';
