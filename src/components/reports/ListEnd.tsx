import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Notice } from '../Notice';
import { LoadingState } from '../States';

/** What lies past the last row on show. */
export type Remainder = 'none' | 'coming' | 'failed';

interface ListEndProps {
  remainder: Remainder;
  failure: string;
  onRetry: () => void;
}

export function ListEnd({ remainder, failure, onRetry }: ListEndProps): ReactNode {
  const { t } = useTranslation();
  if (remainder === 'none') return null;
  if (remainder === 'coming') return <LoadingState label={t('reports.rows.loadingMore')} />;
  return (
    <View style={styles.end}>
      <Notice
        tone="neutral"
        text={failure}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ end: { paddingTop: space.md } });
