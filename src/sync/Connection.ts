import type { Refusal } from '@hourwell/core';
import { createStore } from 'zustand/vanilla';
import type { Backend, Reply } from '@/services/backend';

export interface ConnectionStatus {
  offline: boolean;
  /** The last try left changes unsent or unpulled, and another will follow. */
  retrying: boolean;
  /** Of a full load, from 0 to 1. */
  progress: number;
}

/** The server as one sign-in reaches it. Once closed, it sends nothing and hands on no reply. */
export class Connection {
  readonly status = createStore<ConnectionStatus>(() => ({
    offline: false,
    retrying: false,
    progress: 0,
  }));
  closed = false;

  constructor(
    readonly backend: Backend,
    readonly token: string,
    private readonly onSignInEnded: (refusal: Refusal) => void,
  ) {}

  async call<Body>(
    request: (backend: Backend, token: string) => Promise<Reply<Body>>,
  ): Promise<Reply<Body>> {
    const reply = this.closed ? null : await request(this.backend, this.token);
    if (!reply || this.closed) return { kind: 'unreachable' };
    if (reply.kind !== 'refused' || reply.status !== 401) return reply;
    this.closed = true;
    this.onSignInEnded(reply.refusal);
    return { kind: 'unreachable' };
  }
}
