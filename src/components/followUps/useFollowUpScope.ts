import { EVERYONE, type Branch, type Id } from '@hourwell/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe, useRow, useRows } from '@/stores/useRows';
import { useDesk, useSelection } from '@/stores/useSelection';

export interface FollowUpScope {
  practitionerIds: Id[];
  /** Set when a report narrowed the list to one branch. */
  branch: Branch | undefined;
  clearBranch: () => void;
  /** A manager's choice of whose sessions are listed. Null for anyone else. */
  picker: {
    options: { value: string; label: string }[];
    value: string;
    onChange: (value: string) => void;
  } | null;
}

/** Whose follow-ups show: as the link says, or else those of the Agenda's practitioner. */
export function useFollowUpScope(): FollowUpScope {
  const { t } = useTranslation();
  const link = useLocalSearchParams<{ practitionerId?: string; branchId?: string }>();
  const me = useMe();
  const { practitioner, practitioners } = useDesk();
  const choosePractitioner = useSelection((selection) => selection.choosePractitioner);
  const everyone = useRows((rows) => rows.where('practitioners', 'businessId', me.businessId));
  const value = link.practitionerId ?? practitioner.id;
  // A report may lead here for a colleague who has left.
  const former = everyone.filter(
    ({ id }) => id === value && !practitioners.some((known) => known.id === id),
  );
  const people = [...practitioners, ...former].map(({ id, name }) => ({
    value: id,
    label: id === me.id ? t('common.you') : name,
  }));

  function onChange(practitionerId: string): void {
    router.setParams({ practitionerId });
    if (practitionerId !== EVERYONE) choosePractitioner(practitionerId);
  }

  return {
    practitionerIds: value === EVERYONE ? everyone.map(({ id }) => id) : [value],
    branch: useRow('branches', link.branchId),
    clearBranch: () => router.setParams({ branchId: undefined }),
    picker:
      me.role === 'manager'
        ? {
            options: [...people, { value: EVERYONE, label: t('followUps.everyone') }],
            value,
            onChange,
          }
        : null,
  };
}
