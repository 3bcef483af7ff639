import type { ReactNode } from 'react';
import useSWR from 'swr';
import { callRunner } from './calls';
import type { CaughtMail } from './panelData';

export function Inbox(): ReactNode {
  const { data: inbox = [] } = useSWR('GET /mail', callRunner<CaughtMail[]>);
  return (
    <section>
      <h2>Caught mail</h2>
      {inbox.length === 0 && <p>Whatever the server mails, such as a password code, shows here.</p>}
      {inbox.map(({ id, to, subject, text, code }) => (
        <details key={id}>
          <summary className="row">
            <div>
              <strong>{subject}</strong>
              <p>{to}</p>
            </div>
            <code>{code}</code>
          </summary>
          <p className="letter">{text}</p>
        </details>
      ))}
    </section>
  );
}
