import { darkTheme, lightTheme } from './theme';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const colorPairs = [lightTheme, darkTheme].flatMap(({ colors, tones }) => [
  ...[colors.text, colors.textSecondary, colors.primary, colors.error].flatMap((text) => [
    [text, colors.card],
    [text, colors.background],
  ]),
  ...Object.values(tones).map(({ text, tint }) => [text, tint]),
  [colors.onPrimary, colors.primary],
]);

it.each(colorPairs)('gives %s on %s a contrast of at least 4.5', (text, background) => {
  const luminances = [getLuminance(text) + 0.05, getLuminance(background) + 0.05];

  expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
});
