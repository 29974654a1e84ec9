import { zodResolver } from '@hookform/resolvers/zod';
import { codeVerificationSchema } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SignInFailure } from '@/account/SignInFailure';
import { requestCode, signInWithCode } from '@/api/session';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useSubmission } from '@/components/form/useSubmission';
import { MainButton } from '@/components/MainButton';
import { currentLocale } from '@/stores/language';
import { forgetAwaitedCode, rememberAwaitedCode } from './awaitedCode';

/** Takes the code that was mailed to `email`. */
export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(codeVerificationSchema),
    defaultValues: { email, code: '' },
  });
  const attempt = useSubmission(form, (values) => signInWithCode(values).then(forgetAwaitedCode));
  const resend = useMutation({
    mutationFn: () => requestCode({ email, locale: currentLocale() }),
    onMutate: attempt.dismissFailure,
    onSuccess: () => {
      rememberAwaitedCode(email);
      form.reset();
    },
  });

  return (
    <>
      <Banner
        tone="accent"
        icon="mail"
        message={t(resend.isSuccess ? 'welcome.codeSentAgain' : 'welcome.codeSent', { email })}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('welcome.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={attempt.submit}
      />
      <SignInFailure error={attempt.failure ?? resend.error} whenWrong={t('welcome.wrongCode')} />
      <MainButton label={t('welcome.signIn')} busy={attempt.isSaving} onPress={attempt.submit} />
      <Button label={t('welcome.sendAgain')} busy={resend.isPending} onPress={() => resend.mutate()} />
      <Button kind="text" label={t('welcome.changeEmail')} onPress={onChangeEmail} />
    </>
  );
}
