import { dayTheme, nightTheme, type ColorName } from '../../src/theme';

const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'fill'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'fill'],
  ['primaryText', 'background'],
  ['primaryText', 'fill'],
  ['onPrimary', 'primary'],
  ['onInk', 'ink'],
  ['onInkSecondary', 'ink'],
  ['onInkSecondary', 'inkRaised'],
  ['onContrast', 'contrast'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([dayTheme, nightTheme])('the $scheme theme', ({ colors, tones }) => {
  it.each(TEXT_ON_BACKGROUND)('meets WCAG AA for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(tones))('meets WCAG AA for the %s tone', (_name, { text, fill }) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
  });
});
