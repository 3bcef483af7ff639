import type { Admin, BusinessSetup } from '../../server/src/index';
import { SAMPLE_KEY, readBusinessFile } from './businessFile';
import { testLogins, type TestLogin } from './logins';
import { sampleHistory } from './sampleHistory';

export interface MailFlow {
  /** A server that runs on the same database. */
  url: string;
  /** Waits for the code that is mailed to an address. */
  codeSentTo: (email: string) => Promise<string>;
}

export interface Loading {
  admin: Admin;
  now: number;
  /** With it, passwords are set as a practitioner sets them. Without it, they are set directly. */
  byMail?: MailFlow;
}

async function post(url: string, body: object): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${text}`);
}

async function setPasswordByMail(flow: MailFlow, { email, password }: TestLogin): Promise<void> {
  await post(`${flow.url}/v1/auth/codes`, { email });
  const code = await flow.codeSentTo(email);
  await post(`${flow.url}/v1/auth/password`, { email, code, password });
}

// A practitioner's changed settings are saved last, so a load that was cut short has left all
// set-up rows at one version.
function isWhole({ branches, services, practitioners }: BusinessSetup): boolean {
  const versions = [...branches, ...services, ...practitioners].map(({ version }) => version);
  return new Set(versions).size > 1;
}

/** Creates the sample clinic with a year of history up to `now`, unless it is already there. */
export async function loadSampleClinic({ admin, now, byMail }: Loading): Promise<BusinessSetup> {
  const found = await admin.findSetup(SAMPLE_KEY);
  if (found && isWhole(found)) return found;

  const setup = found ?? (await admin.apply(readBusinessFile()));
  for (const login of Object.values(testLogins)) {
    if (byMail) await setPasswordByMail(byMail, login);
    else await admin.setPassword(login.email, login.password);
  }
  const { practitioners, ...history } = sampleHistory(setup, now);
  await admin.importRows(SAMPLE_KEY, history);
  await admin.importRows(SAMPLE_KEY, { practitioners });
  return setup;
}
