import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { troubleWith } from '@/appointments/steps';
import { TimeSheet } from '../booking/TimeSheet';
import type { StepSheetProps } from './stepSheetProps';
import { useAcceptAt } from './useAcceptAt';
import { useSituation } from './useSituation';

export function OtherTimeSheet({ session, onClose }: StepSheetProps): ReactNode {
  const { t } = useTranslation();
  const acceptAt = useAcceptAt(session);
  return (
    <TimeSheet
      session={session}
      title={t('tracking.steps.otherTime')}
      confirmLabel={t('tracking.steps.accept')}
      refusal={useSituation((situation) => troubleWith(situation, session))}
      onPick={(start) => {
        if (acceptAt(start)) onClose();
      }}
      onClose={onClose}
    />
  );
}
