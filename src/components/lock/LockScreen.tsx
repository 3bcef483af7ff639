import { useEffect, useEffectEvent, useRef, useState, useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppState,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { useAndroidBack } from '@/lib/useAndroidBack';
import { useAppState } from '@/lib/useAppState';
import { FACE_TRIES } from '@/stores/lockStore';
import { useAccount } from '@/stores/useAccount';
import { useRow } from '@/stores/useRows';
import { useSession } from '@/stores/useSession';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { BrandMark } from '../BrandMark';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { WholeScreen } from '../sync/WholeScreen';
import { UnlockForm } from './UnlockForm';
import { useLock } from './useLock';

/** Sign-in as someone with face recognition sees it. */
export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const signedInAs = useSession((session) => session.email);
  const email = useRow('practitioners', useAccount().id)?.email ?? signedInAs;
  const endSignIn = useSession((session) => session.endSignIn);
  const triesLeft = useLock((lock) => lock.triesLeft);
  const tryFace = useLock((lock) => lock.tryFace);
  const [checking, startCheck] = useTransition();
  const [typing, setTyping] = useState(false);
  if (triesLeft === 0 && !typing) setTyping(true);

  // Only once, since closing the system's prompt also counts as a return to the front.
  const prompted = useRef(false);
  function promptOnce(): void {
    if (prompted.current || AppState.currentState !== 'active') return;
    prompted.current = true;
    startCheck(tryFace);
  }
  const onShown = useEffectEvent(promptOnce);
  useEffect(() => {
    Keyboard.dismiss();
    onShown();
  }, []);
  useAppState('active', promptOnce);
  useAndroidBack(() => BackHandler.exitApp());

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <WholeScreen>
        <BrandMark />
        <AppText role="heading" kind="display" centered>
          {t('shell.appName')}
        </AppText>
        <AppText tone="soft" centered style={styles.lead}>
          {t('lock.lead', { email })}
        </AppText>
        <View style={styles.ways}>
          {triesLeft === 0 && <Notice tone="warning" text={t('lock.fellBack')} />}
          {triesLeft > 0 && triesLeft < FACE_TRIES && (
            <Notice tone="warning" text={t('lock.failed', { count: triesLeft })} />
          )}
          {typing && <UnlockForm email={email} />}
          {triesLeft > 0 && (
            <Button
              kind={typing ? 'secondary' : 'primary'}
              icon="scan-outline"
              label={t('lock.useFace')}
              busy={checking}
              onPress={() => startCheck(tryFace)}
              style={styles.face}
            />
          )}
          {typing ? (
            <Button kind="quiet" label={t('lock.leave')} onPress={() => void endSignIn()} />
          ) : (
            <Button kind="quiet" label={t('lock.usePassword')} onPress={() => setTyping(true)} />
          )}
        </View>
      </WholeScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lead: { maxWidth: '100%' },
  ways: { width: '100%', maxWidth: 400, gap: space.md, marginTop: space.xl },
  face: { paddingHorizontal: space.md },
});
