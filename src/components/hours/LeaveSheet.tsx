import { addLeaveSchema, daysBetween, type Leave } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { replaceLeaves } from '@/hours/replaceLeaves';
import { formatDayRange } from '@/lib/formatDays';
import { dotted } from '@/lib/phrases';
import { useToday } from '@/lib/useToday';
import { useServices } from '@/services/services';
import { useDesk } from '@/stores/useSelection';
import { Button } from '../Button';
import { ChipChoice } from '../Chip';
import { ClashNotice } from '../clashes/ClashNotice';
import { Cluster } from '../Cluster';
import { DayField } from '../forms/DayField';
import { FormField } from '../forms/FormField';
import { FormTextField } from '../forms/FormTextField';
import { SelectField } from '../forms/SelectField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Sheet } from '../sheets/Sheet';
import { useAct, type ActOptions } from '../sync/useAct';

const USUAL_REASONS = ['holiday', 'sick', 'training', 'family'] as const;
const EVERY_BRANCH = 'all';

interface LeaveSheetProps {
  /** The leave to edit. Saving replaces it with a new row. */
  leave?: Leave;
  onClose: () => void;
}

export function LeaveSheet({ leave, onClose }: LeaveSheetProps): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const today = useToday();
  const { practitioner, branches } = useDesk();
  const { newId } = useServices();
  const [id] = useState(newId);
  const ids = { id, practitionerId: practitioner.id };
  const { control, handleSubmit, setValue } = useSchemaForm(addLeaveSchema, {
    ...ids,
    from: leave?.from ?? today,
    to: leave?.to ?? today,
    reason: leave?.reason ?? t('leave.reasons.holiday'),
    branchId: leave?.branchId ?? null,
  });
  const [from, to, reason, branchId] = useWatch({
    control,
    name: ['from', 'to', 'reason', 'branchId'],
  });
  const { isDirty } = useFormState({ control });
  const change = (name: 'from' | 'to' | 'reason' | 'branchId', value: string | null): void =>
    setValue(name, value, { shouldDirty: true, shouldValidate: true });

  const newLeaves = [{ ...ids, from, to, reason, branchId: branchId ?? null }];
  const oldLeaves = leave ? [leave] : [];
  const intents = replaceLeaves(oldLeaves, newLeaves);
  const options: Required<ActOptions> = {
    done: t(leave ? 'leave.changed' : 'leave.saved', { days: formatDayRange({ from, to }) }),
    undo: () =>
      replaceLeaves(
        newLeaves,
        oldLeaves.map((oldLeave) => ({ ...oldLeave, id: newId() })),
      ),
  };
  const save = handleSubmit(() => act(intents, options) && onClose());

  return (
    <Sheet
      title={t(leave ? 'leave.edit' : 'leave.add')}
      subtitle={dotted(
        formatDayRange({ from, to }, 'dateYear'),
        t('dates.days', { count: daysBetween(from, to) + 1 }),
      )}
      edited={isDirty}
      onClose={onClose}
      footer={
        <>
          <ClashNotice intents={intents} {...options} onSaved={onClose} />
          <Button label={t('leave.save')} onPress={() => void save()} />
        </>
      }
    >
      <Cluster>
        <DayField
          grow
          label={t('leave.from')}
          dayStyle="short"
          value={from}
          onChange={(day) => {
            change('from', day);
            change('to', day > to ? day : to);
          }}
        />
        <FormField
          control={control}
          name="to"
          render={(field) => (
            <DayField grow label={t('leave.to')} dayStyle="short" earliest={from} {...field} />
          )}
        />
      </Cluster>
      <FormTextField
        control={control}
        name="reason"
        label={t('leave.reason')}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <ChipChoice
        label={t('leave.usualReasons')}
        options={USUAL_REASONS.map((name): string => t(`leave.reasons.${name}`)).map((label) => ({
          value: label,
          label,
        }))}
        value={reason}
        onChange={(usual) => change('reason', usual)}
      />
      {practitioner.branchIds.length > 1 && (
        <SelectField
          label={t('hours.branch')}
          options={[
            { value: EVERY_BRANCH, label: t('leave.allBranches') },
            ...branches.map((branch) => ({ value: branch.id, label: branch.name })),
          ]}
          value={branchId ?? EVERY_BRANCH}
          onChange={(chosen) => change('branchId', chosen === EVERY_BRANCH ? null : chosen)}
        />
      )}
    </Sheet>
  );
}
