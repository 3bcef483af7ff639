type Part = string | false | null | undefined;

/** Joins the parts that are there with a dot: "Couples therapy · Riverside". */
export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are there with the pauses that a screen reader needs. */
export function spoken(...parts: Part[]): string {
  return parts.filter(Boolean).join(', ');
}

/** The first letters of the first and last word. */
export function initialsOf(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}
