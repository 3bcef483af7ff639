import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../Page';
import { AskForCodeForm } from './AskForCodeForm';
import { NewPasswordForm } from './NewPasswordForm';

/** For a first password and for a forgotten one alike. */
export function SetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const typed = useLocalSearchParams<{ email?: string }>().email ?? '';
  const [{ email, hasCode }, setStep] = useState({ email: typed, hasCode: false });
  return (
    <Page title={t('auth.setPassword.title')}>
      {hasCode ? (
        <NewPasswordForm email={email} onChangeEmail={() => setStep({ email, hasCode: false })} />
      ) : (
        <AskForCodeForm
          email={email}
          onCode={(sentTo) => setStep({ email: sentTo, hasCode: true })}
        />
      )}
    </Page>
  );
}
