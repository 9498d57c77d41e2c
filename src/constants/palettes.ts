const light = {
  background: '#F3F5F7',
  surface: '#FFFFFF',
  fill: '#E7EBEF',
  border: '#DCE2E7',
  text: '#10171D',
  textMuted: '#4F5D69',
  accent: '#0A5FD1',
  accentSubtle: '#E3EDFC',
  onAccent: '#FFFFFF',
  success: '#146C43',
  successSubtle: '#DFF3E8',
  warning: '#855000',
  warningSubtle: '#FDF0D5',
  danger: '#B92424',
  dangerSubtle: '#FCE6E4',
  segmentThumb: '#FFFFFF',
  switchTrack: '#8794A0',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(12, 16, 20, 0.62)',
  shadow: 'rgba(12, 16, 20, 0.24)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#0C1014',
  surface: '#161C22',
  fill: '#222A32',
  border: '#28313A',
  text: '#E9EEF2',
  textMuted: '#9CAAB6',
  accent: '#6FABFF',
  accentSubtle: '#15294A',
  onAccent: '#06172E',
  success: '#5BCB96',
  successSubtle: '#112E22',
  warning: '#F5B544',
  warningSubtle: '#35280C',
  danger: '#FF8279',
  dangerSubtle: '#3B1816',
  segmentThumb: '#42505D',
  switchTrack: '#5C6975',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const palettes = { light, dark };

export type ColorScheme = keyof typeof palettes;

/** Foreground and background of a status. Success only confirms an action that has just completed. */
export const toneColors = {
  neutral: { foreground: 'textMuted', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;

export function getFloatingShadow(palette: Palette): string {
  return `0 6px 18px ${palette.shadow}`;
}
