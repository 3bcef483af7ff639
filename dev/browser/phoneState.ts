import type { BiometricResult, BiometricSupport } from '@/services/device';
import type { PushMessage, PushPayload, PushPermission } from '@/services/pushChannel';

export const PHONE_STATE_KEY = 'phone';

/** Something that the app handed over to the system. */
export type Handover =
  | { kind: 'call'; number: string }
  | { kind: 'message'; number: string; text?: string }
  | { kind: 'settings' }
  | { kind: 'faceCheck' }
  | { kind: 'pdf' | 'csv'; fileName: string; content: string };

/** The phone around the app, as the panel and the tests set and read it. */
export interface PhoneState {
  /** How far the phone's clock is ahead of this computer's, in milliseconds. */
  clockShift: number;
  connected: boolean;
  biometricSupport: BiometricSupport;
  biometricResult: BiometricResult;
  pushPermission: PushPermission;
  scheduled: { at: number; payload: PushPayload }[];
  /** The latest notifications that the system has shown, oldest first. */
  delivered: PushPayload[];
  /** A tap on one of them while the app was not listening, as when it starts the app. */
  missedTap: PushMessage | null;
  handovers: Handover[];
  /** A login to use once, before the app next starts. */
  signInAs: { email: string; password: string } | null;
}

export const newPhone: PhoneState = {
  clockShift: 0,
  connected: true,
  biometricSupport: 'available',
  biometricResult: 'passed',
  pushPermission: 'granted',
  scheduled: [],
  delivered: [],
  missedTap: null,
  handovers: [],
  signInAs: null,
};
