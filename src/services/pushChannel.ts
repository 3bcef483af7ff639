import type { Day, Id, Instant, NotificationKind } from '@hourwell/core';

/** What the system shows. It never names a client. */
export interface PushPayload {
  /** Scheduling the same id again replaces the earlier one. */
  id: string;
  kind: NotificationKind;
  refId: Id | null;
  title: string;
  body: string;
  /** The appointment's start as the body gives it, so that Accept means that time and no other. */
  start?: Instant;
  /** The day that a summary is about. */
  day?: Day;
}

export interface PushMessage extends PushPayload {
  /** It arrived while the app was open, or the user tapped it or its Accept button. */
  event: 'arrived' | 'opened' | 'accepted';
}

export type PushPermission = 'granted' | 'denied';

export interface PushChannel {
  /** Asks for permission if it has not been asked, and starts delivery. */
  register(): Promise<PushPermission>;
  /** Never asks. */
  permission(): Promise<PushPermission>;
  /** Hands over at once a tap that nobody heard. Returns the way to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  scheduleLocal(at: number, payload: PushPayload): Promise<void>;
  /** Drops everything scheduled but these ids. */
  clearLocal(except?: readonly string[]): Promise<void>;
  /** Takes down all that the system is showing. */
  dismissAll(): Promise<void>;
}
