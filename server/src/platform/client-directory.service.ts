import {
  groupRows,
  idField,
  isSamePerson,
  isSamePhone,
  refuse,
  type Client,
  type Contact,
  type Id,
  type PlatformClient,
} from '@hourwell/core';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import type { Write } from '../rows/write';

const PHONE_NUMBER = /^[^\p{L}]+$/u;

/** Finds the client whom the platform or an operator means. */
@Injectable()
export class ClientDirectory {
  constructor(private readonly database: Database) {}

  async idOfKey({ businessId, transaction }: Write, key: string): Promise<Id | undefined> {
    const [clientKey] = await this.database.queryPrepared<{ clientId: Id }>(
      sql`SELECT "clientId" FROM "clientKeys" WHERE "businessId" = ${businessId} AND key = ${key}`,
      transaction,
    );
    return clientKey?.clientId;
  }

  /** Ties a new key to the same person if they are known, or to an id that the write must add. */
  async enrol(write: Write, { key, ...contact }: PlatformClient): Promise<Id> {
    const known = await this.idOfKey(write, key);
    if (known) return known;
    const { businessId, transaction } = write;
    const candidates = await this.reachedAlike(write, contact);
    const clientId = candidates.find((client) => isSamePerson(client, contact))?.id ?? randomUUID();
    await this.database.models.clientKeys.create({ businessId, key, clientId }, { transaction });
    return clientId;
  }

  /** The one client with this platform key, id, phone number or e-mail address. */
  async identify(write: Write, text: string): Promise<Id> {
    const named = (await this.idOfKey(write, text)) ?? idField.safeParse(text).data;
    if (named) return named;
    const email = text.toLowerCase();
    const phone = PHONE_NUMBER.test(text) ? text : '';
    const matches = (await this.reachedAlike(write, { phone, email })).filter(
      (client) => client.email === email || isSamePhone(client.phone, phone),
    );
    if (matches.length > 1) {
      const choices = matches.map(({ id, name }) => `${id} (${name})`).join(', ');
      refuse('malformed', { problem: `client: Several match. Name one by id: ${choices}` });
    }
    return matches[0]?.id ?? refuse('notFound', { thing: 'client' });
  }

  /** Clients with this address or a number that ends alike, the longest known first. */
  private async reachedAlike(
    { reader }: Write,
    { phone, email }: Omit<Contact, 'name'>,
  ): Promise<Client[]> {
    const where = sql`email = ${email} OR phone_ending(phone) = phone_ending(${phone || null})`;
    const { clients = [] } = groupRows(
      await reader.load([{ table: 'clients', where }], { prepared: true }),
    );
    return clients.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  }
}
