import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChecklistItems } from '@/stores/useChecklist';
import { Strip } from '../Strip';

/** The way back to a checklist that was left unfinished. */
export function RebookLine(): ReactNode {
  const { t } = useTranslation();
  const count = useChecklistItems().filter(({ told }) => !told).length;
  if (count === 0) return null;
  return (
    <Strip
      tone="warning"
      icon="chatbubble-outline"
      text={t('checklist.stillToTell', { count })}
      onPress={() => router.push('/rebook')}
    />
  );
}
