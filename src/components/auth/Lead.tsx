import type { ReactNode } from 'react';
import { space } from '@/theme';
import { AppText } from '../AppText';

/** The sentence between a page's title and its form. */
export function Lead({ text }: { text: string }): ReactNode {
  return (
    <AppText tone="soft" style={{ marginTop: -space.sm, marginBottom: space.md }}>
      {text}
    </AppText>
  );
}
