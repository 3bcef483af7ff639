import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../BrandMark';
import { Page } from '../Page';
import { Lead } from './Lead';
import { SignInForm } from './SignInForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('shell.appName')} hero={<BrandMark />}>
      <Lead text={t('auth.signIn.lead')} />
      <SignInForm />
    </Page>
  );
}
