import {
  addDays,
  clockAt,
  derivedId,
  utcDayAt,
  type AvailabilityReply,
  type Day,
  type Instant,
} from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import useSWR from 'swr';
import useSWRImmutable from 'swr/immutable';
import { clock } from '../browser/phoneStore';
import { callAsPlatform } from './calls';
import { Action, Choice, Entry, namesByKey } from './fields';
import type { PlatformAccount, Staff } from './panelData';
import { SentRequest, type Sent } from './SentRequest';

const PACKAGE_SESSIONS = 10;
const SEARCH_DAY_COUNT = 14;

type AvailabilityScope = Record<'practitioner' | 'branch' | 'service', string>;

async function fetchStarts(
  account: PlatformAccount,
  scope: AvailabilityScope,
  day: Day,
): Promise<Instant[]> {
  const route = `GET /availability?${new URLSearchParams({ ...scope, day })}`;
  return (await callAsPlatform<AvailabilityReply>(account, route)).starts;
}

/** The first day from tomorrow that has a free time, or tomorrow if none is near. */
async function findFreeDay(account: PlatformAccount, scope: AvailabilityScope): Promise<Day> {
  const tomorrow = addDays(utcDayAt(clock()), 1);
  for (let offset = 0; offset < SEARCH_DAY_COUNT; offset++) {
    const day = addDays(tomorrow, offset);
    if ((await fetchStarts(account, scope, day)).length > 0) return day;
  }
  return tomorrow;
}

export function ClientActions({
  account,
  person,
}: {
  account: PlatformAccount;
  person: Staff;
}): ReactNode {
  const { services } = account.file;
  const branches = account.file.branches.filter(({ key }) => person.branches.includes(key));
  const [name, setName] = useState('Robin Vale');
  const [service, setService] = useState(services[0]?.key ?? '');
  const [branch, setBranch] = useState(branches[0]?.key ?? '');
  const [chosenDay, setChosenDay] = useState<Day>();
  const [chosenStart, setChosenStart] = useState('');
  const [sent, setSent] = useState<Sent[]>([]);

  const zone = branches.find(({ key }) => key === branch)?.timezone ?? 'UTC';
  const scope = { practitioner: person.key, branch, service };
  const client = { key: derivedId('panel client', name), name };
  const { data: freeDay = '' } = useSWRImmutable(
    ['freeDay', scope],
    () => findFreeDay(account, scope),
    { refreshInterval: 0 },
  );
  const day = chosenDay ?? freeDay;
  const { data: starts = [] } = useSWR(day ? ['starts', scope, day] : null, () =>
    fetchStarts(account, scope, day),
  );
  const start = starts.find((each) => each === chosenStart) ?? starts[0] ?? '';
  const times = Object.fromEntries(starts.map((each) => [each, clockAt(Date.parse(each), zone)]));

  async function sendRequest(): Promise<string> {
    if (!start) return 'No time is free. Try another day or branch.';
    const id = crypto.randomUUID();
    await callAsPlatform(account, 'POST /requests', { id, start, client, ...scope });
    setSent([{ id, name, zone }, ...sent]);
    return '';
  }

  async function grantPackage(): Promise<string> {
    const granted = { client, service, totalSessions: PACKAGE_SESSIONS };
    await callAsPlatform(account, `PUT /packages/${crypto.randomUUID()}`, granted);
    return `Granted to ${name}.`;
  }

  return (
    <>
      <h3>A client asks for a time</h3>
      <div className="fields">
        <Entry label="Client" value={name} onChange={setName} />
        <Choice
          label="Service"
          value={service}
          options={namesByKey(services)}
          onChange={setService}
        />
        <Choice label="Branch" value={branch} options={namesByKey(branches)} onChange={setBranch} />
        <Entry label="Day" type="date" value={day} onChange={setChosenDay} />
        <Choice
          label="Free time"
          value={start}
          options={start ? times : { '': 'None' }}
          onChange={setChosenStart}
        />
      </div>
      <Action label="Send the request" run={sendRequest} />
      {sent.map((request) => (
        <SentRequest key={request.id} account={account} {...request} />
      ))}
      <h3>That client buys a package of that service</h3>
      <Action label={`Grant ${PACKAGE_SESSIONS} sessions`} run={grantPackage} />
    </>
  );
}
