import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from '@/components/dialogs/confirmDiscard';
import { goBack } from './useWayBack';

/**
 * Asks before an edited form is left, by whatever way. Returns the way to leave unasked once it
 * is saved, which goes back unless it is given somewhere else to go.
 */
export function useLeaveGuard(edited: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(edited, ({ data: { action } }) => {
    if (saved.current) navigation.dispatch(action);
    else void confirmDiscard().then((discard) => discard && navigation.dispatch(action));
  });

  return (navigate) => {
    saved.current = true;
    (navigate ?? goBack)();
  };
}
