import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import type { Lock } from '@/stores/lockStore';
import { useSession } from '@/stores/useSession';
import { BrandMark } from '../BrandMark';
import { WholeScreen } from '../sync/WholeScreen';
import { PressLockContext } from '../Touchable';
import { LockScreen } from './LockScreen';

/** The cover goes up on leaving, so that a return shows nothing before the lock has decided. */
function coverOf(lock: Lock | undefined): 'none' | 'away' | 'locked' {
  if (lock?.locked) return 'locked';
  return lock?.enabled && lock.leftAt !== null ? 'away' : 'none';
}

const neverChanges = (): (() => void) => () => undefined;

/** Hides all of the app while it is locked. Screens stay mounted, and keep what was typed. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const lock = useSession(({ account }) => account?.lock);
  const cover = useSyncExternalStore(lock?.subscribe ?? neverChanges, () =>
    coverOf(lock?.getState()),
  );
  const covered = cover !== 'none';
  const [wasOpen, setWasOpen] = useState(!covered);
  if (!covered && !wasOpen) setWasOpen(true);

  useEffect(() => {
    function follow(state: string): void {
      if (state === 'background') lock?.getState().leave();
      if (state === 'active') lock?.getState().comeBack();
    }
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => subscription.remove();
  }, [lock]);

  return (
    <>
      <View
        aria-hidden={covered}
        collapsable={false}
        style={[styles.app, covered && styles.hidden]}
      >
        <PressLockContext value={cover === 'locked'}>{wasOpen && children}</PressLockContext>
      </View>
      {covered && (
        <View role="main" style={StyleSheet.absoluteFill}>
          {cover === 'locked' ? (
            <LockScreen />
          ) : (
            <WholeScreen>
              <BrandMark size={120} />
            </WholeScreen>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
