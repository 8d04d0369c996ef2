const lightColors = {
  background: '#FFF8F6',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F0EE',
  border: '#F1E8E4',
  controlBorder: '#DAD2CE',
  controlTrack: '#D6CFCB',
  controlThumb: '#FFFFFF',
  textPrimary: '#111827',
  textSecondary: '#636A77',
  textPlaceholder: '#707684',
  brand: '#FF5A5F',
  // Darker than `brand`, on which white text has a contrast ratio of only 3.05:1.
  accent: '#D2303A',
  onAccent: '#FFFFFF',
  accentSurface: '#FFF1F0',
  success: '#047857',
  successSurface: '#D1FAE5',
  warning: '#B45309',
  warningSurface: '#FEF3C7',
  danger: '#B91C1C',
  dangerSurface: '#FEE2E2',
  info: '#075985',
  infoSurface: '#E0F2FE',
  backdrop: 'rgba(11, 23, 39, 0.6)',
};

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0B1727',
  surface: '#142235',
  surfaceMuted: '#1E2D42',
  border: '#243244',
  controlBorder: '#3D4D63',
  controlTrack: '#3D4D63',
  controlThumb: '#FFFFFF',
  textPrimary: '#F3F4F6',
  textSecondary: '#B0B8C4',
  textPlaceholder: '#808C9E',
  brand: '#FF6F60',
  accent: '#FF6F60',
  onAccent: '#0B1727',
  accentSurface: '#3A2230',
  success: '#34D399',
  successSurface: '#10332F',
  warning: '#FBBF24',
  warningSurface: '#35291F',
  danger: '#F87171',
  dangerSurface: '#3A202B',
  info: '#7DD3FC',
  infoSurface: '#12304A',
  backdrop: 'rgba(2, 6, 14, 0.7)',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Colours for content drawn over video or images. They are the same in both colour schemes. */
export const mediaColors = {
  foreground: '#FFFFFF',
  background: '#000000',
  scrim: 'rgba(0, 0, 0, 0.62)',
  live: '#FF5A5F',
  accept: '#059669',
  decline: '#DC2626',
} as const;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  info: { foreground: 'info', background: 'infoSurface' },
};
