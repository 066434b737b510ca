import { type TextStyle, useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#F3F5F7',
  surface: '#FFFFFF',
  border: '#DCE1E6',
  inputBorder: '#7B8794',
  text: '#14202E',
  textMuted: '#525F6C',
  primary: '#14365C',
  onPrimary: '#FFFFFF',
  accent: '#FFB81C',
  onAccent: '#14202E',
  success: '#12633D',
  successBackground: '#E0F3E8',
  warning: '#7A4B00',
  warningBackground: '#FFF0CC',
  danger: '#AE2219',
  dangerBackground: '#FCE8E6',
  info: '#1B4F8F',
  infoBackground: '#E3EDFA',
  switchTrack: '#14365C',
  switchThumb: '#FFFFFF',
};

type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0E141B',
  surface: '#18212B',
  border: '#2B3743',
  inputBorder: '#748292',
  text: '#EEF2F6',
  textMuted: '#A5B1BE',
  primary: '#A3C8F7',
  onPrimary: '#0E141B',
  accent: '#FFB81C',
  onAccent: '#14202E',
  success: '#7FD9A8',
  successBackground: '#12301F',
  warning: '#FFD27A',
  warningBackground: '#382A08',
  danger: '#FFA9A2',
  dangerBackground: '#3F1613',
  info: '#A3C8F7',
  infoBackground: '#152B46',
  switchTrack: '#3F82D6',
  switchThumb: '#FFFFFF',
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'background' },
  info: { foreground: 'info', background: 'infoBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
};

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type Spacing = 0 | 4 | 8 | 12 | 16 | 20 | 24 | 32;

export const SCREEN_PADDING = 16;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 48;
