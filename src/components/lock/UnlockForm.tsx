import { signInSchema } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { currentPasswordInput } from '../auth/credentialInputs';
import { problemOf } from '../auth/problemOf';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormTextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Notice } from '../Notice';
import { useLock } from './useLock';

const passwordSchema = signInSchema.pick({ password: true });

export function UnlockForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const tryPassword = useLock((lock) => lock.tryPassword);
  const form = useSchemaForm(passwordSchema, { password: '' });
  const { isSubmitting } = useFormState({ control: form.control });
  const [problem, setProblem] = useState<string | null>(null);

  const submit = form.handleSubmit(async ({ password }) => {
    setProblem(null);
    setProblem(problemOf(await tryPassword(email, password)));
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        {...currentPasswordInput}
        onSubmitEditing={() => void submit()}
      />
      {problem && <Notice tone="error" text={problem} />}
      <Button label={t('auth.signIn.submit')} busy={isSubmitting} onPress={() => void submit()} />
    </>
  );
}
