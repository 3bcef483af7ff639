import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Hides what lies under a sheet or dialog from screen readers. */
export function Covered({
  covered,
  children,
}: {
  covered: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View aria-hidden={covered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
