import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { i18n } from '@/i18n';
import { routeFiles } from '@/navigation/routeFiles';
import { ServicesContext, type Services } from '@/services/services';
import { StoresProvider } from '@/stores/StoresProvider';
import { PaletteContext, darkPalette, lightPalette } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';

interface AppRootProps {
  services: Services;
  /** Called once there is something to show, so that the splash screen can go. */
  onReady: () => void;
}

export function AppRoot({ services, onReady }: AppRootProps): ReactNode {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // The system's typeface is better than an app that never opens.
  const ready = fontsLoaded || fontError !== null;

  useEffect(() => {
    if (ready) onReady();
  }, [ready, onReady]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <PaletteContext value={palette}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
            <StatusBar style="auto" />
            <StoresProvider>{ready && <ExpoRoot context={routeFiles} />}</StoresProvider>
          </GestureHandlerRootView>
        </PaletteContext>
      </I18nextProvider>
    </ServicesContext>
  );
}
