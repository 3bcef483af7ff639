import { Command } from 'commander';
import { randomUUID } from 'node:crypto';
import { stripVTControlCharacters } from 'node:util';
import { openAdmin } from './admin/admin.module';
import type { Admin } from './admin/admin.service';
import { describeSetup } from './admin/describe-setup';
import { readBusinessFile } from './admin/read-business-file';
import { reportFailure } from './report-failure';
import { readDatabaseUrl } from './settings';

interface GrantOptions {
  client: string;
  service: string;
  sessions: string;
  expires?: string;
  key?: string;
}

/** Runs a task against the database and prints the lines that it returns. */
async function perform(task: (admin: Admin) => Promise<string[]>): Promise<void> {
  const admin = await openAdmin({ databaseUrl: readDatabaseUrl(process.env), clock: Date.now });
  try {
    const lines = await task(admin);
    process.stdout.write(`${stripVTControlCharacters(lines.join('\n'))}\n`);
  } finally {
    await admin.close();
  }
}

const program = new Command('npm run admin --').description(
  'Looks after the Hourwell database at DATABASE_URL.',
);

program
  .command('apply')
  .description('create or update a business, and invite its new practitioners')
  .argument('<file>', 'a business file in YAML or JSON')
  .action(async (name: string) => {
    const file = await readBusinessFile(name);
    await perform(async (admin) => describeSetup(await admin.apply(file)));
  });

program
  .command('key')
  .description("issue a platform key in place of the business's earlier one")
  .argument('<business>', "the business's key")
  .action((business: string) =>
    perform(async (admin) => [
      'This key is shown only now. Any earlier key has stopped working.',
      await admin.issueKey(business),
    ]),
  );

program
  .command('grant')
  .description('grant a client a package of sessions, or change one')
  .argument('<business>', "the business's key")
  .requiredOption('--client <client>', 'platform key, id, phone number or e-mail address')
  .requiredOption('--service <key>', "the service's key")
  .requiredOption('--sessions <count>', 'how many sessions it holds in all')
  .option('--expires <day>', 'its last day, like 2027-12-31')
  .option('--key <key>', "the package's key; a new one is made if left out")
  .action((business: string, { sessions, expires, key = randomUUID(), ...names }: GrantOptions) =>
    perform(async (admin) => {
      const terms = { ...names, key, totalSessions: Number(sessions), expiresAt: expires };
      await admin.grantPackage(business, terms);
      return [`The package holds ${terms.totalSessions} sessions. To change it, add --key ${key}`];
    }),
  );

program
  .command('restored')
  .description('after restoring a backup, make every phone sign in and load its data afresh')
  .action(() =>
    perform(async (admin) => [
      `Businesses whose phones will reload: ${await admin.resetAfterRestore()}`,
    ]),
  );

program.parseAsync().catch(reportFailure);
