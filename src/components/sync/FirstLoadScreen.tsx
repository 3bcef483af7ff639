import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/stores/useAccount';
import { corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { useSignOut } from '../auth/useSignOut';
import { BrandMark } from '../BrandMark';
import { Button } from '../Button';
import { FailedState, OfflineState } from '../States';
import { useSyncNow } from './useSyncNow';
import { WholeScreen } from './WholeScreen';

export function FirstLoadScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { offline, retrying, progress } = useStore(useAccount().connection.status);
  const [syncing, syncNow] = useSyncNow();
  const signOut = useSignOut();
  const percent = Math.round(progress * 100);

  if (retrying && !syncing) {
    return (
      <WholeScreen>
        {offline ? (
          <OfflineState text={t('sync.firstLoad.offlineText')} onRetry={syncNow} />
        ) : (
          <FailedState title={t('sync.firstLoad.failedTitle')} onRetry={syncNow} />
        )}
        <Button kind="quiet" label={t('auth.signOut.confirm')} onPress={signOut} />
      </WholeScreen>
    );
  }
  return (
    <WholeScreen>
      <BrandMark />
      <AppText role="heading" kind="heading" centered style={styles.title}>
        {t('sync.firstLoad.title')}
      </AppText>
      <AppText tone="soft" centered style={styles.text}>
        {t('sync.firstLoad.text')}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={t('sync.firstLoad.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </WholeScreen>
  );
}

const useStyles = paletteStyles((palette) => ({
  title: { marginTop: space.lg },
  text: { maxWidth: 280 },
  track: {
    width: 220,
    height: 6,
    marginTop: space.lg,
    borderRadius: corner.pill,
    backgroundColor: palette.line,
  },
  done: {
    minWidth: space.md,
    height: '100%',
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
  },
}));
