import { asSeen } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../sheets/ReasonSheet';
import { useAct } from '../sync/useAct';
import type { StepSheetProps } from './stepSheetProps';
import { useSessionNames } from './useSessionNames';

export function DeclineSheet({ session, onClose }: StepSheetProps): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  return (
    <ReasonSheet
      title={t('tracking.decline.title')}
      subtitle={useSessionNames(session).who}
      common={t('tracking.decline.reasons', { returnObjects: true })}
      onConfirm={(reason) =>
        act(
          { type: 'decline', input: { ...asSeen(session), reason } },
          { done: t('tracking.decline.done') },
        )
      }
      onClose={onClose}
    />
  );
}
