import { expect, test } from 'vitest';
import { darkPalette, lightPalette } from './palette';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const level = parseInt(hex.slice(at, at + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair: string[]) {
  const levels = pair.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each([lightPalette, darkPalette])('$scheme text keeps 4.5:1 on its grounds', (palette) => {
  const inks = [palette.ink, palette.inkSoft, palette.inkFaint, palette.accent];
  const tints = [...Object.values(palette.status), ...Object.values(palette.tone)];
  const grounds = [palette.page, palette.card, palette.raised, palette.wash, palette.freeTime];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    ...tints.flatMap(({ text, fill }) => [fill, ...grounds].map((ground) => [text, ground])),
    [palette.onAccent, palette.accent],
    [palette.inkSoft, palette.blockedTime],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});

test.each([lightPalette, darkPalette])('the $scheme outline of a field keeps 3:1', (palette) => {
  expect(contrast([palette.outline, palette.card])).toBeGreaterThanOrEqual(3);
});
