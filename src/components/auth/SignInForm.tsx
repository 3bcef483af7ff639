import { signInSchema } from '@hourwell/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '@/stores/useSession';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { FormTextField } from '../forms/FormTextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Notice } from '../Notice';
import { currentPasswordInput, emailInput } from './credentialInputs';
import { problemOf } from './problemOf';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const signIn = useSession((session) => session.signIn);
  const ended = useSession((session) => session.ended);
  const lastEmail = useSession((session) => session.email);
  const form = useSchemaForm(signInSchema, { email: lastEmail, password: '' });
  const { isSubmitting } = useFormState({ control: form.control });
  const [problem, setProblem] = useState(
    ended === 'deactivated' ? t('refusals.accountUnknown') : null,
  );

  const submit = form.handleSubmit(async ({ email, password }) => {
    setProblem(null);
    setProblem(await signIn(email, password).then(problemOf, () => t('auth.storageFailed')));
  });

  function setPassword(): void {
    setProblem(null);
    router.navigate({ pathname: '/set-password', params: { email: form.getValues('email') } });
  }

  return (
    <>
      {ended === 'expired' && <Notice tone="info" text={t('auth.signIn.expired')} />}
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...emailInput}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        {...currentPasswordInput}
        onSubmitEditing={() => void submit()}
      />
      {problem && <Notice tone="error" text={problem} />}
      <Button
        label={t('auth.signIn.submit')}
        busy={isSubmitting}
        onPress={() => void submit()}
        style={styles.submit}
      />
      <Button kind="quiet" label={t('auth.signIn.forgot')} onPress={setPassword} />
      <Cluster style={styles.firstTime}>
        <AppText tone="soft">{t('auth.signIn.firstTime')}</AppText>
        <Button kind="quiet" label={t('auth.signIn.setPassword')} onPress={setPassword} />
      </Cluster>
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: space.sm },
  firstTime: { marginTop: 'auto', justifyContent: 'center', gap: 0 },
});
