import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDesk } from '@/stores/useSelection';
import { BranchPicker } from '../BranchPicker';
import { Cluster } from '../Cluster';
import { Page } from '../Page';
import { PractitionerPicker } from '../PractitionerPicker';
import { LeaveList } from './LeaveList';
import { WeekList } from './WeekList';

export function WorkingHoursScreen(): ReactNode {
  const { t } = useTranslation();
  const { branch, branches, practitioners } = useDesk();
  const hasBranchChoice = branches.length > 1;
  return (
    <Page title={t('places.workingHours')} subtitle={hasBranchChoice ? undefined : branch.name}>
      {(hasBranchChoice || practitioners.length > 1) && (
        <Cluster>
          <PractitionerPicker />
          <BranchPicker />
        </Cluster>
      )}
      <WeekList />
      <LeaveList />
    </Page>
  );
}
