import { askForCodeSchema } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/services';
import { space } from '@/theme';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormTextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Notice } from '../Notice';
import { emailInput } from './credentialInputs';
import { Lead } from './Lead';
import { problemOf } from './problemOf';

interface AskForCodeFormProps {
  email: string;
  onCode: (email: string) => void;
}

export function AskForCodeForm({ email: typed, onCode }: AskForCodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const form = useSchemaForm(askForCodeSchema, { email: typed });
  const { isSubmitting } = useFormState({ control: form.control });
  const [problem, setProblem] = useState<string | null>(null);

  const skip = form.handleSubmit(({ email }) => onCode(email));
  const submit = form.handleSubmit(async ({ email }) => {
    const reply = await backend.askForCode(email);
    setProblem(problemOf(reply));
    if (reply.kind === 'ok') onCode(email);
  });

  return (
    <>
      <Lead text={t('auth.setPassword.lead')} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...emailInput}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {problem && <Notice tone="error" text={problem} />}
      <Button
        label={t('auth.setPassword.sendCode')}
        busy={isSubmitting}
        onPress={() => void submit()}
        style={{ marginTop: space.sm }}
      />
      <Button kind="quiet" label={t('auth.setPassword.haveCode')} onPress={() => void skip()} />
    </>
  );
}
