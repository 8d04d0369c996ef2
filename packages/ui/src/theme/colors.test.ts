import { type ColorName, palettes, TONE_COLORS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const getChannel = (offset: number) => {
    const value = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorPairs: { foreground: ColorName; background: ColorName }[] = [
  { foreground: 'textPrimary', background: 'background' },
  { foreground: 'textPrimary', background: 'surface' },
  { foreground: 'textPrimary', background: 'controlTrack' },
  { foreground: 'textSecondary', background: 'background' },
  { foreground: 'textSecondary', background: 'surface' },
  { foreground: 'textSecondary', background: 'accentSurface' },
  { foreground: 'textPlaceholder', background: 'surface' },
  { foreground: 'accent', background: 'background' },
  { foreground: 'accent', background: 'surface' },
  { foreground: 'danger', background: 'background' },
  { foreground: 'danger', background: 'surface' },
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onAccent', background: 'danger' },
  ...Object.values(TONE_COLORS),
];

describe.each(Object.entries(palettes))('%s palette', (_colorScheme, colors) => {
  it.each(colorPairs)(
    'meets WCAG AA for $foreground on $background',
    ({ foreground, background }) => {
      const contrastRatio = getContrastRatio(colors[foreground], colors[background]);

      expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
