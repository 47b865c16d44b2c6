import { palettes, tones } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'accentText', 'success', 'error'].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...Object.values(tones).map(({ color, surface }) => [color, surface]),
  ['onPrimary', 'primary'],
  ['surface', 'error'],
];

test.each(Object.keys(palettes))('all text of palette %s has a contrast of 4.5', (name) => {
  const colors = palettes[name];
  expect(
    TEXT_PAIRS.filter(([text, surface]) => getContrast(colors[text], colors[surface]) < 4.5),
  ).toEqual([]);
});
