const lightColors = {
  primary: '#007B8E',
  onPrimary: '#FFFFFF',
  primaryTint: '#E8F6F8',
  linkText: '#00697A',
  header: '#007B8E',
  headerInset: '#00697A',
  onHeader: '#FFFFFF',
  background: '#F5F7FA',
  card: '#FFFFFF',
  fillBackground: '#EEF1F4',
  text: '#2C3E50',
  textMuted: '#5B6B78',
  border: '#E2E8F0',
  inputBorder: '#7C8B97',
  success: '#17714A',
  successTint: '#E3F5EC',
  warning: '#8A5A00',
  warningTint: '#FFF3D6',
  error: '#C62828',
  errorTint: '#FDECEC',
  beauty: '#A8326B',
  beautyTint: '#FCE9F1',
  sports: '#A34A0B',
  sportsTint: '#FFEEDD',
  badge: '#C62828',
  onBadge: '#FFFFFF',
  toast: '#2C3E50',
  onToast: '#FFFFFF',
  toastAction: '#66D9E8',
  toastSuccess: '#6FD6A3',
  toastWarning: '#F2C661',
  toastError: '#FF8A8A',
  scrim: '#00000088',
  photoBackdrop: '#000000',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  primary: '#66D9E8',
  onPrimary: '#06272C',
  primaryTint: '#173F47',
  linkText: '#66D9E8',
  header: '#0B4A55',
  headerInset: '#093D46',
  background: '#161C24',
  card: '#272D36',
  fillBackground: '#333B46',
  text: '#F1F5F7',
  textMuted: '#A3B1B8',
  border: '#3A424D',
  success: '#6FD6A3',
  successTint: '#173528',
  warning: '#F2C661',
  warningTint: '#3A2F12',
  error: '#FF8A8A',
  errorTint: '#3D1E1E',
  beauty: '#F59BC3',
  beautyTint: '#3B1F2C',
  sports: '#FFB277',
  sportsTint: '#3C2815',
};

const shadows = {
  card: '0 2px 6px rgba(16, 32, 48, 0.08)',
  overlay: '0 6px 16px rgba(0, 0, 0, 0.25)',
};

export const lightTheme = {isDark: false, colors: lightColors, shadows};
export const darkTheme = {isDark: true, colors: darkColors, shadows};

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];

/** Foreground and background pairs for pills, tiles and notices. */
export const tones = {
  primary: {foreground: 'linkText', background: 'primaryTint'},
  neutral: {foreground: 'textMuted', background: 'fillBackground'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  error: {foreground: 'error', background: 'errorTint'},
  beauty: {foreground: 'beauty', background: 'beautyTint'},
  sports: {foreground: 'sports', background: 'sportsTint'},
} as const;

export type Tone = keyof typeof tones;

export const typography = {
  title: {fontSize: 24, lineHeight: 32, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 26, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 24, fontWeight: '400'},
  secondary: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
} as const;

export const radius = {
  timeButton: 10,
  control: 12,
  card: 16,
  sheet: 26,
  pill: 999,
};

export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 220;
