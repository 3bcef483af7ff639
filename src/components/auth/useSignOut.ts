import { useTranslation } from 'react-i18next';
import { useAccount } from '@/stores/useAccount';
import { useSession } from '@/stores/useSession';
import { confirm } from '../dialogs/ask';

/** Asks, with a warning about any unsent changes, and then wipes the account from the phone. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { ledger } = useAccount();
  const signOut = useSession((session) => session.signOut);

  async function askAndSignOut(): Promise<void> {
    const count = ledger.steps.length;
    const agreed = await confirm({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      warnings: count > 0 ? [t('auth.signOut.unsent', { count })] : [],
      confirmLabel: t('auth.signOut.confirm'),
      danger: true,
    });
    if (agreed) await signOut();
  }
  return () => void askAndSignOut();
}
