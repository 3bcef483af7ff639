import {
  businessFileSchema,
  businessIdOf,
  groupRows,
  keyField,
  limits,
  lineField,
  listRows,
  packageIdOf,
  packageTermsSchema,
  parseOrRefuse,
  receivePackage,
  refuse,
  setPasswordSchema,
  type Branch,
  type Business,
  type Changes,
  type Id,
  type Practitioner,
  type RowsByTable,
  type Service,
} from '@hourwell/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Accounts } from '../auth/accounts.service';
import { PlatformKeys } from '../auth/platform-keys.service';
import { Database } from '../database/database';
import { ClientDirectory } from '../platform/client-directory.service';
import { Setups } from '../rows/setups.service';
import { Writer } from '../rows/writer.service';
import { SetupService } from '../setup/setup.service';

export interface BusinessSetup {
  business: Business;
  branches: Branch[];
  services: Service[];
  practitioners: Practitioner[];
}

export interface AppliedSetup extends BusinessSetup {
  /** How many rows the file changed. */
  changed: number;
  invited: string[];
}

const ROWS_PER_IMPORTED_WRITE = 2000;

const grantSchema = packageTermsSchema.extend({
  key: keyField,
  client: lineField(limits.emailLength),
});

/** What an operator does with the database's address instead of a sign-in. */
@Injectable()
export class Admin {
  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    private readonly setups: Setups,
    private readonly setupService: SetupService,
    private readonly accounts: Accounts,
    private readonly platformKeys: PlatformKeys,
    private readonly clients: ClientDirectory,
  ) {}

  async apply(contents: unknown): Promise<AppliedSetup> {
    const file = parseOrRefuse(businessFileSchema, contents);
    const { changes, invited } = await this.setupService.apply(file);
    const changed = listRows(changes).length + (changes.removed?.length ?? 0);
    return { ...(await this.requireSetup(file.key)), changed, invited };
  }

  async findSetup(businessKey: string): Promise<BusinessSetup | undefined> {
    const setup = await this.setups.load(businessIdOf(parseOrRefuse(keyField, businessKey)));
    const [business] = setup.all('businesses');
    return (
      business && {
        business,
        branches: setup.all('branches'),
        services: setup.all('services'),
        practitioners: setup.all('practitioners'),
      }
    );
  }

  async issueKey(businessKey: string): Promise<string> {
    return this.platformKeys.issue(await this.idOf(businessKey));
  }

  /** `client` is a platform key, an id, a phone number or an e-mail address. */
  async grantPackage(businessKey: string, grant: unknown): Promise<Changes> {
    const { key, client, ...terms } = parseOrRefuse(grantSchema, grant);
    return this.writer.write(await this.idOf(businessKey), async (write) => {
      const id = packageIdOf(write.businessId, key);
      const clientId = await this.clients.identify(write, client);
      return write.run((context) => receivePackage(context, { ...terms, id, clientId }));
    });
  }

  async setPassword(email: string, password: string): Promise<void> {
    const given = parseOrRefuse(setPasswordSchema.omit({ code: true }), { email, password });
    const account = (await this.accounts.findActive(given.email)) ?? refuse('accountUnknown');
    await this.accounts.setPassword(account, given.password);
  }

  /** Stores ready-made rows, such as a history, as a series of ordinary writes. */
  async importRows(businessKey: string, rows: RowsByTable): Promise<void> {
    const businessId = await this.idOf(businessKey);
    const all = listRows(rows);
    for (let done = 0; done < all.length; done += ROWS_PER_IMPORTED_WRITE) {
      const batch = groupRows(all.slice(done, done + ROWS_PER_IMPORTED_WRITE));
      await this.writer.write(businessId, (write) => write.save(batch));
    }
    // Until its next round of statistics, PostgreSQL would plan for tables that are nearly empty.
    if (all.length > ROWS_PER_IMPORTED_WRITE) await this.database.query(sql`ANALYZE`);
  }

  /**
   * Starts a new epoch everywhere, so that phones drop rows that the restored database lacks.
   * Also deletes every session, because the backup holds tokens that have been revoked since.
   */
  async resetAfterRestore(): Promise<number> {
    await this.database.models.sessions.destroy({ where: {} });
    const businesses = await this.database.query(
      sql`UPDATE counters SET epoch = DEFAULT, "setupStamp" = DEFAULT RETURNING "businessId"`,
    );
    return businesses.length;
  }

  close(): Promise<void> {
    return this.database.sequelize.close();
  }

  private async requireSetup(key: string): Promise<BusinessSetup> {
    const setup = await this.findSetup(key);
    return setup ?? refuse('malformed', { problem: `No business has the key ${key}` });
  }

  private async idOf(businessKey: string): Promise<Id> {
    return (await this.requireSetup(businessKey)).business.id;
  }
}
