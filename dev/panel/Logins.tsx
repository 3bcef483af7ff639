import type { ReactNode } from 'react';
import { phoneStore } from '../browser/phoneStore';
import { testLogins } from '../sample/logins';

export function Logins({ restartApp }: { restartApp: () => void }): ReactNode {
  return (
    <section>
      <h2>Test logins</h2>
      <p>
        Each has the password <code>{testLogins.maya.password}</code>
      </p>
      {Object.values(testLogins).map(({ name, email, password, about }) => (
        <div key={email} className="row">
          <div>
            <strong>{name}</strong> <code>{email}</code>
            <p>{about}</p>
          </div>
          <button
            aria-label={`Use ${name}`}
            onClick={() => {
              phoneStore.setState({ signInAs: { email, password } });
              restartApp();
            }}
          >
            Use
          </button>
        </div>
      ))}
    </section>
  );
}
