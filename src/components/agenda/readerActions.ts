import type { AccessibilityProps } from 'react-native';
import type { Action } from '../Button';

/** Offers a screen reader, in its menu of actions, what others do with a gesture. */
export function readerActions(
  actions: readonly Action[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    // iOS reads out an action's name, and Android its label.
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
