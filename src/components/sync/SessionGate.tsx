import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/stores/useSession';
import { BrandMark } from '../BrandMark';
import { FailedState } from '../States';
import { WholeScreen } from './WholeScreen';

/** Holds the routes back until it is known whether someone is signed in. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const phase = useSession((session) => session.phase);
  const restore = useSession((session) => session.restore);
  if (phase === 'signedIn' || phase === 'signedOut') return children;
  return (
    <WholeScreen>
      {phase === 'starting' ? (
        <BrandMark size={120} />
      ) : (
        <FailedState
          title={t('sync.storage.title')}
          text={t('sync.storage.text')}
          onRetry={() => void restore()}
        />
      )}
    </WholeScreen>
  );
}
