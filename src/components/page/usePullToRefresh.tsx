import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/theme';
import { TOP_BAR_HEIGHT } from './TopBar';

export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
      }}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.card}
      progressViewOffset={TOP_BAR_HEIGHT}
    />
  );
}
