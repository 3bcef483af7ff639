const FIRST_MS = 1000;
export const LONGEST_BACK_OFF_MS = 30_000;

/** Doubles with each failure. The spread keeps a clinic's phones from all returning at once. */
export function backOff(failures: number): number {
  const ceiling = Math.min(FIRST_MS * 2 ** (failures - 1), LONGEST_BACK_OFF_MS);
  return ceiling * (0.5 + Math.random() / 2);
}
