import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { AppRoot } from '@/AppRoot';
import type { Services } from '@/services/services';
import { hideFromAppSwitcher } from './appSwitcher';
import { removeSharedFiles } from './documents';

export function PhoneApp({ services }: { services: Services }): ReactNode {
  useEffect(() => {
    void hideFromAppSwitcher();
    removeSharedFiles();
  }, []);

  return <AppRoot services={services} onReady={hideSplashScreen} />;
}
