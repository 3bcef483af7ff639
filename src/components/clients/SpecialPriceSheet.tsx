import {
  decimalText,
  setSpecialPriceSchema,
  typedAmountField,
  type Id,
  type SpecialPrice,
} from '@hourwell/core';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { bookableServices } from '@/booking/habits';
import { useMoney } from '@/lib/useMoney';
import { useMe, useRow, useRows } from '@/stores/useRows';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { DayField } from '../forms/DayField';
import { FormAmountField } from '../forms/FormAmountField';
import { FormField } from '../forms/FormField';
import { SelectField } from '../forms/SelectField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Sheet } from '../sheets/Sheet';
import { useAct } from '../sync/useAct';

const priceFormSchema = setSpecialPriceSchema.extend({ amount: typedAmountField });

interface SpecialPriceSheetProps {
  clientId: Id;
  /** The price to change. Without one, a price is added. */
  price?: SpecialPrice;
  onClose: () => void;
}

export function SpecialPriceSheet({ clientId, price, onClose }: SpecialPriceSheetProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const act = useAct();
  const { businessId } = useMe();
  const services = useRows((rows) => bookableServices(rows, businessId));
  const { control, handleSubmit } = useSchemaForm(priceFormSchema, {
    clientId,
    serviceId: price?.serviceId,
    amount: price ? decimalText(price.amount) : '',
    endDate: price?.endDate ?? null,
  });
  const { isDirty } = useFormState({ control });
  const service = useRow('services', useWatch({ control, name: 'serviceId' }));

  const save = handleSubmit((input) => {
    if (act({ type: 'setSpecialPrice', input }, { done: t('clients.price.saved') })) onClose();
  });

  function remove(old: SpecialPrice): void {
    const removed = act(
      { type: 'removeSpecialPrice', input: { clientId, serviceId: old.serviceId } },
      { done: t('clients.price.removed'), undo: () => ({ type: 'setSpecialPrice', input: old }) },
    );
    if (removed) onClose();
  }

  return (
    <Sheet
      title={t('clients.price.title')}
      subtitle={price && service?.name}
      edited={isDirty}
      onClose={onClose}
      footer={
        <Cluster>
          {price && (
            <Button
              grow
              kind="danger"
              label={t('clients.price.remove')}
              onPress={() => remove(price)}
            />
          )}
          <Button grow label={t('clients.price.save')} onPress={() => void save()} />
        </Cluster>
      }
    >
      {!price && (
        <FormField
          control={control}
          name="serviceId"
          render={(field) => (
            <SelectField
              label={t('clients.price.service')}
              options={services.map(({ id, name }) => ({ value: id, label: name }))}
              {...field}
            />
          )}
        />
      )}
      <FormAmountField
        control={control}
        name="amount"
        label={t('clients.price.amount')}
        hint={service && t('clients.price.usual', { amount: money(service.price) })}
      />
      <FormField
        control={control}
        name="endDate"
        render={(field) => (
          <DayField
            label={t('clients.price.endDate')}
            placeholder={t('clients.price.lasting')}
            onClear={() => field.onChange(null)}
            {...field}
          />
        )}
      />
    </Sheet>
  );
}
