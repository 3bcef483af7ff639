import type { ReactNode } from 'react';
import { DialogHost } from '@/components/dialogs/DialogHost';
import { LockGate } from '@/components/lock/LockGate';
import { SessionGate } from '@/components/sync/SessionGate';
import { RootStack } from '@/navigation/RootStack';

export { CrashScreen as ErrorBoundary } from '@/navigation/DeadEnds';

export default function RootLayout(): ReactNode {
  return (
    <SessionGate>
      <LockGate>
        <DialogHost>
          <RootStack />
        </DialogHost>
      </LockGate>
    </SessionGate>
  );
}
