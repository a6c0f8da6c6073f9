import { darkTheme, lightTheme } from '../../src/theme/index';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const BODY_INKS = ['text', 'quiet', 'primary', 'danger', 'warning'];
const INKS_ON = {
  sheet: BODY_INKS,
  card: BODY_INKS,
  header: ['onHeader'],
  track: ['onHeader'],
  thumb: ['onThumb'],
  primary: ['onPrimary'],
  accent: ['onAccent'],
  toast: ['onToast', 'toastAction'],
};

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('all %s text keeps a contrast of 4.5', (_name, { colors, tones }) => {
  const pairs = [
    ...Object.entries(INKS_ON).flatMap(([ground, inks]) => inks.map((ink) => [colors[ink], colors[ground]])),
    ...Object.values(tones).map(({ ink, fill }) => [ink, fill]),
  ];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});
