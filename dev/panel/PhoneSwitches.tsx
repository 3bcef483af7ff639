import type { NotificationKind } from '@hourwell/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { localPushChannel } from '../browser/localPushChannel';
import type { Handover } from '../browser/phoneState';
import { clock, phoneStore } from '../browser/phoneStore';
import { goodSignal, type Signal } from '../browser/signal';
import { callRunner } from './calls';
import { Choice } from './fields';

const signals = {
  good: goodSignal,
  slow: { ...goodSignal, delayMs: 2000 },
  lossy: { ...goodSignal, losesReplies: true },
  none: { ...goodSignal, connected: false },
} satisfies Record<string, Signal>;

const testMessages: [NotificationKind, string][] = [
  ['request', 'Request'],
  ['appointmentChange', 'Appointment change'],
  ['eventRegistration', 'Event registration'],
  ['courseReminder', 'Course reminder'],
];

function showTestMessage(kind: NotificationKind, title: string): Promise<void> {
  const body = 'A test message. Nothing on the server has changed.';
  return localPushChannel.scheduleLocal(clock(), {
    id: crypto.randomUUID(),
    kind,
    refId: null,
    title,
    body,
  });
}

function describe(handover: Handover): string {
  switch (handover.kind) {
    case 'call':
      return `call ${handover.number}`;
    case 'message':
      return `message ${handover.number} ${handover.text ?? ''}`;
    case 'settings':
      return 'open its settings';
    case 'faceCheck':
      return 'check a face';
    default:
      return `share ${handover.fileName}`;
  }
}

export function PhoneSwitches({ restartApp }: { restartApp: () => void }): ReactNode {
  const phone = useStore(phoneStore);
  const [signal, setSignal] = useState<keyof typeof signals>(phone.connected ? 'good' : 'none');
  const handover = phone.handovers.at(-1);

  useEffect(() => {
    void callRunner<Signal>('PUT /signal', signals[signal]).then(({ connected }) =>
      phoneStore.setState({ connected }),
    );
  }, [signal]);

  return (
    <section>
      <h2>Phone</h2>
      <div className="fields">
        <Choice
          label="Signal"
          value={signal}
          options={{ good: 'Good', slow: 'Slow', lossy: 'Replies get lost', none: 'None' }}
          onChange={(chosen) => setSignal(chosen)}
        />
        <Choice
          label="Notifications"
          value={phone.pushPermission}
          options={{ granted: 'Allowed', denied: 'Denied' }}
          onChange={(pushPermission) => phoneStore.setState({ pushPermission })}
        />
        <Choice
          label="Face recognition"
          value={phone.biometricSupport}
          options={{
            available: 'Available',
            notEnrolled: 'Not set up',
            denied: 'Denied',
            noHardware: 'No sensor',
          }}
          onChange={(biometricSupport) => phoneStore.setState({ biometricSupport })}
        />
        <Choice
          label="A face check"
          value={phone.biometricResult}
          options={{
            passed: 'Passes',
            failed: 'Fails',
            cancelled: 'Is cancelled',
            usePassword: 'Is locked out',
          }}
          onChange={(biometricResult) => phoneStore.setState({ biometricResult })}
        />
      </div>
      <h3>Show a test notification</h3>
      <div className="action">
        {testMessages.map(([kind, title]) => (
          <button key={kind} onClick={() => showTestMessage(kind, title)}>
            {title}
          </button>
        ))}
      </div>
      <div className="row">
        <p>
          {handover
            ? `The app asked the phone to ${describe(handover)}`
            : 'Calls and messages show here.'}
        </p>
        <button onClick={restartApp}>Restart the app</button>
      </div>
    </section>
  );
}
