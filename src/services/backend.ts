import type { Changes, Command, Refusal, SignInReply, SyncPage } from '@hourwell/core';

/** `unreachable` covers no reply, a time-out and a 5xx: the request may still have been saved. */
export type Reply<Body> =
  | { kind: 'ok'; body: Body }
  | { kind: 'refused'; status: number; refusal: Refusal }
  | { kind: 'unreachable' };

export type Query = Record<string, string | number | undefined>;

export interface LiveListener {
  onVersion(version: number): void;
  /** Called once, when the connection fails or ends by itself. */
  onClose(): void;
}

/** The server's routes, as the app uses them. */
export interface Backend {
  signIn(email: string, password: string): Promise<Reply<SignInReply>>;
  askForCode(email: string): Promise<Reply<unknown>>;
  setPassword(email: string, code: string, password: string): Promise<Reply<unknown>>;
  signOut(token: string): Promise<Reply<unknown>>;
  send(token: string, command: Command): Promise<Reply<Changes>>;
  pull(token: string, cursor: string | null): Promise<Reply<SyncPage>>;
  /** Any other GET under `/v1`: reports and older history. */
  read<Body>(token: string, path: string, query: Query): Promise<Reply<Body>>;
  /** Opens `/live` and returns the way to close it. */
  listen(token: string, listener: LiveListener): () => void;
}
