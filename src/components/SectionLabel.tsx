import type { ReactNode } from 'react';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Cluster } from './Cluster';

interface SectionLabelProps {
  title: string;
  /** A figure or a button at the far end. */
  trailing?: ReactNode;
  /** Leaves out the room above, as at the top of a card. */
  flush?: boolean;
}

export function SectionLabel({ title, trailing, flush }: SectionLabelProps): ReactNode {
  return (
    <Cluster spread style={!flush && { paddingTop: space.md }}>
      <AppText role="heading" aria-level={2} kind="overline" tone="faint">
        {title}
      </AppText>
      {trailing}
    </Cluster>
  );
}
