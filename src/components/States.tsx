import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { corner, space, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  text,
  action,
  tone = 'info',
}: EmptyStateProps): ReactNode {
  const tint = usePalette().tone[tone];
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: tint.fill }]}>
        <Icon name={icon} size={30} color={tint.text} />
      </View>
      <AppText role="heading" aria-level={2} kind="heading" centered>
        {title}
      </AppText>
      {text ? (
        <AppText tone="soft" centered style={styles.text}>
          {text}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const text = label ?? t('common.loading');
  return (
    <View accessible role="progressbar" aria-label={text} style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={palette.accent} />
      <AppText tone="soft" centered>
        {text}
      </AppText>
    </View>
  );
}

interface SetbackProps {
  title?: string;
  text?: string;
  onRetry: () => void;
}

export function FailedState({ title, text, onRetry }: SetbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="error"
      icon="warning-outline"
      title={title ?? t('common.failed.title')}
      text={text ?? t('common.failed.text')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function OfflineState({ title, text, onRetry }: SetbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="neutral"
      icon="cloud-offline-outline"
      title={title ?? t('common.offline.title')}
      text={text ?? t('common.offline.text')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: {
    width: 68,
    height: 68,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  text: { maxWidth: 320 },
  action: { marginTop: space.md },
});
