import { useEffect } from 'react';
import { useServices } from '@/services/services';

/** Has a screen reader say the text when it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (text) screenReader.announceText(text);
  }, [text, screenReader]);
}
