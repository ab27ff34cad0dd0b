import { expect, test } from 'vitest';

import { darkTheme, lightTheme, type ColorName } from './theme';

/** WCAG 2's relative luminance. */
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string) {
  const [darker, lighter] = [a, b].map(luminance).sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_ON: [ColorName, ColorName[]][] = [
  ['ink', ['ground', 'surface', 'sunken', 'tint', 'warningTint', 'dangerTint', 'successTint']],
  ['muted', ['ground', 'surface', 'sunken', 'tint', 'mapRegion']],
  ['brand', ['ground', 'surface', 'tint', 'warningTint', 'dangerTint']],
  ['warning', ['ground', 'surface', 'warningTint']],
  ['danger', ['ground', 'surface', 'dangerTint']],
  ['success', ['ground', 'surface', 'successTint']],
  ['onBrand', ['brand']],
];

test.each([lightTheme, darkTheme])('text keeps a contrast of 4.5 (dark: $dark)', ({ colors, modes }) => {
  const pairs = [
    ...TEXT_ON.flatMap(([text, grounds]) => grounds.map((ground) => [colors[text], colors[ground]])),
    ...Object.values(modes).map((mode) => [colors.onMode, mode]),
  ];
  expect(pairs.filter(([text, ground]) => contrast(text, ground) < 4.5)).toEqual([]);
});
