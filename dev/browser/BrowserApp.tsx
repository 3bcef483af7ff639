import { useEffect, useState, type ReactNode } from 'react';
import { AppRoot } from '@/AppRoot';
import { createSessionStore } from '@/stores/sessionStore';
import { NotificationBanner } from './NotificationBanner';
import { OnlyTab } from './OnlyTab';
import { phoneStore } from './phoneStore';
import { browserServices } from './services';

/** Spares the panel and the tests the sign-in form, by doing what the form does. */
async function signInIfAsked(): Promise<void> {
  const { signInAs } = phoneStore.getState();
  if (!signInAs) return;
  phoneStore.setState({ signInAs: null });
  const session = createSessionStore(browserServices);
  const reply = await session.getState().signIn(signInAs.email, signInAs.password);
  await session.getState().account?.sync.now();
  await session.getState().close();
  if (reply.kind !== 'ok') throw new Error(`Signing in failed: ${JSON.stringify(reply)}`);
}

function markReady(): void {
  parent.document.body.dataset.ready = 'true';
}

function App(): ReactNode {
  const [prepared, setPrepared] = useState(false);
  useEffect(() => void signInIfAsked().finally(() => setPrepared(true)), []);
  return prepared && <AppRoot services={browserServices} onReady={markReady} />;
}

export function BrowserApp(): ReactNode {
  return (
    <OnlyTab>
      <App />
      <NotificationBanner />
    </OnlyTab>
  );
}
