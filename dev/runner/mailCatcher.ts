import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { CaughtMail } from '../panel/panelData';
import { LOOPBACK } from './gateway';

const CODE_TIMEOUT_MS = 30_000;

export interface MailCatcher {
  url: string;
  /** Newest first. */
  inbox: CaughtMail[];
  codeSentTo(email: string): Promise<string>;
}

/** An SMTP server that keeps what it is given and delivers nothing. */
export async function openMailCatcher(): Promise<MailCatcher> {
  const inbox: CaughtMail[] = [];
  const arrivals = new EventEmitter();

  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        inbox.unshift({
          id: crypto.randomUUID(),
          to,
          subject,
          text,
          code: /\b\d{8}\b/.exec(text)?.[0],
        });
        arrivals.emit('mail');
        done();
      }, done);
    },
  })
    .on('error', (error) => console.error(`Mail catcher: ${error.message}`))
    .listen(0, LOOPBACK);
  await once(listener, 'listening');

  return {
    url: `smtp://${LOOPBACK}:${(listener.address() as AddressInfo).port}`,
    inbox,
    async codeSentTo(email) {
      const signal = AbortSignal.timeout(CODE_TIMEOUT_MS);
      for (;;) {
        const code = inbox.find((mail) => mail.to === email && mail.code)?.code;
        if (code) return code;
        await once(arrivals, 'mail', { signal });
      }
    },
  };
}
