import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { SignInReply } from '@hourwell/core';
import { createDatabase, databaseNamed, dropDatabase } from '../../../dev/runner/postgres';
import type * as Built from '../../../server/src/index';
import { runName, serverFolder } from './run';

export interface Login {
  email: string;
  password: string;
}

/** The real, built server on a database of its own, with a clock and a mailer handed in. */
export class TestServer {
  url: string;
  admin: Awaited<ReturnType<typeof Built.openAdmin>>;
  mail: { to: string; subject: string; text: string }[] = [];
  clockShift = 0;
  readonly clock = () => Date.now() + this.clockShift;
  readonly databaseUrl: string;
  private running: Awaited<ReturnType<typeof Built.createServer>>;

  constructor(worker: number) {
    this.databaseUrl = databaseNamed(`hourwell_${runName}_${worker}`);
  }

  async start() {
    const { databaseUrl, clock } = this;
    const built: typeof Built = await import(
      pathToFileURL(path.join(serverFolder, 'index.js')).href
    );
    await dropDatabase(databaseUrl);
    await createDatabase(databaseUrl);
    this.running = await built.createServer({
      settings: { databaseUrl, host: '127.0.0.1', port: 0, poolSize: 3 },
      clock,
      mailer: { send: async (message) => void this.mail.push(message) },
      log: false,
    });
    this.url = this.running.url;
    this.admin = await built.openAdmin({ databaseUrl, clock });
  }

  async stop() {
    await this.admin?.close();
    await this.running?.close();
    await dropDatabase(this.databaseUrl);
  }

  /** `call('GET /sync', { token })`. A refusal is thrown, with its `status` and `code`. */
  async call(route: string, { token, body }: { token?: string; body?: unknown } = {}) {
    const [method, address] = route.split(' ');
    const reply = await fetch(`${this.url}/v1${address}`, {
      method,
      headers: {
        'idempotency-key': crypto.randomUUID(),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const answer = JSON.parse((await reply.text()) || '{}');
    if (reply.ok) return answer;
    const error = new Error(`${route} answered ${reply.status} ${answer.code}: ${answer.message}`);
    throw Object.assign(error, { status: reply.status, code: answer.code });
  }

  signIn({ email, password }: Login): Promise<SignInReply> {
    return this.call('POST /auth/sign-in', { body: { email, password } });
  }
}
