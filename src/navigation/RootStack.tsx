import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useSignedIn } from '@/stores/useSession';
import { usePalette } from '@/theme';

export function RootStack(): ReactNode {
  const signedIn = useSignedIn();
  const { scheme, page } = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: page },
  };
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(practice)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
          <Stack.Screen name="set-password" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
