import type { Id, NotificationKind } from '@hourwell/core';

/** What the system shows. It never names a client. */
export interface PushPayload {
  /** Scheduling the same id again replaces the earlier one. */
  id: string;
  kind: NotificationKind;
  refId: Id | null;
  title: string;
  body: string;
}

export interface PushMessage extends PushPayload {
  /** It arrived while the app was open, or the user tapped it or its Accept button. */
  event: 'arrived' | 'opened' | 'accepted';
}

export type PushPermission = 'granted' | 'denied';

export interface PushChannel {
  /** Asks for permission if it has not been asked, and starts delivery. */
  register(): Promise<PushPermission>;
  /** Returns the way to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  scheduleLocal(at: number, payload: PushPayload): Promise<void>;
  /** Drops everything scheduled, so that it can be rebuilt from fresh figures. */
  clearLocal(): Promise<void>;
}
