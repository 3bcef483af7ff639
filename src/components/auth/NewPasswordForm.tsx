import { limits, setPasswordSchema } from '@hourwell/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '@/lib/describe';
import { useServices } from '@/services/services';
import { useSession } from '@/stores/useSession';
import { space } from '@/theme';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { FormTextField } from '../forms/FormTextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Notice } from '../Notice';
import { showToast } from '../toasts';
import { Lead } from './Lead';
import { problemOf } from './problemOf';

interface NewPasswordFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function NewPasswordForm({ email, onChangeEmail }: NewPasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const signIn = useSession((session) => session.signIn);
  const form = useSchemaForm(setPasswordSchema, { email, code: '', password: '' });
  const { isSubmitting } = useFormState({ control: form.control });
  const [problem, setProblem] = useState<string | null>(null);

  async function enterWith(password: string): Promise<void> {
    const reply = await signIn(email, password).catch(() => null);
    if (reply?.kind === 'ok') return;
    // The code is used up, so this form could only fail from here on.
    showToast({ tone: 'success', text: t('auth.setPassword.saved') });
    router.dismissTo('/sign-in');
  }

  const submit = form.handleSubmit(async ({ code, password }) => {
    setProblem(null);
    const reply = await backend.setPassword(email, code, password);
    if (reply.kind === 'ok') await enterWith(password);
    else if (reply.kind === 'refused' && reply.refusal.code === 'codeInvalid') {
      form.setError('code', { message: describeRefusal(reply.refusal) }, { shouldFocus: true });
    } else setProblem(problemOf(reply));
  });

  async function resend(): Promise<void> {
    const reply = await backend.askForCode(email);
    setProblem(problemOf(reply));
    if (reply.kind !== 'ok') return;
    form.resetField('code');
    showToast({ text: t('auth.setPassword.resent') });
  }

  return (
    <>
      <Lead text={t('auth.setPassword.codeLead', { email })} />
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.setPassword.code')}
        hint={t('auth.setPassword.codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.setPassword.newPassword')}
        hint={t('auth.setPassword.passwordHint', { count: limits.passwordLength.min })}
        secret
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {problem && <Notice tone="error" text={problem} />}
      <Button
        label={t('auth.setPassword.submit')}
        busy={isSubmitting}
        onPress={() => void submit()}
        style={{ marginTop: space.sm }}
      />
      <Cluster>
        <Button
          grow
          kind="quiet"
          label={t('auth.setPassword.resend')}
          onPress={() => void resend()}
        />
        <Button
          grow
          kind="quiet"
          label={t('auth.setPassword.otherAddress')}
          onPress={onChangeEmail}
        />
      </Cluster>
    </>
  );
}
