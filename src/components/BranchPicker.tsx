import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/stores/useRows';
import { useDesk, useSelection } from '@/stores/useSelection';
import type { PickerLook } from './forms/PickerButton';
import { SelectField } from './forms/SelectField';

/** The branch that every screen shows. Nothing is drawn for a user who has only one. */
export function BranchPicker({
  look = 'pill',
  grow,
}: Pick<PickerLook, 'look' | 'grow'>): ReactNode {
  const { t } = useTranslation();
  const { branch, branches } = useDesk();
  const chooseBranch = useSelection((selection) => selection.chooseBranch);
  if (useMe().branchIds.length < 2 || branches.length === 0) return null;
  return (
    <SelectField
      look={look}
      grow={grow}
      label={t('agenda.branch')}
      icon={look === 'row' ? 'business-outline' : undefined}
      options={branches.map(({ id, name }) => ({ value: id, label: name }))}
      value={branch.id}
      onChange={chooseBranch}
    />
  );
}
