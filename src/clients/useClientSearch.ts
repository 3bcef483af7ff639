import type { Client, ClientStatus, Id } from '@hourwell/core';
import { useEffect, useMemo, useState } from 'react';
import { useMe, useRows } from '@/stores/useRows';
import {
  clientWithPhone,
  findClients,
  guessClients,
  indexClients,
  mayBeMistyped,
} from './clientSearch';

const TYPING_PAUSE_MS = 200;

export interface ClientSearch {
  /** From A to Z for an empty query, and otherwise the best first. */
  clients: Client[];
  /** Nothing matched as typed, so these are the closest names. */
  approximate: boolean;
  /** The search for close names waits for a pause in the typing. */
  searching: boolean;
  /** How many clients there are, of any status. */
  total: number;
}

function useClients(): Client[] {
  const { businessId } = useMe();
  return useRows((rows) => rows.where('clients', 'businessId', businessId));
}

export function useClientSearch(query: string, status: ClientStatus | 'all'): ClientSearch {
  const all = useClients();
  const index = useMemo(
    () => indexClients(all.filter((client) => status === 'all' || client.status === status)),
    [all, status],
  );
  const found = useMemo(() => findClients(index, query), [index, query]);
  const needsGuess = found.length === 0 && mayBeMistyped(query);

  const [pausedAt, setPausedAt] = useState('');
  useEffect(() => {
    if (!needsGuess) return undefined;
    const timer = setTimeout(() => setPausedAt(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [needsGuess, query]);

  const approximate = needsGuess && pausedAt === query;
  const clients = useMemo(
    () => (approximate ? guessClients(index, query) : found),
    [approximate, found, index, query],
  );
  return { clients, approximate, searching: needsGuess && !approximate, total: all.length };
}

export function useClientWithPhone(phone: string, exceptId?: Id): Client | undefined {
  return clientWithPhone(useClients(), phone, exceptId);
}
