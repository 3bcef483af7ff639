import type { Id } from '@hourwell/core';
import type { Services } from '../services/services';

const SESSION = 'session.v1';
// iOS keeps secrets when the app is deleted, but not preferences. A new install starts signed out.
const SAME_INSTALL = 'session.madeHere';

type Stores = Pick<Services, 'secrets' | 'preferences'>;

export interface StoredSession {
  accountId: Id;
  email: string;
  /** Null once the sign-in has expired. */
  token: string | null;
}

export async function readSession({ secrets, preferences }: Stores): Promise<StoredSession | null> {
  const [text, sameInstall] = await Promise.all([
    secrets.get(SESSION),
    preferences.get(SAME_INSTALL),
  ]);
  return text && sameInstall ? (JSON.parse(text) as StoredSession) : null;
}

export async function storeSession(stores: Stores, session: StoredSession): Promise<void> {
  await stores.secrets.set(SESSION, JSON.stringify(session));
  await stores.preferences.set(SAME_INSTALL, 'yes');
}

export function removeSession({ secrets }: Stores): Promise<void> {
  return secrets.remove(SESSION);
}
