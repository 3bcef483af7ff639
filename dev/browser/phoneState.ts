import type { BiometricResult, BiometricSupport } from '@/services/device';
import type { PushPayload, PushPermission } from '@/services/pushChannel';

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
  handovers: [],
  signInAs: null,
};
