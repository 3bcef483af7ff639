import { addDays, weeksOf } from '@hourwell/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LABEL_OVERHANG, getTimeAxisLabels } from './axisLabels';

const plot = { left: 40, right: 308, top: 10, bottom: 110 };

test.each([
  ['2026-12-01', '2026-12-31', ['1 Dec', '7 Dec', '14 Dec', '21 Dec', '28 Dec']],
  ['2026-10-01', '2026-12-31', ['1 Oct', '19 Oct', '9 Nov', '30 Nov', '21 Dec']],
  ['2026-09-15', '2027-02-10', ['Oct', 'Nov', 'Dec', '2027', 'Feb']],
  ['2026-01-01', '2026-12-31', ['2026', 'Mar', 'May', 'Jul', 'Sep', 'Nov']],
  ['2022-01-01', '2026-12-31', ['2022', '2023', '2024', '2025', '2026']],
])('%s to %s is labelled %j', (from, to, expectedTexts) => {
  const labels = getTimeAxisLabels(weeksOf({ from, to }, 1), plot, (text) => text.length * 7);
  expect(labels.map(({ text }) => text)).toEqual(expectedTexts);
});

test('labels never overlap or leave the chart', () => {
  const charts = fc.record({
    startOffset: fc.nat(365),
    dayCount: fc.oneof(fc.nat(150), fc.nat(1825)),
    right: fc.integer({ min: 220, max: 640 }),
    characterWidth: fc.integer({ min: 6, max: 9 }),
  });
  fc.assert(
    fc.property(charts, ({ startOffset, dayCount, right, characterWidth }) => {
      const from = addDays('2022-01-01', startOffset);
      const labels = getTimeAxisLabels(
        weeksOf({ from, to: addDays(from, dayCount) }, 1),
        { ...plot, right },
        (text) => text.length * characterWidth,
      );
      const edges = [
        plot.left - LABEL_OVERHANG,
        ...labels.flatMap(({ x, width }) => [x - width / 2, x + width / 2]),
        right + LABEL_OVERHANG,
      ];
      expect(labels).not.toEqual([]);
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
    }),
  );
});
