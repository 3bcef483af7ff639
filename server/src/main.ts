import { once } from 'node:events';
import { createServer } from './create-server';
import { smtpMailer } from './mail/mailer';
import { reportFailure } from './report-failure';
import { readSettings } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const askedToStop = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = await createServer({ settings, clock: Date.now, mailer: smtpMailer(settings) });
  await askedToStop;
  await server.close();
}

serve().catch(reportFailure);
