import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState, FailedState } from '@/components/States';
import { paletteStyles } from '@/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.screen}>
      <FailedState
        title={t('shell.crash.title')}
        text={t('shell.crash.text')}
        onRetry={() => void retry()}
      />
    </ScrollView>
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.screen}>
      <EmptyState
        icon="compass-outline"
        title={t('shell.notFound.title')}
        text={t('shell.notFound.text')}
        action={{ label: t('shell.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </ScrollView>
  );
}

const useStyles = paletteStyles((palette) => ({
  screen: { flexGrow: 1, backgroundColor: palette.page },
}));
