import { useState, type ReactNode } from 'react';
import useSWR from 'swr';
import { BusinessSwitches } from './BusinessSwitches';
import { callAsPlatform, callRunner } from './calls';
import { ClientActions } from './ClientActions';
import { Action, Choice, namesByKey } from './fields';
import type { PlatformAccount, Staff } from './panelData';

const EVENT = 'Sleep workshop';

async function register(account: PlatformAccount, { key, name }: Staff): Promise<string> {
  const registration = { id: crypto.randomUUID(), practitioner: key, title: EVENT };
  await callAsPlatform(account, 'POST /event-registrations', registration);
  return `Sent to ${name}.`;
}

export function BookingPlatform(): ReactNode {
  const { data: account } = useSWR('GET /platform', callRunner<PlatformAccount>);
  const [personKey, setPersonKey] = useState('maya');
  const person = account?.file.practitioners.find(({ key }) => key === personKey);
  if (!account || !person) return null;

  return (
    <section>
      <h2>Booking platform</h2>
      <Choice
        label="Practitioner"
        value={personKey}
        options={namesByKey(account.file.practitioners)}
        onChange={setPersonKey}
      />
      <ClientActions key={personKey} account={account} person={person} />
      <h3>Someone registers for an event</h3>
      <Action label={`Register for “${EVENT}”`} run={() => register(account, person)} />
      <BusinessSwitches account={account} person={person} />
    </section>
  );
}
