import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useRows } from '@/stores/useRows';
import { useDesk, useSelection } from '@/stores/useSelection';
import { needsRail } from './barLayout';
import { MainBar } from './MainBar';
import { AGENDA, type BarRoute } from './routes';

interface PracticeShellProps {
  active: BarRoute;
  onOpen: (route: BarRoute) => void;
  children: ReactNode;
}

/** What surrounds every signed-in screen: the bar, and the line about the connection. */
export function PracticeShell({ active, onOpen, children }: PracticeShellProps): ReactNode {
  const rail = needsRail(useWindowDimensions());
  const insets = useSafeAreaInsets();
  const showToday = useSelection((selection) => selection.showToday);
  const { practitioner } = useDesk();
  const requestsWaiting = useRows(
    (rows) =>
      rows
        .where('appointments', 'practitionerId', practitioner.id)
        .filter(({ status }) => status === 'pending').length,
  );

  function open(route: BarRoute): void {
    if (route === AGENDA) showToday();
    onOpen(route);
  }

  return (
    <View style={[styles.fill, rail && styles.besideRail]}>
      <View style={styles.fill}>
        {/* The bar takes up the inset on its side, so the screens must not add it again. */}
        <SafeAreaInsetsContext value={rail ? { ...insets, left: 0 } : { ...insets, bottom: 0 }}>
          <View role="main" style={styles.fill}>
            {children}
          </View>
        </SafeAreaInsetsContext>
        <SyncBanner />
      </View>
      <MainBar active={active} rail={rail} requestsWaiting={requestsWaiting} onOpen={open} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  besideRail: { flexDirection: 'row-reverse' },
});
