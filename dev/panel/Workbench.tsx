import { useFonts } from 'expo-font';
import { useRef, type ReactNode } from 'react';
import { SWRConfig } from 'swr';
import { fontFiles } from '@/theme/fontFiles';
import { BookingPlatform } from './BookingPlatform';
import { Inbox } from './Inbox';
import { Logins } from './Logins';
import { PhoneSwitches } from './PhoneSwitches';
import './panel.css';

const polling = { refreshInterval: 2000, dedupingInterval: 0 };

/** The app runs in a frame, so that its window, modals and sheets have a phone's size. */
export function Workbench(): ReactNode {
  useFonts(fontFiles);
  const phone = useRef<HTMLIFrameElement>(null);
  const restartApp = (): void => phone.current?.contentWindow?.location.replace('/');

  return (
    <SWRConfig value={polling}>
      <main className="system workbench">
        <iframe ref={phone} title="Hourwell" src={location.pathname + location.search} />
        <aside className="panel">
          <div>
            <Logins restartApp={restartApp} />
            <PhoneSwitches restartApp={restartApp} />
          </div>
          <div>
            <BookingPlatform />
            <Inbox />
          </div>
        </aside>
      </main>
    </SWRConfig>
  );
}
