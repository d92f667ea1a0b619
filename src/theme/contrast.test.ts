import { FEATURED_GRADIENTS, PALETTES } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;
const ACCENTS = ['primary', 'teal', 'success', 'warning', 'danger'];
const GROUNDS = ['background', 'surface', 'field'];

const TEXT_PAIRS = [
  ...['foreground', 'secondary', ...ACCENTS].flatMap((text) =>
    GROUNDS.map((ground) => [text, ground]),
  ),
  ...ACCENTS.flatMap((accent) => [
    [accent, `${accent}-tint`],
    ['foreground', `${accent}-tint`],
    ['secondary', `${accent}-tint`],
    ['on-accent', accent],
  ]),
  ['white', 'tab-bar'],
  ['tab-inactive', 'tab-bar'],
  ['white', 'counter'],
  ['white', 'viewfinder'],
];

// The formulas are WCAG 2's.
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])('every text pair of the %s theme reaches 4.5:1', (scheme) => {
  const colors = PALETTES[scheme];

  const failingPairs = TEXT_PAIRS.filter(
    ([text, ground]) => getContrastRatio(colors[text], colors[ground]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});

test.each(Object.values(FEATURED_GRADIENTS).flatMap(({ start, end }) => [start, end]))(
  'white text on the featured colour %s reaches 4.5:1',
  (color) => {
    expect(getContrastRatio('#FFFFFF', color)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
