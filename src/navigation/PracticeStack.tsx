import { Stack } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, type ReactNode } from 'react';
import { cancelQuestions } from '@/components/dialogs/ask';
import { hideToast } from '@/components/toasts';
import { PracticeShell } from './PracticeShell';
import { activeBarRoute, isBarRoute, stackFor } from './routes';

/** Either may name a client, so neither outlives the screens that raised it. */
function clearMessages(): void {
  cancelQuestions();
  hideToast();
}

/** One stack with the Agenda always at its foot, so that returning to it is instant. */
export function PracticeStack(): ReactNode {
  useEffect(() => clearMessages, []);
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: isBarRoute(route.name) ? 'none' : 'default',
        // From iOS 26 a swipe anywhere goes back, which would close a tab while a chart is scrubbed.
        gestureEnabled: !isBarRoute(route.name),
      })}
      layout={({ state, navigation, children }) => (
        <PracticeShell
          active={activeBarRoute(state.routes.map(({ name }) => name))}
          onOpen={(target) => {
            // A single action, so that an edited form can hold back all of it.
            const routes = stackFor(target, state.routes);
            navigation.dispatch(
              CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
            );
          }}
        >
          {children}
        </PracticeShell>
      )}
    />
  );
}
