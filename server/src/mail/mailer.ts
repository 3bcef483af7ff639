import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail was taken for delivery. */
  send(mail: Mail): Promise<void>;
}

export interface MailSettings {
  smtpUrl: string;
  mailFrom: string;
}

const WAIT_MS = 20_000;

export function smtpMailer({ smtpUrl, mailFrom }: MailSettings): Mailer {
  const transport = createTransport(
    { url: smtpUrl, connectionTimeout: WAIT_MS, greetingTimeout: WAIT_MS, socketTimeout: WAIT_MS },
    { from: mailFrom },
  );
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ to: { name: '', address: to }, subject, text });
    },
  };
}
