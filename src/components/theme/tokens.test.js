import { PALETTES } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const PAIRS = [
  ...['ink', 'muted', 'accent', 'gold', 'danger'].flatMap((text) =>
    ['paper', 'surface', 'tint', 'highlight'].map((ground) => [text, ground]),
  ),
  ['onAccent', 'accent'],
  ['onBinding', 'binding'],
  ['gilt', 'binding'],
];

test.each(Object.entries(PALETTES))('all %s text has a contrast of at least 4.5', (_scheme, colors) => {
  const faint = PAIRS.filter((pair) => {
    const [darker, lighter] = pair.map((name) => luminance(colors[name])).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05) < 4.5;
  });
  expect(faint).toEqual([]);
});
