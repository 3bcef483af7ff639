import { parseOrRefuse } from '@hourwell/core';
import { z } from 'zod';
import type { MailSettings } from './mail/mailer';

export interface Settings {
  databaseUrl: string;
  host?: string;
  /** 0 takes any free port. */
  port?: number;
  /** The proxies whose X-Forwarded-For is believed: all, or those at these addresses. */
  trustProxy?: boolean | string;
  /** The most connections that requests may hold at once. */
  poolSize?: number;
}

function addressLike(example: string, protocol: RegExp): z.ZodURL {
  return z.url({ protocol, error: `Set this to an address like ${example}` });
}

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const hint = `Set this to a whole number from ${min} to ${max}`;
  return z.coerce.number(hint).int(hint).min(min, hint).max(max, hint);
}

const senderHint = 'Set this to a sender like Hourwell <hourwell@example.com>';

const databaseSchema = z.object({
  DATABASE_URL: addressLike('postgres://user:password@host:5432/hourwell', /^postgres(ql)?$/),
});

const serverSchema = databaseSchema.extend({
  SMTP_URL: addressLike('smtps://user:password@host:465', /^smtps?$/),
  MAIL_FROM: z.string(senderHint).includes('@', senderHint),
  HOST: z.string().optional(),
  PORT: wholeNumber(0, 65535).optional(),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).optional(),
  DATABASE_POOL_SIZE: wholeNumber(1, 1000).optional(),
});

function dropBlankValues(environment: NodeJS.ProcessEnv): NodeJS.Dict<string> {
  return Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseOrRefuse(databaseSchema, dropBlankValues(environment)).DATABASE_URL;
}

/** Names every setting that is missing or faulty. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings & MailSettings {
  const values = parseOrRefuse(serverSchema, dropBlankValues(environment));
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    host: values.HOST,
    port: values.PORT,
    trustProxy: values.TRUST_PROXY,
    poolSize: values.DATABASE_POOL_SIZE,
  };
}
