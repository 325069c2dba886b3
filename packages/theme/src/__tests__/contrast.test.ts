import { colors, sleevePalettes } from '..';

/** WCAG's contrast ratio. */
function contrast(first: string, second: string) {
  const [darker, lighter] = [first, second].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function luminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it.each(['text', 'secondary', 'accent', 'warm', 'danger'])(
  'keeps %s readable on the lightest surface',
  (ink) => {
    expect(contrast(colors[ink], colors.raised)).toBeGreaterThanOrEqual(4.5);
  },
);

it('keeps an avatar’s initial readable on every ground', () => {
  const ratios = sleevePalettes.map(({ ground }) => contrast(colors.text, ground));
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
