import type { Changes } from '../rows/changes';
import { Draft } from '../rows/Draft';
import type { RowReader } from '../rows/reader';
import type { Business, Practitioner } from '../rows/tables';
import type { Refusal, Warning } from './refusals';
import { Refused } from './refuse';

/** Who acts, and when. The actor is null when the booking platform does. */
export interface Occasion<Actor = Practitioner> {
  business: Business;
  actor: Actor;
  /** When the command was made, which for a queued one is before it is received. */
  now: number;
  receivedAt: number;
  /** Unique to the command; rows without a natural id derive theirs from it. */
  seed: string;
}

/** A rule reads and writes `rows`, adds to `warnings`, and stops by calling `refuse`. */
export interface RuleContext<Actor = Practitioner> extends Occasion<Actor> {
  rows: Draft;
  warnings: Warning[];
}

export type AnyoneContext = RuleContext<Practitioner | null>;

export type Outcome = { ok: true; changes: Changes } | { ok: false; refusal: Refusal };

/** Runs a rule on a copy of the rows and says what it would change. */
export function decide<Actor>(
  base: RowReader,
  occasion: Occasion<Actor>,
  rule: (context: RuleContext<Actor>) => void,
): Outcome {
  const rows = new Draft(base);
  const warnings: Warning[] = [];
  try {
    rule({ ...occasion, rows, warnings });
  } catch (error) {
    if (error instanceof Refused) return { ok: false, refusal: error.refusal };
    throw error;
  }
  return { ok: true, changes: { ...rows.changes(), ...(warnings.length > 0 && { warnings }) } };
}
