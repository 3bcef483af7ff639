import type { ReactNode } from 'react';
import useSWRMutation from 'swr/mutation';
import { callAsPlatform } from './calls';
import { Choice, YesOrNo } from './fields';
import type { PlatformAccount, SampleFile, Staff } from './panelData';

export function BusinessSwitches({
  account,
  person,
}: {
  account: PlatformAccount;
  person: Staff;
}): ReactNode {
  const { file } = account;
  const { trigger: change, error } = useSWRMutation(
    'GET /platform',
    (_route, { arg }: { arg: Partial<SampleFile> }) =>
      callAsPlatform(account, 'PUT /business', { ...file, ...arg }),
    { throwOnError: false },
  );
  const changePerson = (fields: Partial<Staff>): unknown =>
    change({
      practitioners: file.practitioners.map((each) =>
        each === person ? { ...each, ...fields } : each,
      ),
    });

  return (
    <>
      <h3>The business changes its set-up</h3>
      <div className="fields">
        <Choice
          label="Role"
          value={person.role}
          options={{ practitioner: 'Practitioner', manager: 'Manager' }}
          onChange={(role) => changePerson({ role })}
        />
        <YesOrNo
          label="Account is active"
          value={person.active}
          onChange={(active) => changePerson({ active })}
        />
        <YesOrNo
          label="All may add payments"
          value={file.canAddPayment}
          onChange={(canAddPayment) => change({ canAddPayment })}
        />
        <YesOrNo
          label="All may delete payments"
          value={file.canDeletePayment}
          onChange={(canDeletePayment) => change({ canDeletePayment })}
        />
      </div>
      {error instanceof Error && <output>{error.message}</output>}
    </>
  );
}
