import getPort from 'get-port';
import type { SampleFile } from '../panel/panelData';
import { readBusinessFile } from '../sample/businessFile';
import { loadSampleClinic } from '../sample/loadSampleClinic';
import { testLogins } from '../sample/logins';
import { LOOPBACK, openGateway, siteAt, type Gateway } from './gateway';
import { openMailCatcher, type MailCatcher } from './mailCatcher';
import { withPanelRoutes } from './panelRoutes';
import { createDatabase, databaseUrl } from './postgres';
import { answerOf, builtServer, startProcesses, type Processes } from './processes';

const PREFERRED_PORT = 8080;

async function openPreview(
  { serverUrl, metroUrl }: Processes,
  { inbox, codeSentTo }: MailCatcher,
): Promise<string> {
  await answerOf(`${serverUrl}/health`);
  const admin = await (await builtServer()).openAdmin({ databaseUrl, clock: Date.now });
  await loadSampleClinic({ admin, now: Date.now(), byMail: { url: serverUrl, codeSentTo } });
  // The codes that set the sample's passwords are spent.
  inbox.length = 0;

  const pages = await withPanelRoutes(siteAt(metroUrl), {
    admin,
    file: readBusinessFile() as SampleFile,
    inbox,
    serverUrl,
    setSignal: (signal) => gateway.setSignal(signal),
  });
  const port = await getPort({ port: PREFERRED_PORT, host: LOOPBACK });
  const gateway: Gateway = await openGateway(pages, serverUrl, port);
  return gateway.url;
}

/** Metro bundles on demand, and the first time takes long enough to look like a blank page. */
async function bundleApp({ metroUrl }: Processes): Promise<void> {
  const script = /<script src="([^"]+)"/.exec(await answerOf(metroUrl))?.[1];
  if (script) await answerOf(metroUrl + script);
}

function welcome(appUrl: string, serverUrl: string): string {
  const logins = Object.values(testLogins).map(
    ({ email, password, about }) => `  ${email.padEnd(28)}${password.padEnd(16)}${about}`,
  );
  return [
    '',
    `Hourwell is ready at ${appUrl}`,
    `Its server is at ${serverUrl}`,
    '',
    'Test logins:',
    ...logins,
    '',
    'Ctrl-C stops everything.',
    '',
  ].join('\n');
}

async function main(): Promise<void> {
  await createDatabase(databaseUrl);
  const mail = await openMailCatcher();
  const processes = await startProcesses(mail.url);

  Promise.all([openPreview(processes, mail), bundleApp(processes)]).then(
    ([appUrl]) => console.log(welcome(appUrl, processes.serverUrl)),
    (error: unknown) => {
      console.error(error);
      process.exitCode = 1;
      processes.stop();
    },
  );
  // A process that fails has already said why.
  await processes.ended.catch(() => (process.exitCode = 1));
}

main().then(
  () => process.exit(),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
