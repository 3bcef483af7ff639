import { EVERYONE } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/stores/useRows';
import { Cluster } from '../Cluster';
import { SelectField } from '../forms/SelectField';
import type { Choosing } from './useReportChoice';

const EVERYWHERE = 'everywhere';

export function offersScope({ branches, manages }: Choosing): boolean {
  return manages || branches.length > 0;
}

/** Branch and practitioner, each only where there is a choice. */
export function ScopePickers({ choosing }: { choosing: Choosing }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { filter, branches, manages, colleagues, choose } = choosing;
  return (
    <Cluster>
      {branches.length > 0 && (
        <SelectField
          look="pill"
          label={t('reports.filter.branch')}
          options={[
            { value: EVERYWHERE, label: t('reports.filter.allBranches') },
            ...branches.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.branchId ?? EVERYWHERE}
          onChange={(branchId) => choose({ branchId })}
        />
      )}
      {manages && (
        <SelectField
          look="pill"
          label={t('reports.filter.practitioner')}
          options={[
            { value: EVERYONE, label: t('reports.filter.everyone') },
            { value: me.id, label: t('common.you') },
            ...colleagues.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.practitionerId ?? me.id}
          onChange={(practitionerId) => choose({ practitionerId })}
        />
      )}
    </Cluster>
  );
}
