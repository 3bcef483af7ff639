import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

const SERVICE_NOT_AVAILABLE = 421;

/** An SMTP server on loopback that stores mail, refuses connections, or never confirms a mail. */
export async function startSmtpServer() {
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_, done) {
      if (smtp.mode !== 'refuse') return done();
      smtp.refusedCount++;
      done(Object.assign(new Error('Unavailable'), { responseCode: SERVICE_NOT_AVAILABLE }));
    },
    async onData(stream, { envelope }, done) {
      const { text } = await simpleParser(stream);
      if (smtp.mode === 'stall') {
        smtp.stalledCount++;
      } else {
        smtp.inbox.push({ to: envelope.rcptTo[0].address, text });
        done();
      }
    },
  });
  listener.on('error', (error) => {
    // A sender that is killed resets its connection.
    if (error.code !== 'ECONNRESET') throw error;
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const smtp = {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    mode: 'accept' as 'accept' | 'refuse' | 'stall',
    inbox: [],
    refusedCount: 0,
    stalledCount: 0,
    findCode: (email) =>
      smtp.inbox
        .filter(({ to }) => to === email)
        .flatMap(({ text }) => text.match(/(?<=code is )\d{8}/) ?? [])
        .at(-1),
    close: () => new Promise((resolve) => listener.close(resolve)),
  };
  return smtp;
}
