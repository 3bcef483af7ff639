import { derivedId, type Id } from '../ids';

/** The tables whose rows a business names by keys of its own. */
export type KeyedTable = 'branches' | 'services' | 'practitioners';

/** People type these keys, so letter case does not tell two apart. */
export function foldKey(key: string): string {
  return key.toLowerCase();
}

export function businessIdOf(key: string): Id {
  return derivedId('business', foldKey(key));
}

export function setupIdOf(businessId: Id, table: KeyedTable, key: string): Id {
  return derivedId(businessId, table, foldKey(key));
}
