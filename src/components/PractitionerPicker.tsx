import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/stores/useRows';
import { useDesk, useSelection } from '@/stores/useSelection';
import type { PickerLook } from './forms/PickerButton';
import { SelectField } from './forms/SelectField';

/** Whose practice every screen shows. Nothing is drawn for a user who acts for no one else. */
export function PractitionerPicker({ look = 'pill' }: Pick<PickerLook, 'look'>): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { practitioner, practitioners } = useDesk();
  const choosePractitioner = useSelection((selection) => selection.choosePractitioner);
  if (practitioners.length < 2) return null;
  return (
    <SelectField
      look={look}
      label={t('agenda.practitioner')}
      icon={look === 'row' ? 'person-outline' : undefined}
      options={practitioners.map(({ id, name }) => ({
        value: id,
        label: id === me.id ? t('common.you') : name,
      }))}
      value={practitioner.id}
      onChange={choosePractitioner}
    />
  );
}
