import type { Appointment } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stepsFor, type Step } from '@/appointments/steps';
import { spoken } from '@/lib/phrases';
import { useJustChanged } from '@/lib/useJustChanged';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { FeeRecord } from './FeeRecord';
import { stepIcons } from './stepIcons';
import type { TakeStep } from './useSessionFlow';
import { useSituation } from './useSituation';

interface StepButtonsProps {
  session: Appointment;
  take: TakeStep;
  /** In a list, the buttons are smaller and a screen reader says whose they are. */
  listedAs?: string;
}

/** A session's next step, and the likely alternatives to it. */
export function StepButtons({ session, take, listedAs }: StepButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { main, beside } = useSituation((situation) => stepsFor(situation, session));
  // The next step takes the place of the last, and a double tap must not take both.
  const justChanged = useJustChanged(main);
  const compact = listedAs !== undefined;
  const inOneLine = compact && beside.length < 2 && !beside.includes('invoiceAll');

  const button = (step: Step, grow: boolean): ReactNode => (
    <Button
      key={step === main ? 'main' : step}
      kind={step === main ? 'primary' : 'secondary'}
      icon={step === main && !compact ? stepIcons[step] : undefined}
      label={t(`tracking.steps.${step}`)}
      spokenLabel={spoken(t(`tracking.steps.${step}`), listedAs)}
      compact={compact}
      grow={grow}
      disabled={justChanged}
      onPress={() => take(step, session)}
    />
  );

  return (
    <>
      {main === 'billNoShow' && <FeeRecord session={session} />}
      {(inOneLine || beside.length > 0) && (
        <Cluster>
          {(inOneLine ? [...beside, main] : beside).map((step) => button(step, true))}
        </Cluster>
      )}
      {!inOneLine && button(main, false)}
    </>
  );
}
