import { zodResolver } from '@hookform/resolvers/zod';
import { codeVerificationSchema } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestCode, signInWithCode } from '@/api/session';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { MainButton } from '@/components/MainButton';
import { currentLocale } from '@/stores/language';
import { SignInFailure } from './SignInFailure';

/** Takes the code that was mailed to `email`. */
export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeVerificationSchema),
    defaultValues: { email, code: '' },
  });
  const attempt = useMutation({ mutationFn: signInWithCode });
  const resend = useMutation({
    mutationFn: () => requestCode({ email, locale: currentLocale() }),
    onMutate: () => attempt.reset(),
    onSuccess: () => reset(),
  });
  const submit = () => {
    if (!attempt.isPending) void handleSubmit((values) => attempt.mutate(values))();
  };

  return (
    <>
      <Banner
        tone="accent"
        icon="mail"
        message={t(resend.isSuccess ? 'welcome.codeSentAgain' : 'welcome.codeSent', { email })}
      />
      <TextField
        control={control}
        name="code"
        label={t('welcome.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <SignInFailure error={attempt.error ?? resend.error} whenWrong={t('welcome.wrongCode')} />
      <MainButton label={t('welcome.signIn')} busy={attempt.isPending} onPress={submit} />
      <Button label={t('welcome.sendAgain')} busy={resend.isPending} onPress={() => resend.mutate()} />
      <Button kind="text" label={t('welcome.changeEmail')} onPress={onChangeEmail} />
    </>
  );
}
