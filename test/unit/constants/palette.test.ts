import { PALETTES } from '@/constants/palette';

/** WCAG 2.2 level AA, for text of normal size. */
const MIN_CONTRAST_RATIO = 4.5;

/** The channels of `#RRGGBB` or `#RRGGBBAA`, each from 0 to 1. */
function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map((hexByte) => parseInt(hexByte, 16) / 255);
}

/** The color of translucent `layers` over an opaque `base`, bottom layer first. */
function compositeColors(base, ...layers) {
  let channels = parseColor(base);
  for (const layer of layers.map(parseColor)) {
    const alpha = layer[3];
    channels = channels.map((channel, index) => layer[index] * alpha + channel * (1 - alpha));
  }
  return channels;
}

function getRelativeLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrastRatio gives the known 4.54 for #767676 on white', () => {
  expect(getContrastRatio(parseColor('#767676'), parseColor('#FFFFFF'))).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  function expectReadable(role, background) {
    const ratio = getContrastRatio(parseColor(palette[role]), background);
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  }

  describe.each(['gradientStart', 'gradientEnd'])('on an input inside a card at %s', (stop) => {
    test.each(['text', 'secondaryText', 'done', 'error'])('%s holds 4.5:1', (role) => {
      expectReadable(role, compositeColors(palette[stop], palette.card, palette.input));
    });
  });

  test('inverseText holds 4.5:1 on a filled button', () => {
    expectReadable('inverseText', parseColor(palette.text));
  });
});
