/** How well the phone reaches the server. */
export interface Signal {
  connected: boolean;
  /** Added to every request. */
  delayMs: number;
  /** Requests arrive and are carried out, but nothing comes back. */
  losesReplies: boolean;
}

export const goodSignal: Signal = { connected: true, delayMs: 0, losesReplies: false };
