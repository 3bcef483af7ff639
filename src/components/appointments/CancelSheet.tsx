import { asSeen, cancelSchema, noticeGiven } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeRecord } from '@/appointments/sessionWording';
import { reopening } from '@/appointments/stepIntents';
import { formatRoughly } from '@/lib/formatTimes';
import { useNow } from '@/lib/useNow';
import { useBusiness, useRows } from '@/stores/useRows';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormField } from '../forms/FormField';
import { FormReasonField } from '../forms/FormReasonField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Notice } from '../Notice';
import { SectionLabel } from '../SectionLabel';
import { Segments } from '../Segments';
import { Sheet } from '../sheets/Sheet';
import { useAct } from '../sync/useAct';
import type { StepSheetProps } from './stepSheetProps';
import { useSessionNames } from './useSessionNames';

export function CancelSheet({ session, onClose }: StepSheetProps): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const business = useBusiness();
  const { notice, late } = noticeGiven(business, session, useNow());
  const record = useRows((rows) => describeRecord(rows, session));
  const { control, handleSubmit } = useSchemaForm(cancelSchema, {
    ...asSeen(session),
    by: 'client',
    reason: '',
  });
  const [by, reason] = useWatch({ control, name: ['by', 'reason'] });
  const mayBeLate = late && by === 'client';

  function cancel(asLate: boolean): void {
    const done = t(asLate ? 'tracking.cancel.doneLate' : 'tracking.cancel.done');
    void handleSubmit((input) => {
      if (act({ type: 'cancel', input: { ...input, late: asLate } }, { done, undo: reopening }))
        onClose();
    })();
  }

  const lateness = notice > 0 ? 'late' : 'afterStart';
  const policy = t(`tracking.cancel.${late ? lateness : 'inTime'}`, {
    notice: formatRoughly(notice),
    hours: business.cancellationHours,
  });
  return (
    <Sheet
      title={t('tracking.steps.cancel')}
      subtitle={useSessionNames(session).who}
      edited={!!reason}
      onClose={onClose}
      footer={
        mayBeLate ? (
          <>
            <Button
              kind="secondary"
              label={t('tracking.cancel.withoutFee')}
              onPress={() => cancel(false)}
            />
            <Button
              kind="danger"
              label={t('tracking.cancel.asLate')}
              onPress={() => cancel(true)}
            />
          </>
        ) : (
          <Button kind="danger" label={t('tracking.steps.cancel')} onPress={() => cancel(false)} />
        )
      }
    >
      <SectionLabel flush title={t('tracking.cancel.who')} />
      <FormField
        control={control}
        name="by"
        render={({ value, onChange }) => (
          <Segments
            label={t('tracking.cancel.who')}
            options={cancelSchema.shape.by.options.map((who) => ({
              value: who,
              label: t(`tracking.cancel.${who}`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Notice tone={mayBeLate ? 'warning' : 'neutral'} icon="time-outline" text={policy} />
      {mayBeLate && (
        <AppText kind="caption" tone="soft">
          {t('tracking.cancel.asLateHint', { record })}
        </AppText>
      )}
      <FormReasonField
        control={control}
        name="reason"
        label={t('tracking.reason.optional')}
        common={t('tracking.cancel.reasons', { returnObjects: true })}
      />
    </Sheet>
  );
}
