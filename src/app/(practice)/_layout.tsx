import type { ReactNode } from 'react';
import { SystemNotifications } from '@/components/notifications/SystemNotifications';
import { SheetHost } from '@/components/sheets/SheetHost';
import { AccountGate } from '@/components/sync/AccountGate';
import { PracticeStack } from '@/navigation/PracticeStack';

/** Puts the Agenda under a screen that a link opens. */
export const unstable_settings = { anchor: 'index' };

export default function PracticeLayout(): ReactNode {
  return (
    <AccountGate>
      <SheetHost>
        <PracticeStack />
      </SheetHost>
      <SystemNotifications />
    </AccountGate>
  );
}
