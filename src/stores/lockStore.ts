import { MINUTE_MS, refusal, type Id } from '@hourwell/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '@/i18n';
import type { Reply } from '@/services/backend';
import type { BiometricResult, KeyValueStore } from '@/services/device';
import type { Services } from '@/services/services';

export const LOCKS_AFTER_MINUTES = 5;
export const FACE_TRIES = 3;

/** Face recognition on this phone. It covers the screens, and the account syncs on beneath it. */
export interface Lock {
  enabled: boolean;
  locked: boolean;
  /** When the app went to the background, while it is there. */
  leftAt: number | null;
  /** At 0, only the password unlocks. */
  triesLeft: number;
  /** Only a face that passes turns it on. Both reject if the choice cannot be stored. */
  turnOn(): Promise<BiometricResult>;
  turnOff(): Promise<void>;
  leave(): void;
  comeBack(): void;
  tryFace(): Promise<void>;
  tryPassword(email: string, password: string): Promise<Reply<unknown>>;
  /** Ends once the user may act, which is at once unless the app is locked or is about to be. */
  whenOpen(): Promise<void>;
}

function keyOf(accountId: Id): string {
  return `faceRecognition.${accountId}`;
}

export async function openLock(
  { preferences, biometrics, backend, clock }: Services,
  accountId: Id,
  { gavePassword }: { gavePassword: boolean },
): Promise<StoreApi<Lock>> {
  const enabled = (await preferences.get(keyOf(accountId))) !== null;

  async function checkFace(prompt: string): Promise<BiometricResult> {
    if ((await biometrics.support()) !== 'available') return 'usePassword';
    return biometrics.check({
      prompt,
      cancel: t('common.cancel'),
      usePassword: t('lock.usePassword'),
    });
  }

  return createStore<Lock>((set, get, store) => {
    const unlock = (): void => set({ locked: false, triesLeft: FACE_TRIES });

    function lockIfDue(): void {
      // A clock that was set back is no way around it.
      const away = Math.abs(clock() - (get().leftAt ?? clock()));
      if (get().enabled && away >= LOCKS_AFTER_MINUTES * MINUTE_MS) set({ locked: true });
    }

    return {
      enabled,
      locked: enabled && !gavePassword,
      leftAt: null,
      triesLeft: FACE_TRIES,
      async turnOn() {
        const result = await checkFace(t('lock.turnOn'));
        if (result !== 'passed') return result;
        await preferences.set(keyOf(accountId), 'on');
        set({ enabled: true });
        return result;
      },
      async turnOff() {
        await forgetLock(preferences, accountId);
        set({ enabled: false });
      },
      leave: () => set({ leftAt: get().leftAt ?? clock() }),
      comeBack() {
        lockIfDue();
        set({ leftAt: null });
      },
      async tryFace() {
        if (get().triesLeft === 0) return;
        const result = await checkFace(t('lock.prompt')).catch(() => 'usePassword');
        if (result === 'passed') unlock();
        if (result === 'failed') set({ triesLeft: Math.max(get().triesLeft - 1, 0) });
        if (result === 'usePassword') set({ triesLeft: 0 });
      },
      async tryPassword(email, password) {
        const reply = await backend.signIn(email, password);
        // Only the server knows the password, so without signal a face is the one way in.
        if (reply.kind === 'unreachable') set({ triesLeft: FACE_TRIES });
        if (reply.kind !== 'ok') return reply;
        // The open sign-in goes on, and with it every screen and all that was typed there.
        void backend.signOut(reply.body.token);
        if (reply.body.practitioner.id !== accountId) {
          return { kind: 'refused', status: 401, refusal: refusal('accountUnknown') };
        }
        unlock();
        return reply;
      },
      async whenOpen() {
        // A tap on a notification can be heard before the return to the foreground is.
        lockIfDue();
        if (!get().locked) return;
        await new Promise<void>((resolve) => {
          const stop = store.subscribe(({ locked }) => {
            if (locked) return;
            stop();
            resolve();
          });
        });
      },
    };
  });
}

export function forgetLock(preferences: KeyValueStore, accountId: Id): Promise<void> {
  return preferences.remove(keyOf(accountId));
}
