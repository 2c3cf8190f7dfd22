import { DARK_COLORS, GRADIENTS, LIGHT_COLORS, TONES } from '@/constants/colors';

/** WCAG 2.2 level AA, for text of any size. */
const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLOR_NAMES = ['text', 'textMuted', 'primary', 'success', 'warning', 'danger', 'info'];
const COLOR_PAIRS = [
  ...['background', 'sheet', 'surface'].flatMap((background) =>
    TEXT_COLOR_NAMES.map((foreground) => ({ foreground, background })),
  ),
  // A highlighted delivery line.
  ...['text', 'textMuted', 'danger'].map((foreground) => ({
    foreground,
    background: 'infoContainer',
  })),
  ...Object.values(TONES),
  { foreground: 'text', background: 'surfaceMuted' },
  { foreground: 'onPrimary', background: 'primary' },
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  { scheme: 'light', colors: LIGHT_COLORS, inverseColors: DARK_COLORS },
  { scheme: 'dark', colors: DARK_COLORS, inverseColors: LIGHT_COLORS },
])('the $scheme colour scheme', ({ colors, inverseColors }) => {
  test.each(COLOR_PAIRS)(
    'meets the contrast ratio for $foreground on $background',
    ({ foreground, background }) => {
      expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );

  test.each(Object.values(GRADIENTS).flat())(
    'meets the contrast ratio on the gradient stop %s',
    (stopColor) => {
      expect(calculateContrastRatio(colors.onGradient, stopColor)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );

  test("meets the contrast ratio for a toast's action", () => {
    expect(calculateContrastRatio(inverseColors.primary, colors.text)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
