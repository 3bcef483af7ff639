import type { Changes } from './changes';

/** The answer of `GET /sync`. */
export interface SyncPage extends Changes {
  /** Opaque. Send it back to get what comes next. */
  cursor: string;
  more: boolean;
  /**
   * This page starts a full load: no cursor was sent, or the cursor's epoch has ended. The phone
   * replaces its rows with the load once it has the last page. Its queue stays.
   */
  reset: boolean;
  /** During a full load, how much of it has been sent, from 0 to 1. */
  progress?: number;
  /** The business's counter up to which the caller has everything, once `more` is false. */
  version: number;
  /** The caller's command keys whose changes are in this page, or in this full load. */
  applied: string[];
}

/** The first and only message that a phone sends on `/live`. */
export interface LiveHello {
  token: string;
}

/** Sent on `/live` after the hello and after each write that the phone should pull. */
export interface LiveMessage {
  version: number;
}

/** The close code with which `/live` says that the sign-in is not valid. */
export const LIVE_NOT_SIGNED_IN = 4401;
