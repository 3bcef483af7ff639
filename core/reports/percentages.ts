/** Whole percentages that add up to 100, by largest remainder. All are 0 if the counts are. */
export function percentagesOf(counts: readonly number[]): number[] {
  const total = counts.reduce((sum, count) => sum + count, 0);
  if (total === 0) return counts.map(() => 0);
  const floors = counts.map((count) => Math.floor((count * 100) / total));
  const roundedUp = counts
    .map((count, index) => ({ index, remainder: (count * 100) % total }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, 100 - floors.reduce((sum, floor) => sum + floor, 0))
    .map(({ index }) => index);
  return floors.map((floor, index) => (roundedUp.includes(index) ? floor + 1 : floor));
}

/** The change in whole percent, or null with nothing to compare. */
export function percentChange(value: number, before: number | undefined): number | null {
  if (!before) return null;
  const size = Math.round((Math.abs(value - before) * 100) / before);
  return value < before && size > 0 ? -size : size;
}

export interface Turnout {
  completed: number;
  noShow: number;
}

/** Completed out of completed and no-show, in whole percent. Only a clean record reads 100. */
export function attendanceRate({ completed, noShow }: Turnout): number | null {
  if (completed + noShow === 0) return null;
  return Math.min(Math.round((completed * 100) / (completed + noShow)), noShow > 0 ? 99 : 100);
}
