import { PALETTES } from '@/lib/design/colors';
import { CATEGORIES } from '@/lib/expenses/categories';

const PAGE_TEXT_TOKENS = ['text', 'textSecondary', 'primary', 'warning', 'danger'];

const TEXT_TOKENS_BY_BACKGROUND = {
  background: PAGE_TEXT_TOKENS,
  surface: PAGE_TEXT_TOKENS,
  surfaceMuted: PAGE_TEXT_TOKENS,
  primaryBackground: PAGE_TEXT_TOKENS,
  warningBackground: ['warning'],
  dangerBackground: ['danger'],
  primary: ['onPrimary'],
  // A toast inverts the page's colors.
  text: ['background', 'primaryBackground'],
};

const TOKEN_PAIRS = Object.entries(TEXT_TOKENS_BY_BACKGROUND).flatMap(
  ([backgroundToken, textTokens]) => textTokens.map((textToken) => [textToken, backgroundToken]),
);

/** Returns the relative luminance of `hexColor`, as WCAG 2.2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#777777', 4.48],
])('getContrastRatio of %s on white is %d', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  test.each(TOKEN_PAIRS)('%s on %s reaches 4.5:1', (textToken, backgroundToken) => {
    const ratio = getContrastRatio(palette[textToken], palette[backgroundToken]);

    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(CATEGORIES))('the %s slice reaches 3:1', (_category, { color }) => {
    expect(getContrastRatio(color, palette.background)).toBeGreaterThanOrEqual(3);
  });
});
