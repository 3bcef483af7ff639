import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface ClusterProps extends ViewProps {
  /** Pushes the first and last child to opposite ends. */
  spread?: boolean;
}

/** Sets things side by side, and wraps them when the screen is narrow or the text is large. */
export function Cluster({ spread, style, ...props }: ClusterProps): ReactNode {
  return <View style={[styles.cluster, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
});
