import { foldText, isSamePhone, type Client, type Id } from '@hourwell/core';
import Fuse from 'fuse.js';
import { looksLikePhone, phoneKeyOf, phoneMatcher, type PhoneKey } from './phoneSearch';

/** The share of a typed name's letters that may be wrong. */
const TYPO_SHARE = 0.3;
const SHORTEST_MISTYPED = Math.ceil(1 / TYPO_SHARE);
const MOST_GUESSES = 10;

interface Entry {
  client: Client;
  /** Folded, with a space before every word. */
  name: string;
  phone: PhoneKey;
}

/** Clients from A to Z, folded once so that a keystroke only compares. */
export type ClientIndex = readonly Entry[];

// A changed row is a new object, so an entry can never be out of date.
const entries = new WeakMap<Client, Entry>();

function searchable(text: string): string {
  return foldText(text.replace(/[-.,]/g, ' ')).replace(/'/g, '');
}

function entryOf(client: Client): Entry {
  let entry = entries.get(client);
  if (!entry) {
    entry = { client, name: ` ${searchable(client.name)}`, phone: phoneKeyOf(client.phone) };
    entries.set(client, entry);
  }
  return entry;
}

export function indexClients(clients: readonly Client[]): ClientIndex {
  return clients.map(entryOf).sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));
}

/** Those whose name holds every typed word, starts of words first, or whose number holds the digits. */
export function findClients(index: ClientIndex, query: string): Client[] {
  const words = searchable(query).split(' ');
  const wordStarts = words.map((word) => ` ${word}`);
  const hasNumber = looksLikePhone(query) ? phoneMatcher(query) : undefined;
  const best: Client[] = [];
  const others: Client[] = [];
  for (const { client, name, phone } of index) {
    const inName = (part: string): boolean => name.includes(part);
    if (words.every(inName)) (wordStarts.every(inName) ? best : others).push(client);
    else if (hasNumber?.(phone)) others.push(client);
  }
  return best.concat(others);
}

export function mayBeMistyped(query: string): boolean {
  return !looksLikePhone(query) && searchable(query).length >= SHORTEST_MISTYPED;
}

/** Names that are a slip or two from the query. Numbers are never guessed at. */
export function guessClients(index: ClientIndex, query: string): Client[] {
  if (!mayBeMistyped(query)) return [];
  const typed = searchable(query);
  // Fuse is slow. Of n + 1 pieces, n slips leave one whole, so only names with a piece go to it.
  const count = Math.floor(typed.length * TYPO_SHARE) + 1;
  const cut = (piece: number): number => Math.floor((piece * typed.length) / count);
  const pieces = Array.from({ length: count }, (_, piece) =>
    typed.slice(cut(piece), cut(piece + 1)),
  );
  const candidates = index.filter(({ name }) => pieces.some((piece) => name.includes(piece)));
  return new Fuse(candidates, { keys: ['name'], threshold: TYPO_SHARE, ignoreLocation: true })
    .search(typed, { limit: MOST_GUESSES })
    .map(({ item }) => item.client);
}

/** Another client who has this number already. */
export function clientWithPhone(
  clients: readonly Client[],
  phone: string,
  exceptId?: Id,
): Client | undefined {
  const typed = phoneKeyOf(phone).bare;
  if (!typed) return undefined;
  return clients.find((client) => {
    const saved = entryOf(client).phone.bare;
    const endsAlike = saved.endsWith(typed) || typed.endsWith(saved);
    return endsAlike && client.id !== exceptId && isSamePhone(saved, typed);
  });
}
