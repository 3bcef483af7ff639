import type { Appointment } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Step } from '@/appointments/steps';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { stepIcons } from './stepIcons';

interface StepMenuProps {
  session: Appointment;
  steps: readonly Step[];
  onChoose: (step: Step) => void;
}

/** Steps as the rows of a sheet. Where only an invoice stands in the way of Reopen, it says so. */
export function StepMenu({ session, steps, onChoose }: StepMenuProps): ReactNode {
  const { t } = useTranslation();
  const heldByInvoice = session.invoiceId !== null;
  return (
    <RowGroup bare>
      {(heldByInvoice ? [...steps, 'reopen' as const] : steps).map((step) => {
        const held = heldByInvoice && step === 'reopen';
        return (
          <ListRow
            key={step}
            icon={stepIcons[step]}
            title={t(`tracking.steps.${step}`)}
            detail={held ? t('tracking.voidFirst') : undefined}
            disabled={held}
            danger={step === 'cancel' || step === 'decline'}
            chevron={false}
            onPress={() => onChoose(step)}
          />
        );
      })}
    </RowGroup>
  );
}
