import { v5 } from 'uuid';

export type Id = string;

const NAMESPACE = '6f1c2f0e-5b0d-4a55-9c57-3a1e8d7b42c9';

/** The id of a row that follows from others, so that phone and server name it alike. */
export function derivedId(...naturalKey: (string | number)[]): Id {
  return v5(naturalKey.join('|'), NAMESPACE);
}
