import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChecklistItems } from '@/stores/useChecklist';
import { Strip } from '../Strip';

/** The way back to a checklist that was left unfinished. */
export function RebookLine(): ReactNode {
  const { t } = useTranslation();
  const untoldItems = useChecklistItems().filter(({ told }) => !told);
  const clientCount = new Set(untoldItems.map(({ client }) => client.id)).size;
  if (clientCount === 0) return null;
  return (
    <Strip
      tone="warning"
      icon="chatbubble-outline"
      text={t('checklist.stillToTell', { count: clientCount })}
      onPress={() => router.push('/rebook')}
    />
  );
}
