import { darkColors, lightColors, tones } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceMuted'];
const TONE_BACKGROUNDS = Object.values(tones).map(tone => tone.background);

const createPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );

const TEXT_PAIRS = [
  ...createPairs(
    ['textPrimary', 'textSecondary'],
    [...SURFACES, ...TONE_BACKGROUNDS, 'progressTrack'],
  ),
  ...createPairs(['textPlaceholder'], SURFACES),
  ...createPairs(['onHeader', 'onHeaderMuted'], ['headerStart', 'headerEnd']),
  ...Object.values(tones).flatMap(({ foreground, background }) =>
    createPairs([foreground], [background, ...SURFACES]),
  ),
  ['onPrimary', 'primary'],
  ['onScan', 'scan'],
  ['onDangerFill', 'dangerFill'],
  ['onPlate', 'plate'],
];

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
const getLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/[0-9A-F]{2}/g)
    .map(hexChannel => parseInt(hexChannel, 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test('both themes define the same colour names', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s theme has a contrast of at least 4.5', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) =>
      getContrastRatio(colors[foreground], colors[background]) <
      MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
